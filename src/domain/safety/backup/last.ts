// What this phone knows of its last backup.
import { formatISO } from 'date-fns/formatISO';
import type { DeviceState } from '../../records';
import { dayOf, type Instant } from '../../time/days';

export interface KnownBackup {
  lastBackupAt: Instant;
  backupName: string;
  backupVerifier: string;
}

/** Such as `2027-03-08-1405`, in local time, so that files sort by age. */
export function stampOf(moment: Instant): string {
  const time = formatISO(moment, { format: 'basic', representation: 'time' });
  return `${dayOf(moment)}-${time.slice(0, 4)}`;
}

/** The restored file becomes the last backup, unless a later one is known to be saved. */
export function afterRestoring(
  restored: KnownBackup,
  { lastBackupAt, backupName }: DeviceState,
  now: Instant,
): Partial<DeviceState> {
  const laterOneSaved =
    backupName !== null && restored.lastBackupAt < (lastBackupAt ?? 0);
  return laterOneSaved
    ? { changedSince: now }
    : { ...restored, changedSince: null };
}
