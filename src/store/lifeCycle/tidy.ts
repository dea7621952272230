import { logFailure } from '@/helper/log';
import { queued, type Job, type Thunk } from '../job';
import {
  asidePhotos,
  incomingFolder,
  isBlank,
  isFresh,
} from '../safety/install';

/** Removes photos that no row refers to. A read that fails stops it before anything goes. */
export async function sweepPhotos(job: Job): Promise<void> {
  const { files, preferences, repository } = job.services;
  const photos = await files.list(files.path('photos'));
  if (photos.length === 0) {
    return;
  }
  // A restore from Setup that was cut short leaves only copies of a backup's photos.
  const onlyCopies =
    preferences.get('restoreBegun') && !preferences.get('setupDone');
  if (isBlank(job) && !onlyCopies) {
    // Their database was lost or set aside, and they may be the only proof left.
    return files.move(files.path('photos'), asidePhotos(job));
  }
  const used = new Set(await repository.photoNames());
  for (const { name } of photos.filter(photo => !used.has(photo.name))) {
    await files.remove(files.path('photos', name));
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
    await sweepPhotos(job).catch(logFailure('files.sweep'));
    if (isFresh(job)) {
      await keychain.clear();
    } else if (records.device.records.some(({ lockOn }) => !lockOn)) {
      await keychain.remove('pin');
    }
  });
