// A debt's entries as dated rows, oldest first.
import { aboveBalance, minuteOf } from '../contacts/contacts';
import { atHour, dayOf, type Instant } from '../time/days';
import { describeReason } from '../quorum/reasons';
import type {
  BalanceChange,
  Contact,
  Debt,
  Decision,
  Evidence,
  Minor,
  Payment,
} from '../records';
import { inOneLine } from '@/helper/text';
import { valueText, type Wording } from '../wording';
import { type Piece, type TableHead } from './blocks';
import type { DebtSummary, Ticks } from './summary';

/** The date, the kind of entry, and the lines of its details. */
type Words = [string, string, ...(string | false)[]];

interface Dated {
  at: Instant;
  words: (wording: Wording) => Words;
}

function mentionText(debt: Debt, amount: Minor, wording: Wording): string {
  const { t, format } = wording;
  const above = aboveBalance(debt, amount);
  return t(`export.history.${above > 0 ? 'mentionedAbove' : 'mentioned'}`, {
    amount: format.money(amount),
    difference: format.money(above),
  });
}

const contact = (entry: Contact, debt: Debt): Dated => ({
  at: minuteOf(entry),
  words(wording) {
    const { t, format } = wording;
    const { person, amountMentioned, confirmedResponse } = entry;
    return [
      format.moment(entry.at),
      t(
        entry.channel === 'other'
          ? 'export.history.contact'
          : `terms.channel.${entry.channel}`,
      ),
      inOneLine([
        t(`terms.tone.${entry.tone}`),
        t('terms.pressure', { level: entry.pressure }),
        person && t('export.history.person', { text: person }),
      ]),
      amountMentioned !== null && mentionText(debt, amountMentioned, wording),
      confirmedResponse &&
        t('export.history.response', { text: confirmedResponse }),
    ];
  },
});

const evidence = ({ createdAt, type, title }: Evidence): Dated => ({
  at: createdAt,
  words: ({ t, format }) => [
    format.day(dayOf(createdAt)),
    t('export.history.evidence'),
    inOneLine([t(`terms.evidenceType.${type}`), title]),
  ],
});

function checkLines(entry: Decision, ticks: Ticks, wording: Wording): string[] {
  const { t } = wording;
  const open = entry.checks.filter(({ result }) => result !== 'pass');
  if (open.length === 0) {
    return [t('export.history.allPassed')];
  }
  return open.map(({ key, result, reason }) =>
    inOneLine([
      t('export.history.check', {
        check: t(`terms.check.${key}`),
        result: t(`terms.result.${result}`),
      }),
      // This reason tells how much money the user had, which belongs with the budget.
      (key !== 'basicExpenses' || ticks.budget) &&
        describeReason(reason, entry, wording),
    ]),
  );
}

const decision = (entry: Decision, ticks: Ticks): Dated => ({
  at: entry.createdAt,
  words(wording) {
    const { t, format } = wording;
    return [
      format.day(dayOf(entry.createdAt)),
      t('export.history.decision'),
      t(`terms.outcome.${entry.outcome}`),
      t('export.history.proposed', {
        amount: format.money(entry.proposedAmount, entry),
        source: t(`terms.source.${entry.source}`),
      }),
      ...checkLines(entry, ticks, wording),
      ...entry.ruleHits.map(kind =>
        t('export.history.rule', { rule: t(`terms.rule.${kind}`) }),
      ),
    ];
  },
});

const payment = ({ paidOn, createdAt, amount, note }: Payment): Dated => ({
  // One that was recorded on another day has no time, so it opens the day it was paid.
  at: dayOf(createdAt) === paidOn ? createdAt : atHour(paidOn, 0),
  words: ({ t, format }) => [
    format.day(paidOn),
    t('export.history.payment'),
    format.money(amount),
    note && t('export.history.note', { text: note }),
  ],
});

const balanceChange = (entry: BalanceChange): Dated => ({
  at: entry.createdAt,
  words(wording) {
    const { t, format } = wording;
    const before = valueText(entry.oldBalance, wording);
    const after = valueText(entry.newBalance, wording);
    return [
      format.day(dayOf(entry.createdAt)),
      t('export.history.balanceChange'),
      t('export.history.beforeAndAfter', { before, after }),
    ];
  },
});

function table(
  caption: () => string,
  entries: Dated[],
  wording: Wording,
): Piece[] {
  const { t } = wording;
  let head: TableHead | undefined;
  return entries
    .sort((a, b) => a.at - b.at)
    .map(({ words }) => () => {
      const [date, kind, ...details] = words(wording);
      const [first, ...more] = details.filter((line): line is string => !!line);
      head ??= {
        caption: caption(),
        columns: [
          { heading: t('export.history.date'), width: 21 },
          { heading: t('export.history.entry'), width: 15 },
          { heading: t('export.details') },
        ],
      };
      return { kind: 'row', head, cells: [date, kind, first], more };
    });
}

export function wholeHistory(
  { debt, ...entries }: DebtSummary,
  ticks: Ticks,
  wording: Wording,
): Piece[] {
  return table(
    // It names the debt again on each page that the table runs onto.
    () => wording.t('export.history.caption', { creditor: debt.creditor }),
    [
      ...entries.contacts.map(entry => contact(entry, debt)),
      ...entries.evidence.map(evidence),
      ...entries.decisions.map(entry => decision(entry, ticks)),
      ...entries.balanceChanges.map(balanceChange),
      ...entries.payments.map(payment),
    ],
    wording,
  );
}

/** Only the payments and the latest decision. */
export function shortHistory(
  { payments, latestDecision }: DebtSummary,
  ticks: Ticks,
  wording: Wording,
): Piece[] {
  const { t } = wording;
  const latest = latestDecision ? [decision(latestDecision, ticks)] : [];
  return [
    ...table(() => t('export.payments'), payments.map(payment), wording),
    ...table(() => t('export.latestDecision'), latest, wording),
  ];
}
