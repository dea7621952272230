import type { Job } from '../job';

export function isBlank({ getState }: Job): boolean {
  const { settings, debts } = getState().records;
  return [settings, debts].every(
    rows => rows.records.length + rows.unreadable === 0,
  );
}

/** A new install, or one that was reset. On iOS the keychain may still hold an earlier one's secrets. */
export function isFresh(job: Job): boolean {
  return isBlank(job) && !job.services.preferences.get('setupDone');
}

/** Where the photos of a database that was lost or set aside are kept. */
export const asidePhotos = ({ services, now }: Job): string =>
  services.files.path('setAside', `photos-${now}`);

/** Where a backup waits while the database that it replaces is set aside. */
export const incomingFolder = ({ services }: Job): string =>
  services.files.path('setAside', 'incoming');
