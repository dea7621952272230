// Every change to contacts and collectors is written here, so a debt's row always matches its history.
import { contactFactsOf } from '@/domain/contacts/facts';
import {
  changedFields,
  emptyTables,
  update,
  type Change,
  type ContactFacts,
} from '@/domain/records';
import { applyChanges } from '../applyChanges';
import { currentDebt, type Job } from '../job';
import { historyOf } from '../loadHistory';

/** The changes, then those that bring each debt's row up to date. Entries may move between the debts. */
export async function withContactFacts(
  job: Job,
  debtIds: readonly string[],
  changes: readonly Change[],
): Promise<Change[]> {
  const before = emptyTables(['contacts', 'collectors']);
  for (const debtId of debtIds) {
    const { contacts, collectors } = await historyOf(job, debtId);
    before.contacts.records = before.contacts.records.concat(contacts.records);
    before.collectors.records.push(...collectors.records);
  }
  const { contacts, collectors } = applyChanges(before, changes);
  const copies = debtIds.flatMap(id => {
    const own = ({ debtId }: { debtId: string }): boolean => debtId === id;
    const fields = changedFields<ContactFacts>(
      currentDebt(job, id),
      contactFactsOf(
        contacts.records.filter(own),
        collectors.records.filter(own),
      ),
    );
    return Object.keys(fields).length > 0 ? update('debts', id, fields) : [];
  });
  return [...changes, ...copies];
}

export async function writeContacts(
  job: Job,
  debtIds: readonly string[],
  changes: readonly Change[],
): Promise<void> {
  await job.write(await withContactFacts(job, debtIds, changes));
}
