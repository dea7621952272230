import { atHour, dayOf, plusDays, type Day, type Instant } from '../time/days';
import { deadlinesOf } from './deadlines';
import { LIMITS } from '../records/limits';
import type { Debt, Reminder, Settings } from '../records';

const REMINDER_HOUR = 9;

export function reminderTime(day: Day, leadDays: number): Instant {
  return atHour(plusDays(day, -leadDays), REMINDER_HOUR);
}

/** What should be scheduled now: the nearest reminders that are still ahead. */
export function remindersFor(
  debts: readonly Debt[],
  { remindersOn, reminderLeadDays }: Settings,
  now: Instant,
): Reminder[] {
  if (!remindersOn) {
    return [];
  }
  const today = dayOf(now);
  const todaysHasPassed = atHour(today, REMINDER_HOUR) <= now;
  const firstDay = plusDays(today, reminderLeadDays + Number(todaysHasPassed));
  return deadlinesOf(debts)
    .filter(({ day }) => day >= firstDay)
    .slice(0, LIMITS.reminders)
    .map(({ debt, kind, day }) => ({
      id: `${debt.id}:${kind}`,
      debtId: debt.id,
      kind,
      fireAt: reminderTime(day, reminderLeadDays),
    }));
}
