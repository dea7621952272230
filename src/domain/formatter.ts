import { dayOf, partsOf, type Day, type Instant } from './days';
import { createMoneyFormat, type MoneyFormat } from './money/format';
import { once } from './once';
import type { Minor, MoneyUnit } from './records';
import type { Region } from './region';

/** Writes figures and dates the way the phone's region does. */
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

export function createFormatter(region: Region, chosen: MoneyUnit): Formatter {
  const dates = (options: Intl.DateTimeFormatOptions) =>
    once(() => new Intl.DateTimeFormat(region.locale, options));
  const monthDay = { timeZone: 'UTC', month: 'short', day: 'numeric' } as const;
  const short = dates(monthDay);
  const long = dates({ ...monthDay, year: 'numeric' });
  const clock = dates({
    hour: 'numeric',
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

  const utc = (value: Day): number => Date.UTC(...partsOf(value));
  const day = (value: Day): string => long().format(utc(value));
  // Montserrat has no narrow no-break space, which English puts before "PM".
  const time = (instant: Instant): string =>
    clock()
      .format(instant)
      .replace(/\u202f/g, '\u00a0');

  return {
    amounts: moneyIn(chosen),
    money: (amount, unit = chosen) => moneyIn(unit).format(amount),
    count: value => numbers().format(value),
    day,
    shortDay: (value, today) =>
      value.startsWith(today.slice(0, 4))
        ? short().format(utc(value))
        : day(value),
    time,
    moment: instant => `${day(dayOf(instant))}, ${time(instant)}`,
  };
}
