// What screens and exports both say about a ledger.
import type { Debt, History } from '../records';
import { isFlagged } from '../records/debtState';
import { oldestDue } from '../schedule/due';
import { valueText, type Wording } from '../wording';
import { hasUnreadable } from './figures';
import { changeBy, dateOf, isMovement, type Item } from './items';
import { unexplained } from './lines';
import type { Excess } from './overTime';
import { ledgerOf } from './replay';

function statesWhatIsLeft({ entry }: Item, history: History): boolean {
  const { stated, balance } = ledgerOf(history);
  return entry === stated && !!balance && entry.amount === balance;
}

/** An entry's amount. A stated balance that a settlement left unpaid gives none, since it would read as still owed. */
export function entryAmountText(
  item: Item,
  debt: Debt,
  history: History,
  wording: Wording,
): string {
  return debt.settled && debt.paid > 0 && statesWhatIsLeft(item, history)
    ? wording.t('terms.status.settled')
    : valueText(item.entry.amount, wording);
}

/** The same, with the sign of a payment, charge or credit. */
export function signedText(
  item: Item,
  debt: Debt,
  history: History,
  wording: Wording,
): string {
  const amount = entryAmountText(item, debt, history, wording);
  return isMovement(item) ? (changeBy(item) > 0 ? '+' : '−') + amount : amount;
}

/** What an entry's amount and date leave unsaid. */
export function remarksOn(
  item: Item,
  history: History,
  { t, format }: Wording,
): (string | false)[] {
  const disputed =
    item.table === 'charges' && item.entry.disputed && t('home.disputed');
  // Most entries count from their own date, so an export need not replay the ledger for them.
  if (
    isMovement(item) &&
    item.entry.includedIn.length + item.entry.notIncludedIn.length === 0
  ) {
    return [disputed];
  }
  const { lineOf } = ledgerOf(history);
  const line = lineOf.get(item.entry.id);
  if (!isMovement(item)) {
    // An entry that cannot be read may be the very thing that explains it.
    const gap = line && !hasUnreadable(history) ? unexplained(line) : 0;
    return [
      item.entry.needsReview && t('terms.needsReview'),
      gap !== 0 &&
        t(`ledger.unexplained.${gap > 0 ? 'more' : 'less'}`, {
          amount: format.money(Math.abs(gap)),
        }),
    ];
  }
  const including = item.entry.includedIn
    .map(id => lineOf.get(id))
    .find(other => other?.item.table === 'statedBalances');
  return [
    disputed,
    !!including &&
      including.balance !== null &&
      t('ledger.included.already', { date: format.day(including.day) }),
    !!line &&
      line.day > dateOf(item) &&
      t('ledger.included.not', { date: format.day(line.day) }),
  ];
}

/** "Settled on 1 May, 1,280 paid". A settled debt says this in place of a balance. */
export function settledText(
  { settledOn, paid }: Debt,
  { t, format }: Wording,
): string {
  const settled = settledOn
    ? t('ledger.settled.on', { date: format.day(settledOn) })
    : t('terms.status.settled');
  return paid > 0
    ? t('ledger.settled.paid', { settled, paid: format.money(paid) })
    : settled;
}

export function excessText(
  excess: Excess | null,
  { t, format }: Wording,
): string | false {
  return (
    !!excess &&
    t(`ledger.above.${excess.comparedWith ? 'first' : 'then'}`, {
      amount: format.money(excess.amount),
      date: excess.comparedWith && format.day(excess.comparedWith),
    })
  );
}

/** The figures that a change will leave. */
export function resultText(
  before: Debt,
  after: Debt,
  { t, format }: Wording,
): string {
  if (after.settled) {
    return t('ledger.settled.stays');
  }
  const { confirmedBalance: balance, disputedAmount, overpaid } = after;
  const due = oldestDue(after);
  const known = isFlagged(after, 'confirmedBalance') ? 'flagged' : 'balance';
  return [
    t(`ledger.will.${balance === null ? 'unknown' : known}`, {
      amount: format.money(balance ?? 0),
    }),
    overpaid > 0 && t('ledger.overpaidBy', { amount: format.money(overpaid) }),
    disputedAmount !== before.disputedAmount &&
      t('ledger.will.disputed', { amount: format.money(disputedAmount) }),
    due !== oldestDue(before) &&
      (due
        ? t('schedule.will.next', { date: format.day(due) })
        : t('schedule.will.none')),
  ]
    .filter(Boolean)
    .join(' ');
}
