import { isDay, plusDays, type Day } from '../time/days';
import { plainCharacters } from '../money/characters';
import { fold } from '@/helper/text';

const ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
type DateOrder = (typeof ORDERS)[number];

/** The real days that a cell could mean. */
type Readings = Partial<Record<DateOrder, Day>>;

const MONTHS = [
  'january enero janeiro',
  'february febrero fevereiro',
  'march marzo marco',
  'april abril',
  'may mayo maio',
  'june junio junho',
  'july julio julho',
  'august agosto',
  'september septiembre setiembre setembro',
  'october octubre outubro',
  'november noviembre novembro',
  'december diciembre dezembro',
].map(names => ` ${names}`);

const WEEKDAYS =
  ' monday tuesday wednesday thursday friday saturday sunday' +
  ' lunes martes miercoles jueves viernes sabado domingo' +
  ' segunda terca quarta quinta sexta feira';

/** Ordinal endings, and the words that join a date's parts. */
const JOINING = /^(st|nd|rd|th|o|ro|er|of|the|de|del)$/;
const TIME =
  /(t|,? (at |as |a las )?)\d\d?[:h]\d\d(:\d\d([.,]\d+)?)? ?([ap]\.? ?m\.?)? ?(z|utc|[a-z]{2,3}t)?([+-]\d\d(:?\d\d)?)?$/;

/** Spreadsheets count days from here. Five digits from 30000 reach back to 1982. */
const SERIAL_START = '1899-12-30';
const SERIAL = /^[3-6]\d{4}$/;

/** Two-digit years from this one on belong to the 1900s. */
const CENTURY_TURN = 70;

const startsOneOf = (names: string, word: string): boolean =>
  word.length >= 3 && names.includes(` ${word}`);

const monthOf = (word: string): number =>
  MONTHS.findIndex(names => startsOneOf(names, word)) + 1;

function dayFrom(year: string, month: string, date: string): Day | undefined {
  const century = Number(year) < CENTURY_TURN ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : undefined;
}

const inAnyOrder = (day: Day | undefined): Readings => ({
  dayFirst: day,
  monthFirst: day,
  yearFirst: day,
});

function readingsOf(cell: string): Readings {
  const text = fold(plainCharacters(cell))
    .replace(TIME, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  if (SERIAL.test(text)) {
    return inAnyOrder(plusDays(SERIAL_START, Number(text)));
  }
  const words = (text.match(/[^\d ,./'°-]+/g) ?? []).filter(
    word => !JOINING.test(word),
  );
  // "mar" is also Tuesday in Spanish, so only the last word can be the month.
  const month = monthOf(words.at(-1) ?? '');
  const others = month ? words.slice(0, -1) : words;
  const numbers: string[] = text.match(/\d+/g) ?? [];
  if (
    numbers.length !== (month ? 2 : 3) ||
    !others.every(word => startsOneOf(WEEKDAYS, word))
  ) {
    return {};
  }
  const [first, second, third] = numbers;
  if (month) {
    const [year, date] = first.length === 4 ? numbers : [second, first];
    return inAnyOrder(dayFrom(year, String(month), date));
  }
  if (first.length === 4) {
    return inAnyOrder(dayFrom(first, second, third));
  }
  return {
    dayFirst: dayFrom(third, second, first),
    monthFirst: dayFrom(third, first, second),
    yearFirst: /^\d\d-\d\d-\d\d$/.test(text)
      ? dayFrom(first, second, third)
      : undefined,
  };
}

function daysIn(readings: Readings, orders: readonly DateOrder[]): Day[] {
  return [...new Set(orders.flatMap(order => readings[order] ?? []))];
}

export function looksLikeDate(cell: string): boolean {
  return daysIn(readingsOf(cell), ORDERS).length > 0;
}

interface DateColumn {
  /** Null where the cell is blank, is no date, or awaits the answer. */
  days: (Day | null)[];
  /** A cell that the rest of the column does not explain, and what it could mean. */
  doubt?: { cell: string; options: { order: DateOrder; day: Day }[] };
}

/** One date such as 25/03/2027 settles the order for its whole column. */
export function readDates(
  cells: readonly string[],
  answer?: string,
): DateColumn {
  const distinct = new Map(
    [...new Set(cells)].map(cell => [cell, readingsOf(cell)]),
  );
  const readings = cells.map(cell => distinct.get(cell) ?? {});
  const dates = readings.filter(one => ORDERS.some(order => one[order]));
  const shared = ORDERS.filter(order => dates.every(one => one[order]));
  const orders = shared.length > 0 ? shared : ORDERS;
  const chosen = orders.find(order => order === answer);

  let doubt: DateColumn['doubt'];
  let mostMeanings = 1;
  const days = readings.map((one, index) => {
    const meanings = daysIn(one, orders);
    if (meanings.length > mostMeanings) {
      mostMeanings = meanings.length;
      const options = orders.flatMap(order => {
        const day = one[order];
        return day ? { order, day } : [];
      });
      doubt = { cell: cells[index], options };
    }
    return (meanings.length > 1 ? chosen && one[chosen] : meanings[0]) ?? null;
  });
  return { days, doubt };
}
