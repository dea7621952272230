import type { Instant } from '../time/days';
import { deadlinesOf } from './deadlines';
import { LIMITS } from '../records/limits';
import type { Debt, Reminder } from '../records';
import { reminderTime } from './reminders';

interface ReminderState extends Pick<Reminder, 'kind' | 'fireAt'> {
  /** `waiting` is behind the nearest ones; `missing` should be set, and so far is not. */
  state: 'set' | 'passed' | 'waiting' | 'missing';
}

/** How the reminder for each of a debt's dates stands, given those that are really set. */
export function reminderStates(
  debt: Debt,
  leadDays: number,
  set: readonly Reminder[],
  now: Instant,
): ReminderState[] {
  return deadlinesOf([debt]).map(({ kind, day }) => {
    const fireAt = reminderTime(day, leadDays);
    const own = set.find(item => item.debtId === debt.id && item.kind === kind);
    if (fireAt <= now) {
      return { kind, fireAt, state: 'passed' };
    }
    if (own) {
      return { kind, fireAt, state: own.fireAt === fireAt ? 'set' : 'missing' };
    }
    const nearer = set.filter(item => item.fireAt <= fireAt);
    const state = nearer.length < LIMITS.reminders ? 'missing' : 'waiting';
    return { kind, fireAt, state };
  });
}
