import { v4 as uuid } from 'uuid';
import { editing, type DebtEdit } from '@/domain/debts/edit';
import { dropDraft } from '@/domain/forms/drafts';
import { addingDebts } from '@/domain/ledger/stating';
import {
  emptyTables,
  HISTORY_TABLES,
  remove,
  type DebtDetails,
} from '@/domain/records';
import { newDebt } from '@/domain/records/debtState';
import { applyChanges } from '../applyChanges';
import { withContactFacts } from '../contacts/writeContacts';
import { requireRoomForDebts } from '../debtState';
import { currentDebt, queued, type Thunk } from '../job';
import { writeToDebt } from '../ledger/writeToDebt';
import { historyOf } from '../loadHistory';
import { historyLoaded } from '../reducers/histories';

/** Resolves with the new debt's id. */
export const addDebt = (details: DebtDetails): Thunk<string> =>
  queued(async job => {
    requireRoomForDebts(job, 1);
    const debt = newDebt(uuid(), details, job.now);
    const changes = addingDebts([{ debt }], uuid);
    await job.write([...changes, dropDraft({ form: 'debt' })]);
    const history = applyChanges(emptyTables(HISTORY_TABLES), changes);
    job.dispatch(historyLoaded({ debtId: debt.id, history }));
    return debt.id;
  });

export const editDebt = (debtId: string, typed: DebtEdit): Thunk =>
  queued(async job => {
    const history = await historyOf(job, debtId);
    const changes = await withContactFacts(
      job,
      [debtId],
      [
        ...editing(currentDebt(job, debtId), history, typed, {
          now: job.now,
          newId: uuid,
        }),
        dropDraft({ form: 'debt', debtId }),
      ],
    );
    await writeToDebt(job, debtId, changes);
  });

export const deleteDebt = (debtId: string): Thunk =>
  queued(({ write }) => write([remove('debts', debtId)]));
