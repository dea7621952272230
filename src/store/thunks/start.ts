import { DatabaseOpenError } from '@/services/repository';
import { closed, HELD_TABLES, loaded } from '../actions';
import { queued, readTables, type Job, type Thunk } from '../job';
import { ignoreFailure } from '../queue';
import {
  preferencesCleared,
  startEnded,
  type StartFailure,
} from '../reducers/app';
import { readPaid } from './paid';
import { applyLanguage } from './surroundings';

/** Every step can be repeated, and the marker goes last with the preferences. */
async function finishReset({ services, dispatch }: Job): Promise<void> {
  const { files, keychain, preferences, repository, scheduler } = services;
  // Start-up clears these two again when it finds no record.
  await scheduler.clear().catch(ignoreFailure);
  await keychain.clear().catch(ignoreFailure);
  await repository.destroy();
  await files.remove(files.path('photos'));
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
  if (held.settings.unreadable > 0 && remembered) {
    // The copy stands in, and the damaged row stays until a setting is changed.
    held.settings = { ...held.settings, records: [remembered] };
  }
  job.dispatch(loaded(held));
  await readPaid(job);
}

async function open(job: Job): Promise<'ready' | StartFailure> {
  if (job.services.preferences.get('resetPending')) {
    try {
      await finishReset(job);
    } catch {
      return 'resetUnfinished';
    }
  }
  try {
    await load(job);
    return 'ready';
  } catch (error) {
    return error instanceof DatabaseOpenError ? error.failure : 'damaged';
  }
}

/** Opens the database and reads what Home needs. A failure becomes the app's phase. */
export const start = (): Thunk =>
  queued(async job => {
    job.dispatch(closed());
    const phase = await open(job);
    await job.dispatch(applyLanguage()).catch(ignoreFailure);
    job.dispatch(startEnded(phase));
  });

/** Writes a marker first, so that an interrupted reset finishes on the next start. */
export const resetEverything =
  (): Thunk =>
  async (dispatch, _getState, { services }) => {
    services.preferences.set('resetPending', 'yes');
    await dispatch(start());
  };
