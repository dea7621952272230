import {
  ENTRY_TABLES,
  type Entries,
  type EntryTable,
  type Rows,
} from '../records';
import type { Instant } from '../time/days';
import { ENTRY_KINDS } from './kinds';

export interface DatedEntry<T extends EntryTable = EntryTable> {
  table: T;
  entry: Entries[T];
  at: Instant;
}

type EntryRows = { [T in EntryTable]: Rows<Entries[T]> };

export function dated<T extends EntryTable>(
  table: T,
  entry: Entries[T],
): DatedEntry<T> {
  return { table, entry, at: ENTRY_KINDS[table].at(entry) };
}

/** Ledger entries of the same moment keep the order in which they were recorded. */
const sequenceOf = ({ entry }: DatedEntry): number =>
  'sequence' in entry ? entry.sequence : -1;

/** A debt's entries of the given kinds, oldest first. */
export function timelineOf(
  history: EntryRows,
  tables: readonly EntryTable[] = ENTRY_TABLES,
): DatedEntry[] {
  return tables
    .flatMap(table => history[table].records.map(entry => dated(table, entry)))
    .sort((a, b) => a.at - b.at || sequenceOf(a) - sequenceOf(b));
}
