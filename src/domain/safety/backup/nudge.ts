import { dayOf, daysBetween, type Day } from '../../time/days';
import type { DeviceState } from '../../records';

const PATIENCE_DAYS = 14;

/** Changes have gone two weeks without a backup. Dismissing the line gives two more. */
export function isBackupOverdue(
  { changedSince, nudgeDismissedAt }: DeviceState,
  today: Day,
): boolean {
  if (changedSince === null) {
    return false;
  }
  const since = Math.max(changedSince, nudgeDismissedAt ?? changedSince);
  return daysBetween(dayOf(since), today) >= PATIENCE_DAYS;
}
