// What a start finds on the phone, and the one name for that situation.

export type OpenFailure = 'damaged' | 'newer' | 'unavailable';

export interface StartFindings {
  /** `asked` until everything is deleted, and `done` for the rest of that start. */
  reset: 'none' | 'asked' | 'done';
  /** `blank` has neither settings nor debts. It stays `unopened` until a reset has finished. */
  database: 'unopened' | 'blank' | 'filled' | OpenFailure;
  /** A restore has put a backup in waiting, to replace a database that could not be read. */
  backupWaiting: boolean;
  /** A restore has begun to move a backup's files in. */
  restoreBegun: boolean;
  /** The preferences remember that there was a record. */
  wasSetUp: boolean;
}

/** The states in which the app can be used. Each but `inUse` leads to Setup. */
const OPEN_STATES = [
  'inUse',
  'newInstall',
  'recordLost',
  'firstRestoreCutShort',
] as const;
export type OpenState = (typeof OPEN_STATES)[number];

/** The states that the recovery screen explains. */
export type StartFailure =
  | OpenFailure
  | 'resetUnfinished'
  | 'noDatabaseAfterReset'
  | 'restoreUnfinished';

export type LifeState = OpenState | StartFailure;

export const isOpen = (state: LifeState): state is OpenState =>
  OPEN_STATES.includes(state as OpenState);

/** Nobody has used the app since it was installed or reset. iOS may still hold an earlier keychain. */
export const hasNoOwner = (state: LifeState): boolean =>
  state === 'newInstall' ||
  state === 'firstRestoreCutShort' ||
  state === 'resetUnfinished' ||
  state === 'noDatabaseAfterReset';

export function lifeStateOf(found: StartFindings): LifeState {
  const { reset, database } = found;
  if (reset === 'asked' || database === 'unopened') {
    return 'resetUnfinished';
  }
  if (database === 'filled') {
    return 'inUse';
  }
  // Beside a damaged or newer file, the restore stopped before it had changed anything.
  if (found.backupWaiting && ['blank', 'unavailable'].includes(database)) {
    return 'restoreUnfinished';
  }
  if (database !== 'blank') {
    return reset === 'done' ? 'noDatabaseAfterReset' : database;
  }
  if (found.wasSetUp) {
    return 'recordLost';
  }
  return found.restoreBegun ? 'firstRestoreCutShort' : 'newInstall';
}
