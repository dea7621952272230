import {
  MINUTE_MS,
  atHour,
  plusDays,
  type Day,
  type Instant,
} from '../time/days';
import { asShown, trustedBalance } from '../records/debtState';
import type { Channel, Contact, Debt, Minor } from '../records';

export type ContactDetails = Omit<Contact, 'id' | 'debtId' | 'waitDismissed'>;

const WEEKS = 8;

/** A picked time has no seconds, so within a minute the order of entry decides. */
export const minuteOf = ({ at }: Contact): Instant =>
  Math.floor(at / MINUTE_MS) * MINUTE_MS;

export function newestContactsFirst(contacts: readonly Contact[]): Contact[] {
  return [...contacts].sort((a, b) => minuteOf(a) - minuteOf(b)).reverse();
}

/** `missed` holds only a time, and `written` only the user's side. */
export type Nature = 'missed' | 'written' | 'exchange';

export function natureOf({
  direction,
  channel,
  missed,
}: Pick<Contact, 'direction' | 'channel' | 'missed'>): Nature {
  if (direction === 'sent') {
    return isInWriting(channel) ? 'written' : 'exchange';
  }
  return channel === 'call' && missed ? 'missed' : 'exchange';
}

export const isInWriting = (channel: Channel): boolean =>
  channel === 'letter' || channel === 'message';

/** `unknown` is for a contact from version 1, whose one field may hold either side's words. */
type Speaker = 'they' | 'user' | 'unknown';

export interface Quote {
  speaker: Speaker;
  words: string;
  at: Instant;
}

export function quotesOf(contact: Contact): Quote[] {
  const { at, direction, theirWords, confirmedResponse } = contact;
  const quotes: Quote[] = [
    { at, speaker: 'they', words: theirWords },
    { at, speaker: direction ? 'user' : 'unknown', words: confirmedResponse },
  ];
  return quotes.filter(({ words }) => words !== '');
}

/** What each side said last. */
export function latestQuotes(contacts: readonly Contact[]): Quote[] {
  const quotes = newestContactsFirst(contacts).flatMap(quotesOf);
  return [
    quotes.find(({ speaker }) => speaker === 'they'),
    quotes.find(({ speaker }) => speaker !== 'they'),
  ].filter(quote => !!quote);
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
export function bandOf(pressure: number): PressureBand {
  return PRESSURE_BANDS[Math.floor(pressure / 2)];
}

/** How many contacts with a pressure level there were, from a day on. */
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
  const end = atHour(plusDays(today, 1), 0);
  for (const { at, pressure } of contacts) {
    if (at >= starts[0] && at < end && pressure !== null) {
      const week = weeks[starts.filter(start => start <= at).length - 1];
      for (const tally of [week, whole]) {
        tally[bandOf(pressure)] += 1;
        tally.total += 1;
      }
    }
  }
  return { weeks, whole };
}
