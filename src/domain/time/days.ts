import { LIMITS } from '../records/limits';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and compares as a string. */
export type Day = string;

/** A moment, in milliseconds since 1970. */
export type Instant = number;

const DAY_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
export const MINUTE_MS = 60_000;
export const UTC_DAY_MS = 86_400_000;

export const FIRST_DAY: Day = `${LIMITS.firstYear}-01-01`;
export const LAST_DAY: Day = `${LIMITS.lastYear}-12-31`;

/** Year, zero-based month and day of the month, as `Date` takes them. */
export function partsOf(day: Day): [number, number, number] {
  return [
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8)),
  ];
}

/** Calendar work is done in UTC, since other zones skip hours and even whole days. */
export function utcMidnight(day: Day): number {
  return Date.UTC(...partsOf(day));
}

function utcDay(time: number): Day {
  return new Date(time).toISOString().slice(0, 10);
}

export function isDay(value: unknown): value is Day {
  return (
    typeof value === 'string' &&
    DAY_PATTERN.test(value) &&
    // Every month has 28 days, and start-up checks thousands of dates.
    (value.slice(8) <= '28' || utcDay(utcMidnight(value)) === value)
  );
}

export function isWithinDayLimits(day: Day): boolean {
  return day >= FIRST_DAY && day <= LAST_DAY;
}

const twoDigits = (part: number): string =>
  part < 10 ? `0${part}` : `${part}`;

/** The day on the phone's calendar at that moment. A report asks for one per entry, and date-fns is slow without a JIT. */
export function dayOf(instant: Instant | Date): Day {
  const date = new Date(instant);
  const year = String(date.getFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The moment at which the phone's clock shows `hour` on `day`. */
export function atHour(day: Day, hour: number): Instant {
  return new Date(...partsOf(day), hour).getTime();
}

export function plusDays(day: Day, days: number): Day {
  return utcDay(utcMidnight(day) + days * UTC_DAY_MS);
}

/** That day of the month, `months` after the month of `day`, or its last if the month is shorter. */
export function dayInMonth(day: Day, months: number, dayOfMonth: number): Day {
  const [year, month] = partsOf(day);
  const lastOfMonth = Date.UTC(year, month + months + 1, 0);
  return utcDay(
    Math.min(Date.UTC(year, month + months, dayOfMonth), lastOfMonth),
  );
}

/** Calendar days from `from` to `to`; negative when `to` is earlier. */
export function daysBetween(from: Day, to: Day): number {
  return (utcMidnight(to) - utcMidnight(from)) / UTC_DAY_MS;
}
