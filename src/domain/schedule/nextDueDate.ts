import {
  daysBetween,
  isWithinDayLimits,
  partsOf,
  plusDays,
  type Day,
} from '../time/days';
import type { Debt } from '../records';

const DAYS_APART = { weekly: 7, fortnightly: 14 };

function firstOfNextMonth(day: Day): Day {
  const firstOf = (value: Day): Day => `${value.slice(0, 8)}01`;
  return firstOf(plusDays(firstOf(day), 31));
}

/** That day of the next month, or its last if the month is shorter. */
function inNextMonth(day: Day, dayOfMonth: number): Day {
  const first = firstOfNextMonth(day);
  const length = daysBetween(first, firstOfNextMonth(first));
  return plusDays(first, Math.min(dayOfMonth, length) - 1);
}

/** Null when the due date does not repeat, or would pass the last year. */
export function nextDueDate({
  dueDate,
  repeat,
  dueDayOfMonth,
}: Debt): Day | null {
  if (dueDate === null || repeat === 'none') {
    return null;
  }
  const next =
    repeat === 'monthly'
      ? inNextMonth(dueDate, dueDayOfMonth ?? partsOf(dueDate)[2])
      : plusDays(dueDate, DAYS_APART[repeat]);
  return isWithinDayLimits(next) ? next : null;
}
