// The one model behind text, CSV and PDF. What is not ticked never enters it.
import { groupedBy } from '@/helper/order';
import type { Day } from '../time/days';
import { sortDebts } from '../records/debtList';
import { asShown, pauseEnd, statusOf, type Status } from '../records/debtState';
import { sumOf } from '../money/sum';
import { budgetOf, type Budget } from '../plan/budget';
import { groupDebts, planOf, type Plan } from '../plan/plan';
import {
  emptyTables,
  HISTORY_TABLES,
  LEDGER_TABLES,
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
import { explains, inDoubt } from '../ledger/figures';
import { ledgerOf } from '../ledger/replay';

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

/** What an export says of the record as a whole. */
export interface Overall {
  preparedOn: Day;
  startDate: Day;
  unit: MoneyUnit;
  oneDebt: boolean;
  /** The debts as they are shown. */
  rows: Debt[];
  totals: Totals;
  paid: Minor;
  unreadable: { debts: number; entries: number };
}

export interface Summary extends Overall {
  ticks: Ticks;
  /** By name, with settled debts last. */
  debts: DebtSummary[];
  budget: Budget | null;
  plan: Plan | null;
}

/** Needs no history, so that a preview can begin before a large one has been read. */
export function overallOf(
  {
    settings,
    oneDebt,
    debts,
  }: Pick<SummarySource, 'settings' | 'oneDebt' | 'debts'>,
  entries: { paid: Minor; unreadable: number },
  today: Day,
  rows = debts.records.map(asShown),
): Overall {
  return {
    preparedOn: today,
    startDate: settings.startDate,
    unit: { currency: settings.currency, exponent: settings.exponent },
    oneDebt,
    rows,
    totals: totalsOf(rows),
    paid: entries.paid,
    unreadable: { debts: debts.unreadable, entries: entries.unreadable },
  };
}

/** Each debt's own rows. Unreadable ones are counted once, for the whole summary. */
function historiesByDebt(source: SummarySource): Map<string, History> {
  // Most of a debt's tables are empty, and they all share these.
  const none = emptyTables(HISTORY_TABLES);
  const histories = new Map<string, History>(
    source.debts.records.map(({ id }) => [id, { ...none }]),
  );
  for (const table of HISTORY_TABLES) {
    const rows: { debtId: string }[] = source[table].records;
    groupedBy(rows, row => row.debtId).forEach((records, debtId) => {
      const history: Record<string, object> | undefined = histories.get(debtId);
      if (history) {
        history[table] = { records, unreadable: 0 };
      }
    });
  }
  return histories;
}

function summarizeDebts(
  source: SummarySource,
  { notes }: Ticks,
  today: Day,
): DebtSummary[] {
  const histories = historiesByDebt(source);
  const lacking = LEDGER_TABLES.find(table => source[table].unreadable > 0);
  return sortDebts(source.debts.records, 'name').map(stored => {
    const history = histories.get(stored.id) as History;
    // An unreadable row does not say whose it is, but its debt's other entries no longer add up.
    const lacksEntry =
      lacking && (source.oneDebt || !explains(ledgerOf(history), stored));
    if (lacksEntry) {
      Object.assign(history, {
        [lacking]: { ...history[lacking], unreadable: 1 },
      });
    }
    const debt = asShown(lacksEntry ? inDoubt(stored) : stored);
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
  const { oneDebt, planLines } = source;
  const debts = summarizeDebts(source, ticks, today);
  const rows = debts.map(({ debt }) => debt);
  const budget = ticks.budget ? budgetOf(planLines.records) : null;
  // One debt's share would give away the size of the others, so it gets none.
  const planned = oneDebt ? [] : rows;
  const entries = {
    paid: debts.reduce((sum, { paid }) => sum + paid, 0),
    unreadable: HISTORY_TABLES.reduce(
      (sum, table) => sum + source[table].unreadable,
      budget ? planLines.unreadable : 0,
    ),
  };
  return {
    ...overallOf(source, entries, today, rows),
    ticks,
    debts,
    budget,
    plan: budget && planOf(budget, groupDebts(planned)),
  };
}
