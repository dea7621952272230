import { unparse } from 'papaparse';
import { mapping, type Work } from '@/helper/progress';
import { dayOf, FIRST_DAY, LAST_DAY } from '../time/days';
import { isFlagged } from '../records/debtState';
import { toDecimal } from '../money/decimal';
import { monthlySum } from '../plan/budget';
import { hasPayment } from '../plan/plan';
import { REVIEW_FIELDS, type Debt, type Minor } from '../records';
import { dueBetween, termsInForce } from '../schedule/due';
import type { Wording } from '../wording';
import { known, saying, type Chapter } from './blocks';
import {
  CSV_COLUMNS,
  CSV_HEADINGS,
  EMPTY_FLAGGED,
  guard,
  reviewColumn,
  type CsvColumn,
} from './csvColumns';
import type { DebtSummary, Overall, Summary } from './summary';
import type { Ticks } from '../records/entryKind';

type Cells = Partial<Record<CsvColumn, string | number | null>>;

interface Sheet {
  headings: string[];
  row: (entry: DebtSummary, index: number) => string[];
}

const ONLY_IF_TICKED: Partial<Record<CsvColumn, keyof Ticks>> = {
  notes: 'notes',
  income: 'budget',
  costs: 'budget',
  planned: 'budget',
};

function sheetOf(summary: Summary, { t }: Wording): Sheet {
  const { unit, ticks, budget, plan, unreadable } = summary;
  const columns = CSV_COLUMNS.filter(column => {
    const tick = ONLY_IF_TICKED[column];
    return !tick || ticks[tick];
  });
  const decimal = (amount: Minor | null = null): string | null =>
    amount === null ? null : toDecimal(amount, unit.exponent);
  const planned = new Map(
    plan?.priority
      .filter(({ debt }) => hasPayment(debt))
      .concat(plan.agreed, plan.shared)
      .map(({ debt, amount }) => [debt.id, amount]),
  );

  function agreementCells(debt: Debt): Cells | null {
    const terms = termsInForce(debt);
    return (
      terms && {
        dueDayOfMonth: terms.frequency === 'monthly' ? terms.dayOfMonth : null,
        agreement: t(`agreement.standing.${terms.standing}`),
        agreedAmount: decimal(debt.agreedAmount),
        agreedFrequency: t(`schedule.every.${terms.frequency}`),
        agreedCount:
          terms.count && dueBetween(debt, FIRST_DAY, LAST_DAY)?.dates,
        agreedLeft: decimal(debt.agreedLeft),
        agreedSettles: t(terms.settles ? 'export.yes' : 'export.no'),
      }
    );
  }

  function row(entry: DebtSummary, index: number): string[] {
    const { debt, latestDecision: decision } = entry;
    const cells: Cells = {
      notice: index + 1,
      creditor: debt.creditor,
      status: t(`terms.status.${entry.status}`),
      currency: unit.currency,
      repeat: t(`terms.repeat.${debt.repeat}`),
      respondBy: debt.respondBy,
      pausedUntil: entry.pausedUntil,
      settledOn: debt.settledOn,
      dueDayOfMonth: debt.repeat === 'monthly' ? debt.dueDayOfMonth : null,
      priority: t(debt.priority ? 'export.yes' : 'export.no'),
      collector: debt.collector,
      reference: debt.reference,
      phone: debt.phone,
      totalPaid: decimal(entry.paid),
      payments: entry.history.payments.records.length,
      contacts: entry.history.contacts.records.length,
      evidence: entry.history.evidence.records.length,
      decisions: entry.history.decisions.records.length,
      startDate: summary.startDate,
      preparedOn: summary.preparedOn,
      unreadable: unreadable.debts + unreadable.entries,
      notes: debt.notes,
      income: decimal(budget && monthlySum(budget.income)),
      costs: decimal(budget && monthlySum(budget.cost)),
      planned: decimal(planned.get(debt.id)),
      ...agreementCells(debt),
      ...(decision && {
        decisionOutcome: t(`terms.outcome.${decision.outcome}`),
        decisionDate: dayOf(decision.createdAt),
        decisionAmount: toDecimal(decision.proposedAmount, decision.exponent),
        decisionCurrency: decision.currency,
      }),
    };
    // Without its payment beside it, a single due date that was paid would read as overdue.
    const isPaid =
      !debt.agreed && debt.repeat === 'none' && debt.datesCovered > 0;
    for (const field of REVIEW_FIELDS) {
      const value = field === 'dueDate' && isPaid ? null : debt[field];
      const text = typeof value === 'number' ? decimal(value) : value;
      if (isFlagged(debt, field)) {
        cells[reviewColumn(field)] = text ?? EMPTY_FLAGGED;
      } else {
        cells[field] = text;
      }
    }
    return columns.map(column => String(cells[column] ?? ''));
  }

  return { headings: columns.map(column => t(CSV_HEADINGS[column])), row };
}

const lineOf = (cells: string[]): string =>
  `${unparse([cells.map(guard)])}\r\n`;

export function* toCsv(summary: Summary, wording: Wording): Work<string> {
  const { headings, row } = sheetOf(summary, wording);
  const lines = yield* mapping(summary.debts, (entry, index) =>
    lineOf(row(entry, index)),
  );
  return `\ufeff${lineOf(headings)}${lines.join('')}`;
}

export const csvOpening = (_overall: Overall, { t }: Wording): Chapter[] => [
  () => [saying('notice', t(CSV_HEADINGS.notice))],
];

/** The filled cells of each row under their headings, which a phone's width can show. */
export function csvChapters(summary: Summary, wording: Wording): Chapter[] {
  const { headings, row } = sheetOf(summary, wording);
  const labels = headings.slice(1);
  return [
    ...csvOpening(summary, wording),
    ...summary.debts.map((entry, index): Chapter => () => [
      () => {
        const [number, ...cells] = row(entry, index);
        const title = wording.t('export.csv.row', { number });
        const facts = known(cells.map((cell, at) => [labels[at], cell]));
        return { kind: 'facts', groups: [{ title, facts }] };
      },
    ]),
  ];
}
