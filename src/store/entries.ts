// The changes that are the same for every kind of entry.
import { v4 as uuid } from 'uuid';
import { dropDraft } from '@/domain/forms/drafts';
import { insert, remove, type Change, type EntryTable } from '@/domain/records';
import { ENTRY_KINDS } from '@/domain/history/kinds';
import type { Job } from './job';
import { historyOf } from './loadHistory';

export interface EntryKey {
  id: string;
  debtId: string;
}

/** Gives an entry exactly these kept files, in this order. */
export async function attaching(
  job: Job,
  { id: entryId, debtId }: EntryKey,
  names: readonly string[],
): Promise<Change[]> {
  const { attachments } = await historyOf(job, debtId);
  return [
    ...attachments.records
      .filter(attachment => attachment.entryId === entryId)
      .map(({ id }) => remove('attachments', id)),
    ...names.map((name, position) =>
      insert('attachments', { id: uuid(), debtId, entryId, name, position }),
    ),
  ];
}

/** Removes an entry with its files and its draft. */
export async function removing(
  job: Job,
  table: EntryTable,
  entry: EntryKey,
): Promise<Change[]> {
  return [
    remove(table, entry.id),
    ...(ENTRY_KINDS[table].hasFiles ? await attaching(job, entry, []) : []),
    dropDraft({ form: table, debtId: entry.debtId, entryId: entry.id }),
  ];
}
