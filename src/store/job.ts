import type { Action, ThunkAction, ThunkDispatch } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import { dayOf, type Day, type Instant } from '@/domain/time/days';
import type { Queue } from '@/helper/queue';
import {
  put,
  USER_TABLES,
  type Change,
  type Debt,
  type RowsByTable,
  type Table,
} from '@/domain/records';
import type { Services } from '@/services';
import type { Repository, RowFilter } from '@/services/repository';
import { logFailure } from '@/helper/log';
import type { Progress } from '@/helper/progress';
import { written } from './actions';
import { touches } from './applyChanges';
import type { State } from './reducers';
import { heldInMemory } from './reducers/device';
import type { SizeGuard } from './sizeGuard';
import { selectDebt, selectDevice } from './selectors';
import { filesAtStake, removeUnused } from './keptFiles';

export interface Extra {
  services: Services;
  i18n: I18n;
  databaseQueue: Queue;
  /** Separate, so that a slow scheduler never holds up a save. */
  reminderQueue: Queue;
  sizeGuard: SizeGuard;
}

export type Dispatch = ThunkDispatch<State, Extra, Action>;
export type Thunk<R = void> = ThunkAction<Promise<R>, State, Extra, Action>;

export interface Job {
  services: Services;
  /** A job must not await another queued thunk: that would wait for itself. */
  dispatch: Dispatch;
  getState: () => State;
  now: Instant;
  today: Day;
  /** Writes all of the changes or none, and only then updates the store and removes unused files. */
  write: (changes: readonly Change[], progress?: Progress) => Promise<void>;
}

/** The first change since the last backup is dated, for Home's reminder to make one. */
const isFirstSinceBackup = (
  changes: readonly Change[],
  state: State,
): boolean =>
  selectDevice(state).changedSince === null &&
  touches(changes, ...USER_TABLES) &&
  !touches(changes, 'device');

async function writeAll(
  job: Omit<Job, 'write'>,
  changes: readonly Change[],
  progress?: Progress,
): Promise<void> {
  const { services, dispatch, getState, now } = job;
  const mark = isFirstSinceBackup(changes, getState()) && { changedSince: now };
  // A device row on a damaged page would fail the whole write.
  const { records, unreadable } = getState().records.device;
  const storable = records.length > 0 || unreadable === 0;
  const all =
    mark && storable
      ? [...changes, put('device', { ...selectDevice(getState()), ...mark })]
      : changes;
  // A file that a failure here leaves behind is swept at the next start.
  const failed = logFailure('files.remove');
  const files = await filesAtStake(job, all).catch(failed);
  await services.repository.write(all, progress);
  dispatch(written(all));
  if (mark && !storable) {
    dispatch(heldInMemory(mark));
  }
  await removeUnused(job, files ?? []).catch(failed);
}

/** Runs a read, its computation and its write with no other job in between. */
export function queued<R>(run: (job: Job) => Promise<R>): Thunk<R> {
  return (dispatch, getState, { services, databaseQueue, sizeGuard }) =>
    databaseQueue(() => {
      const now = services.clock.now();
      const job = { services, dispatch, getState, now, today: dayOf(now) };
      const write: Job['write'] = async (changes, progress) => {
        if (changes.length > 0) {
          await sizeGuard.require(changes);
          await writeAll(job, changes, progress);
        }
      };
      return run({ ...job, write });
    });
}

/** The debt as it stands now that the job's turn has come. */
export function currentDebt({ getState }: Job, debtId: string): Debt {
  const debt = selectDebt(getState(), debtId);
  if (!debt) {
    throw new Error('The debt no longer exists');
  }
  return debt;
}

export async function readTables<T extends Table>(
  repository: Repository,
  tables: readonly T[],
  filter?: RowFilter,
): Promise<RowsByTable<T>> {
  const entries = await Promise.all(
    tables.map(async table => [table, await repository.read(table, filter)]),
  );
  return Object.fromEntries(entries);
}

/** Like `readTables`, for what may be a whole record. Taps get through meanwhile. */
export async function readGradually<T extends Table>(
  repository: Repository,
  tables: readonly T[],
  progress: Progress,
  filter?: RowFilter,
): Promise<RowsByTable<T>> {
  const entries = [];
  for (const table of tables) {
    progress.onProgress?.(entries.length / tables.length);
    entries.push([table, await repository.read(table, filter, progress)]);
  }
  return Object.fromEntries(entries);
}
