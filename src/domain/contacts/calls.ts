// Counts only. Whether they are too many, too early or too late is for the reader to say.
import type { Contact } from '../records';
import {
  MINUTE_MS,
  UTC_DAY_MS,
  dayOf,
  type Day,
  type Instant,
} from '../time/days';
import type { Wording } from '../wording';

const WEEK_DAYS = 7;

export interface CallCounts {
  total: number;
  missed: number;
  /** From version 1, which did not ask who called. */
  undirected: number;
  /** The most in any seven calendar days. Of equal spans, the latest. */
  busiest: { count: number; from: Day; to: Day };
  /** The calls with the earliest and the latest time of day. */
  earliest: Instant;
  latest: Instant;
}

/** Days since 1970 and time of day, both by the phone's clock. */
function onTheClock(at: Instant): { at: Instant; day: number; time: number } {
  const local = at - new Date(at).getTimezoneOffset() * MINUTE_MS;
  const day = Math.floor(local / UTC_DAY_MS);
  return { at, day, time: local - day * UTC_DAY_MS };
}

/** Null without any calls. Those that the user made are left out. */
export function countCalls(contacts: readonly Contact[]): CallCounts | null {
  const calls = contacts.filter(
    ({ channel, direction }) => channel === 'call' && direction !== 'sent',
  );
  if (calls.length === 0) {
    return null;
  }
  const times = calls
    .map(({ at }) => onTheClock(at))
    .sort((a, b) => a.at - b.at);
  let [first, last, start] = [0, 0, 0];
  times.forEach(({ day }, end) => {
    while (day - times[start].day >= WEEK_DAYS) {
      start += 1;
    }
    if (end - start >= last - first) {
      [first, last] = [start, end];
    }
  });
  return {
    total: calls.length,
    missed: calls.filter(({ missed }) => missed).length,
    undirected: calls.filter(({ direction, missed }) => !direction && !missed)
      .length,
    busiest: {
      count: last - first + 1,
      from: dayOf(times[first].at),
      to: dayOf(times[last].at),
    },
    earliest: times.reduce((a, b) => (b.time < a.time ? b : a)).at,
    latest: times.reduce((a, b) => (b.time > a.time ? b : a)).at,
  };
}

/** The counts as labels and values, the same on screen and in an export. */
export function callFacts(
  { total, missed, undirected, busiest, earliest, latest }: CallCounts,
  { t, format }: Wording,
): [label: string, value: string][] {
  const calls = (count: number): string =>
    t('calls.count', { count, total: format.count(count) });
  const facts: [string, string][] = [
    [
      t('calls.total'),
      missed > 0
        ? t('calls.withMissed', {
            count: missed,
            missed: format.count(missed),
            total: format.count(total),
          })
        : format.count(total),
    ],
    [
      t('calls.busiest'),
      t(busiest.from === busiest.to ? 'calls.onDay' : 'calls.inSpan', {
        calls: calls(busiest.count),
        from: format.day(busiest.from),
        to: format.day(busiest.to),
      }),
    ],
    [t('calls.earliest'), format.time(earliest)],
    [t('calls.latest'), format.time(latest)],
  ];
  return undirected > 0
    ? [...facts, [t('calls.undirected'), format.count(undirected)]]
    : facts;
}
