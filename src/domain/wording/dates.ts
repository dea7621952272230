import { once } from '@/helper/once';

/** Writes a time that is given in UTC. */
type Writer = (utc: number) => string;

/** Always in UTC: a formatter keeps the zone it was made in, and the phone may travel. */
export function dateWriter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Writer {
  const intl = once(
    () => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  );
  // Montserrat has no narrow no-break space.
  return utc =>
    intl()
      .format(utc)
      .replace(/\u202f/g, '\u00a0');
}

interface DayWriters {
  short: Writer;
  long: Writer;
  year: Writer;
}

const SHORT = { month: 'short', day: 'numeric' } as const;
const LONG = { ...SHORT, year: 'numeric' } as const;

/** Read off a sample, since Hermes on iOS has no `formatToParts`. */
function firstPart(locale: string): 'day' | 'month' | 'year' {
  const write = dateWriter(`${locale}-u-ca-gregory-nu-latn`, LONG);
  const sample = write(Date.UTC(2033, 10, 22));
  if (sample.indexOf('2033') < sample.indexOf('22')) {
    return 'year';
  }
  return /^\P{L}*22/u.test(sample) ? 'day' : 'month';
}

/** Days in the phone's order, calendar and digits, with the month's name in `language`. */
export function dayWriters(locale: string, language: string): DayWriters {
  if (locale.split('-')[0] === language) {
    return {
      short: dateWriter(locale, SHORT),
      long: dateWriter(locale, LONG),
      year: dateWriter(locale, { year: 'numeric' }),
    };
  }
  // The phone's own pattern has more words than the month in it: "13 de nov. de 2026".
  const { calendar, numberingSystem } = new Intl.DateTimeFormat(
    locale,
  ).resolvedOptions();
  const part = (options: Intl.DateTimeFormatOptions): Writer =>
    dateWriter(language, { ...options, calendar, numberingSystem });
  const day = part({ day: 'numeric' });
  const month = part({ month: 'short' });
  const year = part({ year: 'numeric' });
  const first = firstPart(locale);
  const short: Writer = utc =>
    first === 'day' ? `${day(utc)} ${month(utc)}` : `${month(utc)} ${day(utc)}`;
  const long: Record<typeof first, Writer> = {
    day: utc => `${short(utc)} ${year(utc)}`,
    month: utc => `${short(utc)}, ${year(utc)}`,
    year: utc => `${year(utc)} ${short(utc)}`,
  };
  return { short, long: long[first], year };
}
