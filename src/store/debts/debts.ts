import { v4 as uuid } from 'uuid';
import { newDebt, fieldsAfterEdit } from '@/domain/records/debtState';
import { dropDraft } from '@/domain/forms/drafts';
import { detachFromDispute } from '@/domain/ledger/retypedDispute';
import {
  emptyTables,
  HISTORY_TABLES,
  insert,
  remove,
  update,
  type DebtDetails,
} from '@/domain/records';
import { currentDebt, queued, type Thunk } from '../job';
import { historyLoaded } from '../reducers/histories';
import { requireRoomForDebts } from '../debtState';
import { historyOf } from '../loadHistory';

/** Resolves with the new debt's id. */
export const addDebt = (details: DebtDetails): Thunk<string> =>
  queued(async job => {
    requireRoomForDebts(job, 1);
    const debt = newDebt(uuid(), details, job.now);
    await job.write([insert('debts', debt), dropDraft({ form: 'debt' })]);
    const history = emptyTables(HISTORY_TABLES);
    job.dispatch(historyLoaded({ debtId: debt.id, history }));
    return debt.id;
  });

export const editDebt = (debtId: string, typed: Partial<DebtDetails>): Thunk =>
  queued(async job => {
    const debt = currentDebt(job, debtId);
    const changes = [dropDraft({ form: 'debt', debtId })];
    if (Object.keys(typed).length > 0) {
      changes.push(
        update('debts', debtId, fieldsAfterEdit(debt, typed, job.now)),
      );
    }
    if (typed.confirmedBalance !== undefined) {
      changes.push(
        insert('balanceChanges', {
          id: uuid(),
          debtId,
          oldBalance: debt.confirmedBalance,
          newBalance: typed.confirmedBalance,
          createdAt: job.now,
        }),
      );
    }
    if (typed.disputedAmount !== undefined) {
      const { payments } = await historyOf(job, debtId);
      changes.push(...detachFromDispute(payments.records));
    }
    await job.write(changes);
  });

export const deleteDebt = (debtId: string): Thunk =>
  queued(({ write }) => write([remove('debts', debtId)]));
