import {
  hasNoOwner,
  lifeStateOf,
  type StartFindings,
  type LifeState,
  type OpenFailure,
} from '@/domain/safety/lifeCycle';
import { DATA_FILE } from '@/domain/safety/backup/directory';
import { isDiskFull } from '@/helper/errors';
import { logFailure } from '@/helper/log';
import { DatabaseOpenError } from '@/services/repository';
import { closed, HELD_TABLES, loaded } from '../actions';
import { queued, readTables, type Job, type Thunk } from '../job';
import {
  preferencesCleared,
  startEnded,
  upgradeProgressed,
  type StartResult,
} from '../reducers/app';
import { takeInWaiting } from '../safety/backup/incoming';
import { incomingFolder } from '../safety/folders';
import { recallLock } from '../safety/lock/recall';
import { readPaid } from '../ledger/paid';
import { applyLanguage } from '../surroundings';
import { keptPath } from '../keptFiles';

async function askForReset({ services }: Pick<Job, 'services'>): Promise<void> {
  services.preferences.set('resetPending', 'yes');
}

/** Each step can be repeated, and the marker that asks for the reset is cleared last. */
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

/** Opens the database, and reads what Home needs into the store. */
async function load(job: Job): Promise<'blank' | 'filled'> {
  const { repository } = job.services;
  await repository.open({
    onProgress(done) {
      job.dispatch(applyLanguage()).catch(logFailure('language.load'));
      job.dispatch(upgradeProgressed(done));
    },
  });
  const held = await readTables(repository, HELD_TABLES);
  const { remembered } = job.getState().app;
  const filled = [held.settings, held.debts].some(
    rows => rows.records.length + rows.unreadable > 0,
  );
  if (filled && held.settings.records.length === 0 && remembered) {
    // The preferences' copy is used, and a damaged row stays until a setting is changed.
    held.settings = { ...held.settings, records: [remembered] };
  }
  job.dispatch(loaded(held));
  await readPaid(job);
  return filled ? 'filled' : 'blank';
}

function stoppedBy(error: unknown, state: LifeState): StartResult {
  logFailure('start')(error);
  return { state, diskFull: isDiskFull(error) };
}

/** What has just made way for a new database, if anything has. */
type After = 'reset' | 'restore' | null;

function failureOf(error: unknown, after: After): OpenFailure {
  if (error instanceof DatabaseOpenError) {
    return error.failure;
  }
  // A file that opens but cannot be read is damaged, unless it was made a moment ago.
  return after || isDiskFull(error) ? 'unavailable' : 'damaged';
}

async function isBackupWaiting(job: Job): Promise<boolean> {
  try {
    const waiting = await job.services.files.list(incomingFolder(job));
    return waiting.some(({ name }) => name === DATA_FILE);
  } catch (error) {
    throw new DatabaseOpenError('unavailable', error);
  }
}

/** Gathers what is on the phone, and has `lifeStateOf` name it. */
async function look(job: Job, after: After): Promise<StartResult> {
  const { preferences } = job.services;
  const found: StartFindings = {
    reset: after === 'reset' ? 'done' : 'none',
    database: 'unopened',
    backupWaiting: false,
    restoreBegun: !!preferences.get('restoreBegun'),
    wasSetUp: !!preferences.get('setupDone'),
  };
  if (preferences.get('resetPending')) {
    return {
      state: lifeStateOf({ ...found, reset: 'asked' }),
      diskFull: false,
    };
  }
  // Both at once, so that looking for a backup adds nothing to the time of a start.
  const [database, waiting] = await Promise.allSettled([
    load(job),
    isBackupWaiting(job),
  ]);
  found.backupWaiting = waiting.status === 'fulfilled' && waiting.value;
  const stopped = ({ reason }: PromiseRejectedResult): StartResult =>
    stoppedBy(
      reason,
      lifeStateOf({ ...found, database: failureOf(reason, after) }),
    );
  if (database.status === 'rejected') {
    return stopped(database);
  }
  if (database.value === 'blank' && waiting.status === 'rejected') {
    return stopped(waiting);
  }
  return {
    state: lifeStateOf({ ...found, database: database.value }),
    diskFull: false,
  };
}

/** Finishes the reset or restore that was found unfinished, and looks again. */
async function finishInterrupted(
  job: Job,
  found: StartResult,
): Promise<StartResult> {
  try {
    if (found.state === 'resetUnfinished') {
      await finishReset(job);
      return await look(job, 'reset');
    }
    if (found.state === 'restoreUnfinished') {
      // The first look may have failed to open it. Only a blank database takes the backup in.
      if ((await load(job)) === 'blank') {
        await takeInWaiting(job);
      }
      return await look(job, 'restore');
    }
    return found;
  } catch (error) {
    return stoppedBy(error, found.state);
  }
}

/** The record stays shut while neither its own row nor the keychain can say whether it is locked. */
async function applyLock(job: Job, found: StartResult): Promise<StartResult> {
  try {
    await recallLock(job);
    return found;
  } catch (error) {
    const shut = stoppedBy(error, 'unavailable');
    return job.getState().records.device.unreadable > 0 ? shut : found;
  }
}

/** Comes before Home offers the draft, and before temporary files are cleared. */
async function finishPhoto(job: Job): Promise<void> {
  const marker = job.services.preferences.get('cameraOpenFor');
  if (marker) {
    const { collectLostPhoto } = await import('../evidence/lostPhoto');
    await collectLostPhoto(job, marker);
  }
}

export async function openAfresh(job: Job, after: After = null): Promise<void> {
  job.dispatch(closed());
  const found = await finishInterrupted(job, await look(job, after));
  if (found.state === 'noDatabaseAfterReset') {
    // Without the marker, the next start would say that nothing has been deleted.
    await askForReset(job).catch(logFailure('reset.mark'));
  }
  const result = hasNoOwner(found.state) ? found : await applyLock(job, found);
  if (result.state === 'inUse') {
    await finishPhoto(job).catch(logFailure('evidence.lostPhoto'));
  }
  await job.dispatch(applyLanguage()).catch(logFailure('language.load'));
  job.dispatch(startEnded(result));
}

export const start = (): Thunk => queued(openAfresh);

/** Writes a marker first, so that an interrupted reset finishes on the next start. */
export const resetEverything =
  (): Thunk => async (dispatch, _getState, extra) => {
    await askForReset(extra);
    await dispatch(start());
  };
