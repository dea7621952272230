import { removeUnreadable, type EntryTable } from '@/domain/records';
import { withContactFacts } from '../contacts/writeContacts';
import { removing } from '../entries';
import { queued, type Thunk } from '../job';
import { writeToDebt } from '../ledger/writeToDebt';

/** Removes the first of a debt's entries of that kind that cannot be read, with its files and draft. */
export const removeUnreadableEntry = (
  debtId: string,
  table: EntryTable,
): Thunk =>
  queued(async job => {
    const [row] = await job.services.repository.unreadableRows(table, debtId);
    if (row) {
      const { place, id } = row;
      const changes = await withContactFacts(
        job,
        [debtId],
        [
          removeUnreadable(table, debtId, place),
          ...(id ? await removing(job, table, { id, debtId }) : []),
        ],
      );
      await writeToDebt(job, debtId, changes);
    }
  });
