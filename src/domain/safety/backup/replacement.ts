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
  const attachments = records.attachments.map(attachment => ({
    ...attachment,
    name: newNames.get(attachment.name) ?? attachment.name,
  }));
  return { ...records, attachments };
}
