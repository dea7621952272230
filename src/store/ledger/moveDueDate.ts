import { update } from '@/domain/records';
import { fieldsAfterEdit } from '@/domain/records/debtState';
import { nextDueDate } from '@/domain/schedule/nextDueDate';
import type { Day } from '@/domain/time/days';
import { currentDebt, queued, type Thunk } from '../job';

/** Moves the date on only while it is still `from`, so that asking twice moves it once. */
export const moveDueDate = (debtId: string, from: Day): Thunk =>
  queued(async job => {
    const debt = currentDebt(job, debtId);
    const dueDate = nextDueDate(debt);
    if (dueDate && debt.dueDate === from) {
      // Only a monthly date remembers the day that a short month took it from.
      const fields =
        debt.repeat === 'monthly'
          ? { dueDate, updatedAt: job.now }
          : fieldsAfterEdit({ dueDate }, job.now);
      await job.write([update('debts', debtId, fields)]);
    }
  });
