// The balance on earlier days: for a collector's figure, and for the chart.
import type { Debt, History, Minor } from '../records';
import { isSettledBy } from '../records/debtState';
import { dayOf, type Day, type Instant } from '../time/days';
import { hasUnreadable } from './figures';
import { changeBy, dateOf, isMovement } from './items';
import type { LedgerLine } from './lines';
import { ledgerOf, type Ledger } from './replay';

/** The day of the last entry that set or changed the balance. */
export function balanceDay(history: History): Day | undefined {
  const { lines, balance } = ledgerOf(history);
  const counted = lines.filter(({ item }) => item.table !== 'statedDisputes');
  return balance === null || hasUnreadable(history)
    ? undefined
    : counted.at(-1)?.day;
}

/** How many lines count from before `day`. */
function countBefore(lines: readonly LedgerLine[], day: Day): number {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = lines[middle].day < day ? [middle + 1, high] : [low, middle];
  }
  return low;
}

/** The last line that counts at that moment. A figure was not too high because of a payment later that day. */
function lineAt({ lines }: Ledger, at: Instant): LedgerLine | undefined {
  const day = dayOf(at);
  const loweredSince = ({ item }: LedgerLine): boolean =>
    isMovement(item) && changeBy(item) < 0 && item.entry.createdAt > at;
  let count = countBefore(lines, day);
  while (lines[count]?.day === day && !loweredSince(lines[count])) {
    count += 1;
  }
  return lines[count - 1];
}

export interface Excess {
  amount: Minor;
  /** The day of the first balance, when the figure is older than any. */
  comparedWith?: Day;
}

/** How far a figure that was mentioned at that moment is above the confirmed balance of the time. */
export function aboveBalanceAt(
  debt: Debt,
  history: History,
  mentioned: Minor,
  at: Instant,
): Excess | null {
  const day = dayOf(at);
  if (isSettledBy(debt, day) || hasUnreadable(history)) {
    return null;
  }
  const ledger = ledgerOf(history);
  const then = lineAt(ledger, at);
  const line = then?.stated ? then : ledger.lines.find(({ stated }) => stated);
  if (!line || line.balance === null || line.stated?.needsReview) {
    return null;
  }
  let { balance } = line;
  for (const { item, day: countsFrom } of line === then ? ledger.late : []) {
    if (isMovement(item) && dateOf(item) < day && countsFrom > day) {
      balance += changeBy(item);
    }
  }
  const amount = mentioned - Math.max(0, balance);
  const comparedWith = line.day > day ? line.day : undefined;
  return amount > 0 ? { amount, comparedWith } : null;
}

export interface Step {
  day: Day;
  /** Null while the balance was left blank. */
  balance: Minor | null;
}

/** The first balance, then the one at the end of each day that changed it. A settled debt ends at 0. */
export function stepsOf(debt: Debt, { lines }: Ledger): Step[] {
  const steps: Step[] = [];
  function add(day: Day, raw: number | null): void {
    if (steps.length > 1 && steps.at(-1)?.day === day) {
      steps.pop();
    }
    const balance = raw === null ? null : Math.max(0, raw);
    if (balance !== (steps.at(-1)?.balance ?? null)) {
      steps.push({ day, balance });
    }
  }
  lines.forEach(({ day, balance }) => add(day, balance));
  const last = steps.at(-1)?.day;
  if (debt.settled && last) {
    add(debt.settledOn && debt.settledOn > last ? debt.settledOn : last, 0);
  }
  return steps;
}
