import { logFailure } from '@/helper/log';
import { DatabaseOpenError } from '@/services/repository';
import { closed, HELD_TABLES, loaded } from '../actions';
import { queued, readTables, type Job, type Thunk } from '../job';
import {
  preferencesCleared,
  startEnded,
  type StartFailure,
} from '../reducers/app';
import { incomingFolder, isBlank, isFresh } from '../safety/install';
import { recallLock } from '../safety/lock/recall';
import { readPaid } from '../ledger/paid';
import { applyLanguage } from '../surroundings';
import { keptPath } from '../keptFiles';

type Phase = 'ready' | StartFailure;

/** Every step can be repeated, and the marker goes last with the preferences. */
async function finishReset({ services, dispatch }: Job): Promise<void> {
  const { files, keychain, preferences, repository, scheduler } = services;
  // Start-up clears these two again when it finds no record.
  await scheduler.clear().catch(logFailure('reset.reminders'));
  await keychain.clear().catch(logFailure('reset.keychain'));
  await repository.destroy();
  await files.remove(keptPath(files));
  await files.remove(files.path('setAside'));
  await files.clearTemporary();
  preferences.clear();
  dispatch(preferencesCleared());
}

async function load(job: Job): Promise<void> {
  const { repository } = job.services;
  await repository.open();
  const held = await readTables(repository, HELD_TABLES);
  const { remembered } = job.getState().app;
  const { settings, debts } = held;
  const lost =
    settings.records.length === 0 &&
    settings.unreadable + debts.records.length > 0;
  if (lost && remembered) {
    // The copy stands in, and a damaged row stays until a setting is changed.
    held.settings = { ...held.settings, records: [remembered] };
  }
  job.dispatch(loaded(held));
  await readPaid(job);
}

/** An empty database may be the new one of a restore that has not finished. */
async function finishRestore(job: Job): Promise<void> {
  try {
    const waiting = await job.services.files.list(incomingFolder(job));
    if (waiting.length > 0) {
      const { takeInWaiting } = await import('../safety/backup/incoming');
      await takeInWaiting(job);
      await load(job);
    }
  } catch (error) {
    throw new DatabaseOpenError('unavailable', error);
  }
}

async function open(job: Job, ifUnexplained: StartFailure): Promise<Phase> {
  if (job.services.preferences.get('resetPending')) {
    try {
      await finishReset(job);
    } catch {
      return 'resetUnfinished';
    }
  }
  try {
    await load(job);
    if (isBlank(job)) {
      await finishRestore(job);
    }
    return 'ready';
  } catch (error) {
    return error instanceof DatabaseOpenError ? error.failure : ifUnexplained;
  }
}

/** The record stays shut while neither its own row nor the keychain can say whether it is locked. */
async function guard(job: Job, phase: Phase): Promise<Phase> {
  if (phase === 'resetUnfinished' || (phase === 'ready' && isFresh(job))) {
    return phase;
  }
  try {
    await recallLock(job);
    return phase;
  } catch {
    return job.getState().records.device.unreadable > 0 ? 'unavailable' : phase;
  }
}

/** Opens the database and reads what Home needs. A failure becomes the app's phase. */
export async function openAfresh(
  job: Job,
  ifUnexplained: StartFailure = 'damaged',
): Promise<void> {
  job.dispatch(closed());
  const phase = await guard(job, await open(job, ifUnexplained));
  await job.dispatch(applyLanguage()).catch(logFailure('language.load'));
  job.dispatch(startEnded(phase));
}

export const start = (): Thunk => queued(openAfresh);

/** Writes a marker first, so that an interrupted reset finishes on the next start. */
export const resetEverything =
  (): Thunk =>
  async (dispatch, _getState, { services }) => {
    services.preferences.set('resetPending', 'yes');
    await dispatch(start());
  };
