import type { Instant } from '../../time/days';
import {
  withFiguresRestated,
  withSchedulesReplayed,
} from '../../ledger/leftOut';
import {
  LEDGER_TABLES,
  USER_TABLES,
  type Snapshot,
  type Tables,
  type UserTable,
} from '../../records';
import { VERSION } from '../../upgrade/upgrade';
import { withFilesInReach } from './strandedFiles';

export const FORMAT = 'fernfold-backup';

export type UserRecords = { [T in UserTable]: Tables[T][] };

/** What a backup's JSON holds. */
export interface Contents {
  format: typeof FORMAT;
  version: number;
  createdAt: Instant;
  /** How many rows could not be included. */
  leftOut: number;
  records: UserRecords;
}

export function byTable(rowsOf: (table: UserTable) => unknown[]): UserRecords {
  const entries = USER_TABLES.map(table => [table, rowsOf(table)]);
  return Object.fromEntries(entries);
}

const sumOverTables = (count: (table: UserTable) => number): number =>
  USER_TABLES.reduce((sum, table) => sum + count(table), 0);

/** Makes a test of whether a row stands alone or belongs to one of `debts`. */
export function hasItsDebtIn(
  debts: UserRecords['debts'],
): (row: Tables[UserTable]) => boolean {
  const ids = new Set(debts.map(({ id }) => id));
  return row => !('debtId' in row) || ids.has(row.debtId);
}

/** The history of an unreadable debt could not be restored, so it is counted as left out too. */
export function contentsOf(snapshot: Snapshot, now: Instant): Contents {
  const hasItsDebt = hasItsDebtIn(snapshot.debts.records);
  const records = byTable(table => snapshot[table].records.filter(hasItsDebt));
  const leftOut = sumOverTables(table => {
    const stored = snapshot[table].records.length + snapshot[table].unreadable;
    return stored - records[table].length;
  });
  const lacksMoney = [...LEDGER_TABLES, 'agreements' as const].some(
    table => snapshot[table].unreadable > 0,
  );
  const addingUp = lacksMoney
    ? withSchedulesReplayed(withFiguresRestated(records, now))
    : records;
  return {
    format: FORMAT,
    version: VERSION,
    createdAt: now,
    leftOut,
    records:
      snapshot.evidence.unreadable > 0
        ? withFilesInReach(addingUp, now)
        : addingUp,
  };
}

export function photosNamedIn({ attachments }: UserRecords): Set<string> {
  return new Set(attachments.map(({ name }) => name));
}

/** What a backup lacks of the record that it was made from. */
export interface Gaps {
  leftOut: number;
  missingPhotos: number;
}

export function gapsIn({ leftOut, records }: Contents, photos: number): Gaps {
  return { leftOut, missingPhotos: photosNamedIn(records).size - photos };
}
