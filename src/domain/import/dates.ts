import {
  dayInMonth,
  isDay,
  isWithinDayLimits,
  plusDays,
  type Day,
} from '../time/days';
import { plainCharacters } from '../money/characters';
import { fold } from '@/helper/text';
import type { ReadCells } from './amounts';

const ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof ORDERS)[number];

/** The real days that a cell could mean. */
type Meanings = [DateOrder, Day][];

const MONTHS = (
  ' january enero janeiro, february febrero fevereiro, march marzo marco, april abril,' +
  ' may mayo maio, june junio junho, july julio julho, august agosto,' +
  ' september septiembre setiembre setembro, october octubre outubro,' +
  ' november noviembre novembro, december diciembre dezembro'
).split(',');

const WEEKDAYS =
  ' monday tuesday wednesday thursday friday saturday sunday lunes martes miercoles' +
  ' jueves viernes sabado domingo segunda terca quarta quinta sexta feira';

/** Ordinal endings, and the words that join a date's parts. */
const JOINING = /^(st|nd|rd|th|o|ro|er|of|the|de|del)$/;
const TIME =
  /(t|,? (at |as |a las )?)\d\d?[:h]\d\d(:\d\d([.,]\d+)?)? ?([ap]\.? ?m\.?)? ?(z|utc|[a-z]{2,3}t)?([+-]\d\d(:?\d\d)?)?$/;
const DAY_OF_MONTH =
  /^(?:(?:on|the|every|el|cada|todo|day|d[ií]a) )*(\d\d?)(st|nd|rd|th|[oº]|\.0)?( (of|each|every|del?|do)\b[a-z ]*(month|m[eê]s)| monthly)?$/i;

/** Spreadsheets count days from here. Five digits from 30000 reach back to 1982. */
const SERIAL_START = '1899-12-30';

/** Two-digit years from this one on belong to the 1900s. */
const CENTURY_TURN = 70;

const startsOneOf = (names: string, word = ''): boolean =>
  word.length >= 3 && names.includes(` ${word}`);

function meaningsOf(cell: string): Meanings {
  const text = fold(plainCharacters(cell))
    .replace(TIME, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^[3-6]\d{4}$/, serial => plusDays(SERIAL_START, Number(serial)));
  const words = text
    .split(/[\d ,./'°-]+/)
    .filter(one => one && !JOINING.test(one));
  // "mar" is also Tuesday in Spanish, so only the last word can be the month.
  const named = MONTHS.findIndex(names => startsOneOf(names, words.at(-1))) + 1;
  const others = named ? words.slice(0, -1) : words;
  const numbers: string[] = text.match(/\d+/g) ?? [];
  if (
    numbers.length !== (named ? 2 : 3) ||
    !others.every(word => startsOneOf(WEEKDAYS, word))
  ) {
    return [];
  }
  const [a, b, c] = named ? [numbers[0], String(named), numbers[1]] : numbers;
  const parts = {
    dayFirst: [c, b, a],
    monthFirst: [c, a, b],
    yearFirst: /^\d\d-\d\d-\d\d$/.test(text) ? [a, b, c] : ['', '', ''],
  };
  const certain = a.length === 4 ? [a, b, c] : named && parts.dayFirst;
  return ORDERS.flatMap((order): Meanings => {
    const [year, ...rest] = certain || parts[order];
    const century = Number(year) < CENTURY_TURN ? '20' : '19';
    const fullYear = year.length === 2 ? century + year : year;
    const day = [fullYear, ...rest.map(one => one.padStart(2, '0'))].join('-');
    return isDay(day) && isWithinDayLimits(day) ? [[order, day]] : [];
  });
}

export const looksLikeDate = (cell: string): boolean => !!meaningsOf(cell)[0];

/** The day that "15", "15th" or "todo dia 15" names. */
export function dayOfMonthIn(cell: string): number | null {
  const date = Number(DAY_OF_MONTH.exec(cell)?.[1]);
  return date >= 1 && date <= 31 ? date : null;
}

/** Today or the next day with that date. A month that is too short gives its last day. */
export function nextDayOfMonth(date: number, today: Day): Day {
  const thisMonth = dayInMonth(today, 0, date);
  return thisMonth >= today ? thisMonth : dayInMonth(today, 1, date);
}

/** One date such as 25/03/2027 settles the order for them all. */
export function readDates(cells: string[], answer?: string): ReadCells<Day> {
  const all = cells.map(cell => ({ cell, meanings: meaningsOf(cell) }));
  const dates = all.filter(({ meanings }) => meanings.length > 0);
  const shared = ORDERS.filter(order =>
    dates.every(({ meanings }) => meanings.some(([one]) => one === order)),
  );
  const read: ReadCells<Day> = { values: new Map() };
  for (const { cell, meanings } of dates) {
    const options = meanings.filter(
      ([order]) => !shared[0] || shared.includes(order),
    );
    const [, day] = options.find(([order]) => order === answer) ?? options[0];
    read.values.set(cell, day);
    if (options.some(([, other]) => other !== day)) {
      read.doubt ??= { cell, options };
    }
  }
  return read;
}
