import {
  ENTRY_TABLES,
  type Contact,
  type Entries,
  type EntryTable,
  type Rows,
} from '../records';
import { atHour, dayOf, type Day, type Instant } from '../time/days';
import { ENTRY_KINDS } from './kinds';

export interface DatedEntry<T extends EntryTable = EntryTable> {
  table: T;
  entry: Entries[T];
  at: Instant;
  /** Set by `joinMissedCalls`: all the calls that this one stands for, oldest first. */
  missedCalls?: Contact[];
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
  const entries: DatedEntry[] = [];
  tables.forEach(table =>
    history[table].records.forEach(entry => entries.push(dated(table, entry))),
  );
  return entries.sort((a, b) => a.at - b.at || sequenceOf(a) - sequenceOf(b));
}

const missedCallIn = (item: DatedEntry | undefined): Contact | null =>
  item && 'missed' in item.entry && item.entry.missed ? item.entry : null;

/** Makes one item of missed calls that follow one another on one day, unless they cite different evidence. */
export function joinMissedCalls(
  oldestFirst: readonly DatedEntry[],
): DatedEntry[] {
  const joined: DatedEntry[] = [];
  for (const item of oldestFirst) {
    const last = joined[joined.length - 1];
    const [first, call] = [missedCallIn(last), missedCallIn(item)];
    if (
      first &&
      call &&
      first.evidenceId === call.evidenceId &&
      dayOf(first.at) === dayOf(call.at)
    ) {
      (last.missedCalls ??= [first]).push(call);
    } else {
      joined.push(call ? { ...item } : item);
    }
  }
  return joined;
}

export interface MonthItem {
  item: DatedEntry;
  /** The first day of its month. */
  month: Day;
  opensMonth: boolean;
  closesMonth: boolean;
}

/** Newest first, with each entry's place in its month. */
export function byMonth(oldestFirst: readonly DatedEntry[]): MonthItem[] {
  let month: Day = '';
  let start = Infinity;
  return [...oldestFirst].reverse().map((item, index, items) => {
    const opensMonth = item.at < start;
    // Working out a day is the costly step, so it is done once a month.
    if (opensMonth) {
      month = `${dayOf(item.at).slice(0, 8)}01`;
      start = atHour(month, 0);
    }
    const closesMonth =
      index === items.length - 1 || items[index + 1].at < start;
    return { item, month, opensMonth, closesMonth };
  });
}
