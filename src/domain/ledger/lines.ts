// Puts a debt's entries in the order in which they count, with the balance after each.
import { compare } from '@/helper/order';
import type { StatedBalance } from '../records';
import type { Day } from '../time/days';
import { changeBy, dateOf, isMovement, type Item } from './items';

interface Place {
  /** The entry's date, or that of a stated balance which the user said does or does not include it. */
  day: Day;
  /** Its order within that day. */
  sequence: number;
}

export interface LedgerLine extends Place {
  item: Item;
  /** The balance before and after the entry. Null is unknown, and below 0 is overpaid. */
  before: number | null;
  balance: number | null;
  /** The stated balance that `balance` starts from. */
  stated: StatedBalance | undefined;
}

const byPlace = (a: Place, b: Place): number =>
  compare(a.day, b.day) || a.sequence - b.sequence;

function placeOf(item: Item, balances: Map<string, StatedBalance>): Place {
  let place = { day: dateOf(item), sequence: item.entry.sequence };
  /** Keeps the entry before (-1) or after (1) each of the balances that still exists. */
  function keep(side: -1 | 1, ids: string[]): void {
    for (const id of ids) {
      const stated = balances.get(id);
      if (stated && side * byPlace(place, stated) <= 0) {
        place = { day: stated.day, sequence: stated.sequence + side / 2 };
      }
    }
  }
  if (isMovement(item)) {
    keep(-1, item.entry.includedIn);
    keep(1, item.entry.notIncludedIn);
  }
  return place;
}

export function linesOf(items: readonly Item[]): LedgerLine[] {
  const balances = new Map<string, StatedBalance>();
  for (const { table, entry } of items) {
    if (table === 'statedBalances') {
      balances.set(entry.id, entry);
    }
  }
  const placed = items
    .map(item => ({ item, place: placeOf(item, balances) }))
    .sort(
      (a, b) =>
        byPlace(a.place, b.place) ||
        a.item.entry.sequence - b.item.entry.sequence,
    );

  let balance: number | null = null;
  let stated: StatedBalance | undefined;
  return placed.map(({ item, place: { day, sequence } }) => {
    const before = balance;
    if (item.table === 'statedBalances') {
      stated = item.entry;
      balance = stated.amount;
    } else if (isMovement(item) && balance !== null) {
      balance += changeBy(item);
    }
    return { item, day, sequence, before, balance, stated };
  });
}

/** How far a stated balance is above what the entries before it come to. Below them it is negative. */
export function unexplained({ item, before, balance }: LedgerLine): number {
  return item.table === 'statedBalances' && before !== null && balance !== null
    ? balance - before
    : 0;
}

/** The last day on which the balance rose from 0. A 0 that was put right on its own day was only a slip. */
export function owedAgainOn(lines: readonly LedgerLine[]): Day | null {
  let clearedOn: Day | null = null;
  let owedAgain: Day | null = null;
  for (const { day, balance } of lines) {
    if (balance !== null && balance <= 0) {
      clearedOn ??= day;
    } else if (clearedOn) {
      owedAgain = day > clearedOn ? day : owedAgain;
      clearedOn = null;
    }
  }
  return owedAgain;
}
