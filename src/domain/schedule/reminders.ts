import type { Debt, Reminder, Settings } from '../records';
import { LIMITS } from '../records/limits';
import { atHour, dayOf, plusDays, type Day, type Instant } from '../time/days';
import {
  DEADLINE_KINDS,
  deadlineFrom,
  deadlinesFrom,
  type Deadline,
} from './deadlines';

const REMINDER_HOUR = 9;

/** The day of the next 09:00. */
export function nextReminderDay(now: Instant): Day {
  const today = dayOf(now);
  return atHour(today, REMINDER_HOUR) > now ? today : plusDays(today, 1);
}

/** A date that is already inside the lead time is reminded of on `earliest`. */
export function reminderOf(
  { debt, kind, day }: Deadline,
  leadDays: number,
  earliest: Day,
): Reminder {
  const usual = DEADLINE_KINDS[kind].hasLead ? plusDays(day, -leadDays) : day;
  return {
    id: `${debt.id}:${kind}:${day}`,
    debtId: debt.id,
    kind,
    fireAt: atHour(usual > earliest ? usual : earliest, REMINDER_HOUR),
  };
}

/** Those that have come, and whose date may still be ahead. They are kept so that no date gets two. */
export function alreadyShown(
  stored: readonly Reminder[],
  now: Instant,
): Reminder[] {
  const since = atHour(plusDays(dayOf(now), -LIMITS.reminderLeadDays - 1), 0);
  return stored.filter(({ fireAt }) => fireAt <= now && fireAt >= since);
}

/** What should be scheduled now: the nearest reminders, however far ahead a schedule has to run for them. */
export function remindersFor(
  debts: readonly Debt[],
  { remindersOn, reminderLeadDays }: Settings,
  shown: readonly Reminder[],
  now: Instant,
): Reminder[] {
  if (!remindersOn) {
    return [];
  }
  const earliest = nextReminderDay(now);
  const had = new Set(shown.map(({ id }) => id));
  const waiting = deadlinesFrom(debts, earliest).slice(
    0,
    LIMITS.reminders + had.size,
  );
  const wanted: Reminder[] = [];
  while (waiting.length > 0 && wanted.length < LIMITS.reminders) {
    const [nearest] = waiting.splice(0, 1);
    const reminder = reminderOf(nearest, reminderLeadDays, earliest);
    if (!had.has(reminder.id)) {
      wanted.push(reminder);
    }
    const { debt, kind, day } = nearest;
    const next = deadlineFrom(debt, kind, plusDays(day, 1));
    if (next) {
      const place = waiting.filter(other => other.day <= next.day).length;
      waiting.splice(place, 0, next);
    }
  }
  return wanted;
}
