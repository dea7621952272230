import { queued, type Job, type Thunk } from '../job';
import { ignoreFailure } from '../queue';

function isBlank({ getState }: Job): boolean {
  const { settings, debts } = getState().records;
  return [settings, debts].every(
    rows => rows.records.length + rows.unreadable === 0,
  );
}

/** Removes photos that no row refers to. A read that fails stops it before anything goes. */
export async function sweepPhotos(job: Job): Promise<void> {
  const { files, preferences, repository } = job.services;
  const photos = await files.list(files.path('photos'));
  if (photos.length === 0) {
    return;
  }
  if (isBlank(job) && preferences.get('setupDone')) {
    // Their database was lost or set aside, and they may be the only proof left.
    const aside = files.path('setAside', `photos-${job.now}`);
    return files.move(files.path('photos'), aside);
  }
  const used = new Set(await repository.photoNames());
  for (const { name } of photos.filter(photo => !used.has(photo.name))) {
    await files.remove(files.path('photos', name));
  }
}

/** Clears what an interrupted change or an earlier install left. Each start tries again. */
export const tidyUp = (): Thunk =>
  queued(async job => {
    const { files, keychain, preferences } = job.services;
    await files.clearTemporary().catch(ignoreFailure);
    if (job.getState().app.phase !== 'ready') {
      return;
    }
    await sweepPhotos(job).catch(ignoreFailure);
    // On iOS the keychain outlives an uninstall.
    if (isBlank(job) && !preferences.get('setupDone')) {
      await keychain.clear();
    }
  });
