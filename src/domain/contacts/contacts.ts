import { atHour, plusDays, type Day, type Instant } from '../time/days';
import { asShown, trustedBalance } from '../records/debtState';
import type { Contact, Debt, Minor } from '../records';

export type ContactDetails = Omit<Contact, 'id' | 'debtId'>;

const MINUTE_MS = 60_000;
const WEEKS = 8;

/** A picked time has no seconds, so within a minute the order of entry decides. */
export const minuteOf = ({ at }: Contact): Instant =>
  Math.floor(at / MINUTE_MS) * MINUTE_MS;

export function newestContactsFirst(contacts: readonly Contact[]): Contact[] {
  return [...contacts].sort((a, b) => minuteOf(a) - minuteOf(b)).reverse();
}

/** The latest contact at which the user noted what they answered. */
export function lastResponse(
  contacts: readonly Contact[],
): Contact | undefined {
  return newestContactsFirst(
    contacts.filter(({ confirmedResponse }) => confirmedResponse !== ''),
  )[0];
}

/** How far an amount is above today's confirmed balance; 0 if it is not, or either is unknown. */
export function aboveBalance(debt: Debt, amount: Minor | null): Minor {
  const balance = trustedBalance(asShown(debt));
  return amount === null || balance === null
    ? 0
    : Math.max(0, amount - balance);
}

export const PRESSURE_BANDS = ['low', 'medium', 'high'] as const;
export type PressureBand = (typeof PRESSURE_BANDS)[number];

/** 0–1, 2–3 and 4–5. */
export function bandOf(pressure: number | null): PressureBand {
  return PRESSURE_BANDS[Math.floor((pressure ?? 0) / 2)];
}

/** How many contacts there were, from a day on. */
export interface PressureCounts extends Record<PressureBand | 'total', number> {
  from: Day;
}

/** The eight weeks that end today, oldest first, and all of them together. */
export function recentPressure(
  contacts: readonly Contact[],
  today: Day,
): { weeks: PressureCounts[]; whole: PressureCounts } {
  const weeks = Array.from({ length: WEEKS }, (_, index) => ({
    from: plusDays(today, 1 - 7 * (WEEKS - index)),
    low: 0,
    medium: 0,
    high: 0,
    total: 0,
  }));
  const whole = { ...weeks[0] };
  const starts = weeks.map(({ from }) => atHour(from, 0));
  for (const { at, pressure } of contacts) {
    if (at >= starts[0]) {
      const week = weeks[starts.filter(start => start <= at).length - 1];
      for (const tally of [week, whole]) {
        tally[bandOf(pressure)] += 1;
        tally.total += 1;
      }
    }
  }
  return { weeks, whole };
}
