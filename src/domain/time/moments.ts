import { UTC_DAY_MS, atHour, dayOf, type Day, type Instant } from './days';

const TWO_DAYS_MS = 2 * UTC_DAY_MS;

/** Where an entry of that day stands in time. One that was recorded on another day has no time, so it opens its day. */
export function momentOn(day: Day, recordedAt: Instant): Instant {
  const start = atHour(day, 0);
  // Working out a day is costly, and an entry recorded far from its own needs none.
  const isNear = Math.abs(recordedAt - start) < TWO_DAYS_MS;
  return isNear && dayOf(recordedAt) === day ? recordedAt : start;
}
