import { dayOf, utcMidnight, type Day, type Instant } from '../time/days';
import { createMoneyFormat, type MoneyFormat } from '../money/format';
import { once } from '@/helper/once';
import type { Minor, MoneyUnit } from '../records';
import { dateWriter, dayWriters } from './dates';
import type { Region } from './region';
import { unbroken } from '@/helper/text';

/** Writes figures and dates the way the phone's region does, with months named in the app's language. */
export interface Formatter {
  /** Reads and writes amounts in the chosen currency. */
  amounts: MoneyFormat;
  /** In the chosen currency, or in `unit` for a decision that keeps its own. */
  money(amount: Minor, unit?: MoneyUnit): string;
  count(value: number): string;
  day(day: Day): string;
  /** Leaves the year out when it is the year of `today`. */
  shortDay(day: Day, today: Day): string;
  time(instant: Instant): string;
  moment(instant: Instant): string;
}

export function createFormatter(
  region: Region,
  chosen: MoneyUnit,
  language: string = region.languages[0],
): Formatter {
  const days = once(() => dayWriters(region.locale, language));
  const clock = dateWriter(region.locale, {
    hour: region.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: region.uses24HourClock ? 'h23' : 'h12',
  });
  const numbers = once(() => new Intl.NumberFormat(region.locale));

  const moneyFormats: Record<string, MoneyFormat> = {};
  const moneyIn = ({ currency, exponent }: MoneyUnit): MoneyFormat =>
    (moneyFormats[currency + exponent] ??= createMoneyFormat(region, {
      currency,
      exponent,
    }));
  const amounts = moneyIn(chosen);

  // Intl is slow, and the same days, minutes and counts come up again and again.
  const years: Record<Day, string> = {};
  const longDays: Record<Day, string> = {};
  const times: Record<number, string> = {};
  const counts: Record<number, string> = {};

  // The region's calendar may not start its year in January.
  const yearOf = (value: Day): string =>
    (years[value] ??= days().year(utcMidnight(value)));
  const day = (value: Day): string =>
    (longDays[value] ??= days().long(utcMidnight(value)));
  const time = (instant: Instant): string => {
    const local = new Date(instant);
    const minute = local.getHours() * 60 + local.getMinutes();
    return (times[minute] ??= unbroken(clock(minute * 60_000)));
  };

  return {
    amounts,
    money: (amount, unit) => (unit ? moneyIn(unit) : amounts).format(amount),
    count: value => (counts[value] ??= unbroken(numbers().format(value))),
    day,
    shortDay: (value, today) =>
      yearOf(value) === yearOf(today)
        ? days().short(utcMidnight(value))
        : day(value),
    time,
    moment: instant => `${day(dayOf(instant))}, ${time(instant)}`,
  };
}
