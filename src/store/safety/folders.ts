import type { Job } from '../job';

/** Where a database that could not be read, and the files of one that was lost, are kept. */
export const asideFolder = ({ services, now }: Job): string =>
  services.files.path('setAside', `record-${now}`);

/** Where a backup waits while the database that it replaces is set aside. */
export const incomingFolder = ({ services }: Job): string =>
  services.files.path('setAside', 'incoming');
