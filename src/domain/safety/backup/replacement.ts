import { clear, insert, USER_TABLES, type Change } from '../../records';
import type { UserRecords } from './contents';

/** Reminders go with their debts. */
export function clearAll(): Change[] {
  return [clear('drafts'), ...USER_TABLES.map(clear)];
}

export function insertAll(records: UserRecords): Change[] {
  return USER_TABLES.flatMap(table =>
    records[table].map(record => insert(table, record)),
  );
}

/** One write that swaps the whole record. */
export function replaceAllWith(records: UserRecords): Change[] {
  return [...clearAll(), ...insertAll(records)];
}

export function withPhotosRenamed(
  records: UserRecords,
  newNames: ReadonlyMap<string, string>,
): UserRecords {
  const evidence = records.evidence.map(item => {
    const photoPath = item.photoPath && newNames.get(item.photoPath);
    return photoPath ? { ...item, photoPath } : item;
  });
  return { ...records, evidence };
}
