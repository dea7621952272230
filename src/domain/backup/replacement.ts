import { clear, insert, USER_TABLES, type Change } from '../records';
import type { UserRecords } from './contents';

/** One write that swaps the whole record. Reminders go with their debts. */
export function replaceAllWith(records: UserRecords): Change[] {
  return [
    clear('drafts'),
    ...USER_TABLES.map(clear),
    ...USER_TABLES.flatMap(table =>
      records[table].map(record => insert(table, record)),
    ),
  ];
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
