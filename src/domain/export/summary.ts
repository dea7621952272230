// The one model behind text, CSV and PDF. What is not ticked never enters it.
import type { Day } from '../time/days';
import { sortDebts } from '../records/debtList';
import { pauseEnd, statusOf, type Status } from '../records/debtState';
import { sumOf } from '../money/sum';
import { budgetOf, type Budget } from '../plan/budget';
import { groupDebts, planOf, type Plan } from '../plan/plan';
import {
  HISTORY_TABLES,
  type Debt,
  type Decision,
  type HistoryTable,
  type Minor,
  type MoneyUnit,
  type RowsByTable,
  type Settings,
  type Tables,
} from '../records';
import { totalsOf, type Totals } from '../debts/totals';

export interface SummarySource extends RowsByTable<
  HistoryTable | 'debts' | 'planLines'
> {
  settings: Settings;
  /** The rows are those of one debt, and the export must say nothing of any other. */
  oneDebt: boolean;
}

export interface Ticks {
  notes: boolean;
  budget: boolean;
}

type Entries = { [T in HistoryTable]: Tables[T][] };

export interface DebtSummary extends Entries {
  debt: Debt;
  status: Status;
  /** Null once the pause has ended. */
  pausedUntil: Day | null;
  paid: Minor;
  latestDecision: Decision | undefined;
}

export interface Summary {
  preparedOn: Day;
  startDate: Day;
  unit: MoneyUnit;
  oneDebt: boolean;
  ticks: Ticks;
  totals: Totals;
  paid: Minor;
  /** By name, with settled debts last. */
  debts: DebtSummary[];
  budget: Budget | null;
  plan: Plan | null;
  unreadable: { debts: number; entries: number };
}

function byDebt<R extends { debtId: string }>(
  records: readonly R[],
): (debt: Debt) => R[] {
  const groups = new Map<string, R[]>();
  for (const record of records) {
    const group = groups.get(record.debtId) ?? [];
    groups.set(record.debtId, group);
    group.push(record);
  }
  return ({ id }) => groups.get(id) ?? [];
}

function summarizeDebts(
  source: SummarySource,
  { notes }: Ticks,
  today: Day,
): DebtSummary[] {
  const contactsOf = byDebt(source.contacts.records);
  const evidenceOf = byDebt(source.evidence.records);
  const decisionsOf = byDebt(source.decisions.records);
  const paymentsOf = byDebt(source.payments.records);
  const changesOf = byDebt(source.balanceChanges.records);

  return sortDebts(source.debts.records, 'name').map(debt => {
    const payments = paymentsOf(debt);
    const decisions = decisionsOf(debt).sort(
      (a, b) => a.createdAt - b.createdAt,
    );
    return {
      debt: notes ? debt : { ...debt, notes: '' },
      status: statusOf(debt, today),
      pausedUntil: pauseEnd(debt, today),
      paid: sumOf(payments),
      latestDecision: decisions.at(-1),
      contacts: contactsOf(debt),
      evidence: evidenceOf(debt),
      decisions,
      payments: notes ? payments : payments.map(one => ({ ...one, note: '' })),
      balanceChanges: changesOf(debt),
    };
  });
}

export function summarize(
  source: SummarySource,
  ticks: Ticks,
  today: Day,
): Summary {
  const { settings, oneDebt, planLines } = source;
  const debts = summarizeDebts(source, ticks, today);
  const budget = ticks.budget ? budgetOf(planLines.records) : null;
  // One debt's share would give away the size of the others, so it gets none.
  const planned = oneDebt ? [] : source.debts.records;
  return {
    preparedOn: today,
    startDate: settings.startDate,
    unit: { currency: settings.currency, exponent: settings.exponent },
    oneDebt,
    ticks,
    totals: totalsOf(source.debts.records),
    paid: debts.reduce((sum, { paid }) => sum + paid, 0),
    debts,
    budget,
    plan: budget && planOf(budget, groupDebts(planned)),
    unreadable: {
      debts: source.debts.unreadable,
      entries: HISTORY_TABLES.reduce(
        (sum, table) => sum + source[table].unreadable,
        budget ? planLines.unreadable : 0,
      ),
    },
  };
}
