import type { DeviceState } from '@/domain/records';
import { afterRestoring } from '@/domain/safety/backup/last';
import { verifierOf } from '@/domain/safety/lock/verifier';
import {
  replaceAllWith,
  withPhotosRenamed,
} from '@/domain/safety/backup/replacement';
import { logFailure } from '@/helper/log';
import { queued, type Job, type Thunk } from '../../job';
import { selectDevice } from '../../selectors';
import { deviceChange } from '../device';
import { incomingFolder } from '../folders';
import { codesOn } from '../lock/code';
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
import { beginRestore, endRestore } from './underWay';
import type { Unpacked } from './unpack';
import {
  commitTo,
  partOfProgress,
  stopIfCancelled,
  type Progress,
} from '@/helper/progress';

async function deviceAfter(
  job: Job,
  { name, code, contents }: CheckedBackup,
): Promise<DeviceState> {
  const device = selectDevice(job.getState());
  const backupVerifier = await verifierOf(code);
  const restored = {
    lastBackupAt: contents.createdAt,
    backupName: name,
    backupVerifier,
  };
  // A phone with no code keeps the one just typed. With the lock on, that would also change what replaces the PIN.
  const keepsOwn = device.lockOn || (await codesOn(job)).current !== null;
  return {
    ...device,
    ...afterRestoring(restored, device, job.now),
    codeVerifier: keepsOwn ? device.codeVerifier : backupVerifier,
  };
}

/** The new files go in beside the old, one write swaps the rows, and then the unused files go. */
async function replaceInPlace(
  job: Job,
  { folder, contents, photos }: Unpacked,
  device: DeviceState,
  progress: Progress,
): Promise<void> {
  const { files } = job.services;
  const present = await files.list(keptPath(files));
  const taken = new Set(present.map(({ name }) => name));
  const placed = new Map<string, string>();
  try {
    for (const [index, [name, hash]] of [...photos].entries()) {
      stopIfCancelled(progress);
      const file = { path: `${folder}/${name}`, name, hash };
      placed.set(name, await restoreFile(files, file, taken.has(name)));
      progress.onProgress?.((index + 1) / photos.size / 2);
    }
    await job.write(
      [
        ...replaceAllWith(withPhotosRenamed(contents.records, placed)),
        deviceChange(job, device),
      ],
      partOfProgress(progress, 0.5, 1),
    );
  } catch (error) {
    await removeUnused(job, [...placed.values()]).catch(
      logFailure('restore.removeFiles'),
    );
    throw error;
  }
  await sweepFiles(job).catch(logFailure('files.sweep'));
  await job.dispatch(applyLanguage()).catch(logFailure('language.load'));
}

/** Until the old file is set aside, a failure changes nothing. After that, each start tries to finish the restore. */
async function replaceDatabase(
  job: Job,
  backup: Unpacked,
  device: DeviceState,
  progress: Progress,
): Promise<void> {
  const { files, repository } = job.services;
  try {
    await putInWaiting(job, backup, device, progress);
    commitTo(progress);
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
  await openAfresh(job, 'restore');
}

/**
 * Replaces everything, or rejects with nothing changed, as after a cancel. Resolves with false if the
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
      const device = await deviceAfter(job, backup);
      await beginRestore(job, backup.code);
      await replace(job, backup, device, partOfProgress(progress, 0, 0.9));
      return job.getState().app.phase === 'ready';
    } finally {
      await endRestore(job);
      await job.services.files
        .remove(backup.folder)
        .catch(logFailure('restore.removeFiles'));
    }
  });
