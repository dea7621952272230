import { logFailure } from '@/helper/log';
import { queued, type Job, type Thunk } from '../job';
import {
  asidePhotos,
  incomingFolder,
  isBlank,
  isFresh,
} from '../safety/install';
import { keptPath, sweepFiles } from '../keptFiles';

async function tidyFiles(job: Job): Promise<void> {
  const { files, preferences } = job.services;
  // A restore from Setup that was cut short leaves only copies of a backup's files.
  const onlyCopies =
    preferences.get('restoreBegun') && !preferences.get('setupDone');
  if (!isBlank(job) || onlyCopies) {
    await sweepFiles(job);
  } else if ((await files.list(keptPath(files))).length > 0) {
    // Their database was lost or set aside, and they may be the only proof left.
    await files.move(keptPath(files), asidePhotos(job));
  }
}

/** Clears what an interrupted change or an earlier install left. Each start tries again. */
export const tidyUp = (): Thunk =>
  queued(async job => {
    const { files, keychain } = job.services;
    const { app, records } = job.getState();
    await files.clearTemporary().catch(logFailure('start.clearTemporary'));
    // Only storage that did not answer can still be owed a waiting backup.
    if (app.phase !== 'unavailable') {
      await files
        .remove(incomingFolder(job))
        .catch(logFailure('start.removeIncoming'));
    }
    if (app.phase !== 'ready') {
      return;
    }
    await tidyFiles(job).catch(logFailure('files.sweep'));
    if (isFresh(job)) {
      await keychain.clear();
    } else if (records.device.records.some(({ lockOn }) => !lockOn)) {
      await keychain.remove('pin');
    }
  });
