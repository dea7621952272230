// Changes to a debt's own row that several areas make.
import { update, type Debt } from '@/domain/records';
import { plusDays, type Day } from '@/domain/time/days';
import { debtLimitText } from '@/domain/wording';
import { queued, type Job, type Thunk } from './job';
import { Refusal } from './refusal';
import { selectRoomForDebts, selectSettings } from './selectors';

export function requireRoomForDebts({ getState }: Job, count: number): void {
  if (count > selectRoomForDebts(getState())) {
    throw new Refusal(debtLimitText);
  }
}

const change = ({ write, now }: Job, debtId: string, fields: Partial<Debt>) =>
  write([update('debts', debtId, { ...fields, updatedAt: now })]);

export const setSettled = (debtId: string, settled: boolean): Thunk =>
  queued(job =>
    change(job, debtId, { settled, settledOn: settled ? job.today : null }),
  );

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
