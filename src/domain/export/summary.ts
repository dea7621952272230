// The one model behind text, CSV and PDF. What is not ticked never enters it.
import type { Day } from '../time/days';
import { sortDebts } from '../records/debtList';
import { pauseEnd, statusOf, type Status } from '../records/debtState';
import { sumOf } from '../money/sum';
import { budgetOf, type Budget } from '../plan/budget';
import { groupDebts, planOf, type Plan } from '../plan/plan';
import {
  emptyTables,
  HISTORY_TABLES,
  type Debt,
  type Decision,
  type History,
  type HistoryTable,
  type Minor,
  type MoneyUnit,
  type RowsByTable,
  type Settings,
} from '../records';
import { totalsOf, type Totals } from '../debts/totals';
import type { Ticks } from '../records/entryKind';

export interface SummarySource extends RowsByTable<
  HistoryTable | 'debts' | 'planLines'
> {
  settings: Settings;
  /** The rows are those of one debt, and the export must say nothing of any other. */
  oneDebt: boolean;
}

export interface DebtSummary {
  history: History;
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

/** Each debt's own rows. Unreadable ones are counted once, for the whole summary. */
function historiesByDebt(source: SummarySource): Map<string, History> {
  const histories = new Map<string, History>(
    source.debts.records.map(({ id }) => [id, emptyTables(HISTORY_TABLES)]),
  );
  for (const table of HISTORY_TABLES) {
    for (const record of source[table].records) {
      const own: object[] | undefined = histories.get(record.debtId)?.[table]
        .records;
      own?.push(record);
    }
  }
  return histories;
}

function summarizeDebts(
  source: SummarySource,
  { notes }: Ticks,
  today: Day,
): DebtSummary[] {
  const histories = historiesByDebt(source);
  return sortDebts(source.debts.records, 'name').map(debt => {
    const history = histories.get(debt.id) as History;
    return {
      debt: notes ? debt : { ...debt, notes: '' },
      history,
      status: statusOf(debt, today),
      pausedUntil: pauseEnd(debt, today),
      paid: sumOf(history.payments.records),
      // By the order of saving, which a wrong clock cannot upset.
      latestDecision: history.decisions.records.at(-1),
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
