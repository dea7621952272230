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
  // A date from a clock that was days ahead holds nothing back. `today` itself can lag at midnight.
  return [changedSince, nudgeDismissedAt ?? changedSince]
    .map(moment => daysBetween(dayOf(moment), today))
    .every(days => days >= PATIENCE_DAYS || days < -1);
}
