import { v4 as uuid } from 'uuid';
import { plusDays, type Day } from '@/domain/days';
import { newDebt, typedOver } from '@/domain/debts';
import { dropDraft } from '@/domain/drafts';
import { detachFromDispute } from '@/domain/payments/retypedDispute';
import { ignoreFailure } from '@/domain/queue';
import {
  HISTORY_TABLES,
  insert,
  remove,
  update,
  type Debt,
  type DebtDetails,
} from '@/domain/records';
import { debtLimitText } from '@/domain/wording';
import { emptyTables } from '../applyChanges';
import { currentDebt, queued, type Job, type Thunk } from '../job';
import { historyLoaded } from '../reducers/histories';
import { Refusal } from '../refusal';
import { selectRoomForDebts, selectSettings } from '../selectors';
import { historyOf } from './history';

export function requireRoomForDebts({ getState }: Job, count: number): void {
  if (count > selectRoomForDebts(getState())) {
    throw new Refusal(debtLimitText);
  }
}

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
      changes.push(update('debts', debtId, typedOver(debt, typed, job.now)));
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

const change = ({ write, now }: Job, debtId: string, fields: Partial<Debt>) =>
  write([update('debts', debtId, { ...fields, updatedAt: now })]);

export const setSettled = (debtId: string, settled: boolean): Thunk =>
  queued(job => change(job, debtId, { settled, pausedUntil: null }));

/** Counts from today, also for a debt that is paused already. Resolves with the last day. */
export const pauseDebt = (debtId: string): Thunk<Day> =>
  queued(async job => {
    const { pauseDays } = selectSettings(job.getState());
    const pausedUntil = plusDays(job.today, pauseDays);
    await change(job, debtId, { pausedUntil });
    return pausedUntil;
  });

export const resumeDebt = (debtId: string): Thunk =>
  queued(job => change(job, debtId, { pausedUntil: null }));

export const clearRespondBy = (debtId: string): Thunk =>
  queued(job => change(job, debtId, { respondBy: null }));

export const deleteDebt = (debtId: string): Thunk =>
  queued(async ({ services: { files, repository }, write }) => {
    const photos = await repository.photoNames(debtId);
    await write([remove('debts', debtId)]);
    // Rows go first. A photo that is left over is swept at the next start.
    for (const name of photos) {
      await files.remove(files.path('photos', name)).catch(ignoreFailure);
    }
  });
