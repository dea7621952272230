import { REMINDER_KINDS, type Debt, type Reminder } from '../records';
import { LIMITS } from '../records/limits';
import { dayOf, FIRST_DAY, type Instant } from '../time/days';
import { deadlineFrom, type Deadline } from './deadlines';
import { nextReminderDay, reminderOf } from './reminders';

interface ReminderState extends Pick<Reminder, 'kind' | 'fireAt'> {
  /** `waiting` is behind the nearest ones; `missing` should be set, and so far is not. */
  state: 'set' | 'shown' | 'today' | 'passed' | 'waiting' | 'missing';
}

/** How the reminder for each of a debt's next dates stands, given those that are stored. */
export function reminderStates(
  debt: Debt,
  leadDays: number,
  stored: readonly Reminder[],
  now: Instant,
): ReminderState[] {
  const today = dayOf(now);
  const earliest = nextReminderDay(now);

  function stateOf(deadline: Deadline): ReminderState {
    const { id, kind, fireAt } = reminderOf(deadline, leadDays, earliest);
    const own = stored.find(reminder => reminder.id === id);
    if (deadline.day < today) {
      return { kind, fireAt, state: 'passed' };
    }
    if (own && own.fireAt <= now) {
      return { kind, fireAt: own.fireAt, state: 'shown' };
    }
    if (deadline.day < earliest) {
      return { kind, fireAt, state: 'today' };
    }
    if (own) {
      return { kind, fireAt, state: own.fireAt === fireAt ? 'set' : 'missing' };
    }
    const nearer = stored.filter(
      other => other.fireAt > now && other.fireAt <= fireAt,
    );
    const state = nearer.length < LIMITS.reminders ? 'missing' : 'waiting';
    return { kind, fireAt, state };
  }

  return REMINDER_KINDS.flatMap(
    kind =>
      deadlineFrom(debt, kind, today) ??
      deadlineFrom(debt, kind, FIRST_DAY) ??
      [],
  ).map(stateOf);
}
