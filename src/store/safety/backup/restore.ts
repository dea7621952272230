import {
  replaceAllWith,
  withPhotosRenamed,
} from '@/domain/safety/backup/replacement';
import { logFailure } from '@/helper/log';
import { queued, type Job, type Thunk } from '../../job';
import { deviceChange, writeDevice } from '../device';
import { incomingFolder } from '../install';
import { openAfresh } from '../../lifeCycle/start';
import { applyLanguage } from '../../surroundings';
import {
  keptPath,
  removeUnused,
  restoreFile,
  sweepFiles,
} from '../../keptFiles';
import type { CheckedBackup } from './check';
import { putInWaiting } from './incoming';
import type { Unpacked } from './unpack';
import { partOfProgress, type Progress } from '@/helper/progress';

/** The new photos go in beside the old, and one write then decides which of them are in use. */
async function replaceInPlace(
  job: Job,
  { folder, contents, photos }: Unpacked,
  progress: Progress,
): Promise<void> {
  const { files, preferences } = job.services;
  preferences.set('restoreBegun', 'yes');
  const present = await files.list(keptPath(files));
  const taken = new Set(present.map(({ name }) => name));
  const placed = new Map<string, string>();
  try {
    for (const [index, [name, hash]] of [...photos].entries()) {
      const file = { path: `${folder}/${name}`, name, hash };
      placed.set(name, await restoreFile(files, file, taken.has(name)));
      progress.onProgress?.((index + 1) / photos.size);
    }
    await job.write([
      ...replaceAllWith(withPhotosRenamed(contents.records, placed)),
      // Written as it is, so that the restore does not count as a change to back up.
      deviceChange(job, {}),
    ]);
  } catch (error) {
    await removeUnused(job, [...placed.values()]).catch(
      logFailure('restore.removeFiles'),
    );
    throw error;
  }
  await sweepFiles(job).catch(logFailure('files.sweep'));
  await job.dispatch(applyLanguage()).catch(logFailure('language.load'));
}

/** Setting the old file aside is the deciding step. From then on, each start finishes the restore. */
async function replaceDatabase(
  job: Job,
  backup: Unpacked,
  progress: Progress,
): Promise<void> {
  const { files, repository } = job.services;
  const [device] = job.getState().records.device.records;
  try {
    await putInWaiting(job, backup, progress);
    await repository.setAside();
  } catch (error) {
    await files
      .remove(incomingFolder(job))
      .catch(logFailure('restore.removeFiles'));
    if (job.getState().app.phase === 'ready') {
      // Setting aside closes the database before it can fail.
      await repository.open().catch(logFailure('database.reopen'));
    }
    throw error;
  }
  // A file that is only now being made cannot be a damaged one.
  await openAfresh(job, 'unavailable');
  if (device && job.getState().app.phase === 'ready') {
    await writeDevice(job, device).catch(logFailure('restore.writeDevice'));
  }
}

/**
 * Replaces everything, or rejects with nothing changed. Resolves with false if the
 * new database could not be written yet, which leaves the restore to the next start.
 */
export const restoreBackup = (
  backup: CheckedBackup,
  progress: Progress,
): Thunk<boolean> =>
  queued(async job => {
    const replace =
      backup.replaces === 'unreadable' ? replaceDatabase : replaceInPlace;
    try {
      await replace(job, backup, partOfProgress(progress, 0, 0.8));
      return job.getState().app.phase === 'ready';
    } finally {
      await job.services.files
        .remove(backup.folder)
        .catch(logFailure('restore.removeFiles'));
    }
  });
