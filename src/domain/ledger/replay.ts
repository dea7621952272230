// The one place where a debt's figures are worked out. docs/rules.md has the rules.
import type { Minor, MovementTable, StatedBalance } from '../records';
import { disputeOf, type Dispute } from './dispute';
import {
  dateOf,
  isMovement,
  itemsOf,
  type Item,
  type LedgerRows,
} from './items';
import { linesOf, type LedgerLine } from './lines';

export interface Ledger {
  items: readonly Item[];
  /** In the order in which they count. */
  lines: LedgerLine[];
  lineOf: Map<string, LedgerLine>;
  /** Lines that count from after their own date, because a stated balance did not include them. */
  late: LedgerLine[];
  /** After every entry. Null is unknown, and below 0 is overpaid. */
  balance: number | null;
  /** The latest stated balance. */
  stated: StatedBalance | undefined;
  dispute: Dispute;
  totals: Record<MovementTable, Minor>;
}

export function replay(items: readonly Item[]): Ledger {
  const lines = linesOf(items);
  const ledger: Ledger = {
    items,
    lines,
    lineOf: new Map(),
    late: lines.filter(({ item, day }) => day > dateOf(item)),
    balance: lines.at(-1)?.balance ?? null,
    stated: lines.at(-1)?.stated,
    dispute: disputeOf(lines),
    totals: { charges: 0, payments: 0, credits: 0 },
  };
  for (const line of lines) {
    const { item } = line;
    ledger.lineOf.set(item.entry.id, line);
    if (isMovement(item)) {
      ledger.totals[item.table] += item.entry.amount;
    }
  }
  return ledger;
}

const replayed = new WeakMap<LedgerRows, Ledger>();

/** Replays a history once, however many rows ask. A change to it makes a new object. */
export function ledgerOf(history: LedgerRows): Ledger {
  const ledger = replayed.get(history) ?? replay(itemsOf(history));
  replayed.set(history, ledger);
  return ledger;
}

/** The ledger as it would be with `item` added, or in place of its earlier self. */
export function withItem({ items }: Ledger, item: Item): Ledger {
  const others = items.filter(({ entry }) => entry.id !== item.entry.id);
  return replay([...others, item]);
}
