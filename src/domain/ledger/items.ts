import { groupedBy } from '@/helper/order';
import {
  LEDGER_TABLES,
  type LedgerEntries,
  type LedgerEntry,
  type LedgerTable,
  type MovementTable,
} from '../records';
import type { Day, Instant } from '../time/days';

/** A ledger entry together with its kind. */
export type Item<T extends LedgerTable = LedgerTable> = {
  [K in T]: { table: K; entry: LedgerEntries[K] };
}[T];

export type LedgerRows = {
  [T in LedgerTable]: { records: readonly LedgerEntries[T][] };
};

export function itemsOf(rows: LedgerRows): Item[] {
  return LEDGER_TABLES.flatMap(table =>
    rows[table].records.map(entry => ({ table, entry }) as Item),
  );
}

export type LedgerRecords = { [T in LedgerTable]: LedgerEntries[T][] };

/** Sorts a whole record's entries by the id of their debt. */
export function itemsByDebt(records: LedgerRecords): Map<string, Item[]> {
  const items = LEDGER_TABLES.flatMap(table =>
    records[table].map(entry => ({ table, entry }) as Item),
  );
  return groupedBy(items, ({ entry }) => entry.debtId);
}

export const isMovement = (item: Item): item is Item<MovementTable> =>
  item.table !== 'statedBalances' && item.table !== 'statedDisputes';

/** The entry's own date. An undated one gives '', which comes before every day. */
export function dateOf(item: Item): Day {
  return item.table === 'payments' ? item.entry.paidOn : (item.entry.day ?? '');
}

/** What a payment, charge or credit adds to the balance. */
export function changeBy({ table, entry }: Item<MovementTable>): number {
  return table === 'charges' ? entry.amount : -entry.amount;
}

/** What it takes to record a new entry. */
export interface Recorder {
  now: Instant;
  newId: () => string;
}

/** The fields that every entry starts with, for one recorded after `earlier`. */
export function entryAfter(
  earlier: readonly Item[],
  debtId: string,
  { now, newId }: Recorder,
): LedgerEntry {
  return {
    id: newId(),
    debtId,
    sequence: earlier.reduce(
      (next, { entry }) => Math.max(next, entry.sequence + 1),
      0,
    ),
    evidenceId: null,
    createdAt: now,
    note: '',
  };
}
