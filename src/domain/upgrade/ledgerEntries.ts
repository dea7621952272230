// The ledger of one version 1 debt. Each payment names the balances that do and do not include it
// wherever its date would say otherwise, so no figure depends on a day or on the time zone.
import { figuresOf } from '../ledger/figures';
import { itemsOf } from '../ledger/items';
import { replay, type Ledger } from '../ledger/replay';
import {
  NOT_ASKED,
  type DebtFigures,
  type Minor,
  type Payment,
  type StatedBalance,
  type StatedDispute,
} from '../records';
import { LIMITS } from '../records/limits';
import { dayOf, type Day, type Instant } from '../time/days';

export interface Debt1 {
  id: string;
  confirmedBalance: Minor | null;
  disputedAmount: Minor;
  originalAmount: Minor | null;
  reviewFlags: string[];
  /** Rose by one with each typed balance. */
  balanceRevision: number;
  balanceTypedOn: Day | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Payment1 extends Pick<
  Payment,
  'id' | 'debtId' | 'amount' | 'paidOn' | 'note' | 'createdAt'
> {
  /** What came off the balance, and off the disputed portion. */
  applied: Minor;
  disputedApplied: Minor;
  lowersBalance: boolean;
  balanceRevision: number;
}

export interface BalanceChange1 {
  id: string;
  debtId: string;
  oldBalance: Minor | null;
  newBalance: Minor | null;
  createdAt: Instant;
}

type IdOf = (name: string) => string;
type Typed = Pick<StatedBalance, 'id' | 'amount' | 'createdAt'>;

const sum = <T>(rows: T[], amountOf: (row: T) => Minor): Minor =>
  rows.reduce((total, row) => total + amountOf(row), 0);

/** The figure that was typed, given what its payments left of it. Null if that cannot be known. */
function beforePayments(
  left: Minor | null,
  payments: Payment1[],
): Minor | null {
  const taken = sum(payments, ({ amount, applied }) =>
    left === 0 ? Math.min(amount, applied) : amount,
  );
  return left === null || left + taken > LIMITS.amount ? null : left + taken;
}

/** The balances that were typed, oldest first, and for each payment the first of them that includes it. */
function typedBalances(
  debt: Debt1,
  payments: Payment1[],
  changes: BalanceChange1[],
  idOf: IdOf,
): { typed: Typed[]; firstIncluding: (payment: Payment1) => number } {
  const lowering = (revision: number): Payment1[] =>
    payments.filter(
      payment => payment.lowersBalance && payment.balanceRevision === revision,
    );
  const firstRevision = debt.balanceRevision - changes.length;
  const typed: Typed[] = changes.map(({ id, newBalance, createdAt }) => ({
    id,
    amount: newBalance,
    createdAt,
  }));
  if (changes.length > 0) {
    const left = changes[0].oldBalance;
    const amount = beforePayments(left, lowering(firstRevision)) ?? left;
    typed.unshift({ id: idOf('opening'), amount, createdAt: debt.createdAt });
  }

  // The last balance is worked back from the debt's own row, since a change or a payment may be unreadable.
  const left = debt.confirmedBalance;
  const last = beforePayments(left, lowering(debt.balanceRevision));
  if (typed.at(-1)?.amount !== (last ?? left)) {
    const createdAt =
      debt.balanceRevision > 1 ? debt.updatedAt : debt.createdAt;
    typed.push({ id: idOf('balance'), amount: last ?? left, createdAt });
  }

  const latest = typed.length - 1;
  return {
    typed,
    firstIncluding: ({ balanceRevision, lowersBalance }) =>
      balanceRevision === debt.balanceRevision
        ? latest + Number(lowersBalance && last !== null)
        : Math.min(
            latest,
            Math.max(
              0,
              balanceRevision - firstRevision + Number(lowersBalance),
            ),
          ),
  };
}

/** Only the last day was stored. The others come from moments, and must not pass it. */
function daysOf(debt: Debt1, typed: Typed[]): Day[] {
  const days = typed.map(({ createdAt }) => dayOf(createdAt));
  days[days.length - 1] = debt.balanceTypedOn ?? days[days.length - 1];
  for (let at = days.length - 2; at >= 0; at--) {
    days[at] = days[at] < days[at + 1] ? days[at] : days[at + 1];
  }
  return days;
}

interface Made {
  balances: StatedBalance[];
  disputes: StatedDispute[];
  payments: Payment[];
}

function balancesAndPayments(
  debt: Debt1,
  old: Payment1[],
  changes: BalanceChange1[],
  idOf: IdOf,
): Omit<Made, 'disputes'> {
  const { typed, firstIncluding } = typedBalances(debt, old, changes, idOf);
  const days = daysOf(debt, typed);
  // Each balance is followed by room for every payment, and the dispute has 0.
  const stride = old.length + 1;
  const all = typed.map((entry, at) => ({
    ...entry,
    debtId: debt.id,
    sequence: (at + 1) * stride,
    evidenceId: null,
    note: '',
    day: days[at],
    needsReview: debt.reviewFlags.includes('confirmedBalance'),
  }));
  // A debt that began with no balance stated none.
  const isStated = (entry: StatedBalance): boolean =>
    entry !== all[0] ||
    entry.amount !== null ||
    (entry.needsReview && all.length === 1);
  const ids = (entries: StatedBalance[]): string[] =>
    entries.filter(isStated).map(({ id }) => id);

  const payments = old.map((payment, at): Payment => {
    const { id, debtId, amount, paidOn, note, createdAt } = payment;
    const first = firstIncluding(payment);
    const earlier = payment.lowersBalance ? all.slice(0, first) : [];
    const answered = !payment.lowersBalance && all[first];
    return {
      ...NOT_ASKED,
      id,
      debtId,
      amount,
      paidOn,
      note,
      createdAt,
      sequence: first * stride + at + 1,
      evidenceId: null,
      decisionId: null,
      scheduleNumber: 0,
      countsUntil: null,
      includedIn: ids(
        all
          .slice(first)
          .filter(entry => entry.day < paidOn || entry === answered),
      ),
      notIncludedIn: ids(earlier.filter(({ day }) => day >= paidOn)),
    };
  });
  return { balances: all.filter(isStated), payments };
}

function replayOf({ balances, disputes, payments }: Made): Ledger {
  return replay(
    itemsOf({
      statedBalances: { records: balances },
      statedDisputes: { records: disputes },
      payments: { records: payments },
      charges: { records: [] },
      credits: { records: [] },
    }),
  );
}

export function entriesOf(
  debt: Debt1,
  old: Payment1[],
  changes: BalanceChange1[],
  idOf: IdOf,
): Made & { figures: DebtFigures } {
  const { balances, payments } = balancesAndPayments(debt, old, changes, idOf);

  // Working back from today gives what was disputed before each payment, within the limits.
  const most = debt.originalAmount ?? LIMITS.amount;
  let disputed = debt.disputedAmount;
  const lastFirst = payments
    .map((payment, at) => ({ payment, taken: old[at].disputedApplied }))
    .sort((a, b) => b.payment.sequence - a.payment.sequence);
  for (const { payment, taken } of lastFirst) {
    const givenUp = Math.min(taken, most - disputed);
    if (givenUp > 0) {
      Object.assign(payment, { givenUp, stillDisputed: disputed });
      disputed += givenUp;
    }
  }
  const dispute: StatedDispute = {
    id: idOf('dispute'),
    debtId: debt.id,
    sequence: 0,
    evidenceId: null,
    // It was typed at this moment or before it.
    createdAt: debt.updatedAt,
    note: '',
    amount: disputed,
    day: null,
    needsReview: debt.reviewFlags.includes('disputedAmount'),
  };
  const disputes = disputed > 0 || dispute.needsReview ? [dispute] : [];

  const made = { balances, disputes, payments };
  const ledger = replayOf(made);
  for (const payment of payments) {
    payment.reached = ledger.dispute.reaches.get(payment.id)?.reach ?? 0;
  }
  return { ...made, figures: figuresOf(ledger) };
}
