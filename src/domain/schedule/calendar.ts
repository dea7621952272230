// The dates of a schedule. Each is worked out from the first, so none drifts and no list is kept.
import type { Frequency } from '../records';
import {
  dayInMonth,
  daysBetween,
  LAST_DAY,
  partsOf,
  plusDays,
  type Day,
} from '../time/days';

export interface Calendar {
  firstDate: Day;
  frequency: Frequency;
  dayOfMonth: number;
  /** Earliest first. Each is a date that the calendar would otherwise have. */
  skipped: readonly Day[];
}

const DAYS_APART = { weekly: 7, fortnightly: 14, fourWeekly: 28 };

function unskippedDate(calendar: Calendar, index: number): Day {
  const { firstDate, frequency, dayOfMonth } = calendar;
  if (index === 0 || frequency === 'once') {
    return firstDate;
  }
  return frequency === 'monthly'
    ? dayInMonth(firstDate, index, dayOfMonth)
    : plusDays(firstDate, index * DAYS_APART[frequency]);
}

function unskippedCount(calendar: Calendar, day: Day): number {
  const { firstDate, frequency } = calendar;
  if (day <= firstDate || frequency === 'once') {
    return Number(day >= firstDate);
  }
  if (frequency !== 'monthly') {
    return 1 + Math.floor(daysBetween(firstDate, day) / DAYS_APART[frequency]);
  }
  const [fromYear, fromMonth] = partsOf(firstDate);
  const [year, month] = partsOf(day);
  const months = 12 * (year - fromYear) + month - fromMonth;
  return months + Number(unskippedDate(calendar, months) <= day);
}

/** The first date has index 0. Keep `index` below `dateCount`. */
export function dateAt(calendar: Calendar, index: number): Day {
  let at = index;
  for (const day of calendar.skipped) {
    at += Number(day <= unskippedDate(calendar, at));
  }
  return unskippedDate(calendar, at);
}

/** How many dates fall on or before `day`. */
export function datesUpTo(calendar: Calendar, day: Day): number {
  const skipped = calendar.skipped.filter(other => other <= day);
  return unskippedCount(calendar, day) - skipped.length;
}

/** How many dates there are before the app's last year ends. */
export const dateCount = (calendar: Calendar): number =>
  datesUpTo(calendar, LAST_DAY);

/** The skipped dates that still mean something after the calendar was changed. */
export function skipsThatFit(calendar: Calendar): Day[] {
  return calendar.skipped.filter(
    day =>
      calendar.frequency !== 'once' &&
      day >= calendar.firstDate &&
      day === unskippedDate(calendar, unskippedCount(calendar, day) - 1),
  );
}
