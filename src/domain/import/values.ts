// Reads a sheet's amounts together, and its dates, since one cell can settle the format of the rest.
import type { Minor } from '../records';
import type { Day } from '../time/days';
import { readAmounts, type ReadCells } from './amounts';
import { cellAt, isPlaceholder, LONGEST_VALUE, type Row } from './cells';
import { CURRENCY_WORD, currencyIn, isOurs } from './currency';
import { dayOfMonthIn, nextDayOfMonth, readDates } from './dates';
import type { CellProblem } from './entries';
import { FIELD_TYPES, FIELDS, type Columns, type Field } from './fields';
import type { Answers, PreviewContext } from './preview';
import type { Sheet } from './sheet';
import { TOTAL } from './vocabulary';

export interface Value {
  /** Absent for a cell that can't be read. */
  value?: Minor | Day;
  problem?: CellProblem;
  /** A due date was given as this day of the month. */
  dayOfMonth?: number;
}

export interface SheetValues {
  amountIn(row: Row, field: Field): Value;
  dayIn(row: Row, field: Field): Value;
  /** What the row says is owed, with its sign as written. It is 0 without an amount. */
  signed(row: Row): Minor;
  /** What is owed is written as negatives. */
  isNegative: boolean;
  hasBothSigns: boolean;
  /** Another currency that the whole sheet is in. */
  foreign?: string;
  doubts: Record<'marks' | 'order', ReadCells<unknown>['doubt']>;
}

/** A balance for "2027-01" or "Jan 2027" is as of the first of that month. */
const monthAsDay = (cell: string): string =>
  cell.replace(/^\d{4}-\d\d$/, '$&-01').replace(/^\D+\d{4}$/, '1 $&');

export function sheetValues(
  sheet: Sheet,
  columns: Columns,
  answers: Answers,
  { format, currencyNames, today }: PreviewContext,
): SheetValues {
  const { rules } = format.amounts;
  const rows = sheet.rows.filter(({ role }) => role !== 'title');
  const placesOf = (type: string): number[] =>
    FIELDS.flatMap(one =>
      FIELD_TYPES[one] === type ? (columns[one] ?? []) : [],
    );
  const cellsAt = (places: (number | undefined)[]): string[] =>
    [...new Set(places.flatMap(at => rows.map(row => cellAt(row, at))))]
      .filter(cell => cell && cell.length <= LONGEST_VALUE)
      .filter(cell => !/[\n\t]/.test(cell) && !isPlaceholder(cell));
  const isForeign = (name: string) => !isOurs(name, rules, currencyNames);
  const coded = (cell: string): string =>
    cell.replace(CURRENCY_WORD, word =>
      isForeign(word) ? '¤' : rules.currency,
    );

  // Our own export never groups, so its 1.234 dinars need no question.
  const hasDinars = sheet.source === 'ownExport' && rules.exponent === 3;
  const marks = hasDinars ? 'decimals' : answers.marks;
  const figures = cellsAt(placesOf('amount'));
  const amounts = readAmounts(figures.map(coded), rules, marks);
  const dates = readDates(
    [...cellsAt(placesOf('date')), ...cellsAt([columns.asOf]).map(monthAsDay)],
    answers.order,
  );
  const hasDueDates = cellsAt([columns.dueDate]).some(one =>
    dates.values.has(one),
  );

  const owed = columns.confirmedBalance ?? columns.originalAmount ?? -1;
  const signed = (row: Row, at = owed): Minor =>
    amounts.values.get(coded(cellAt(row, at)))?.signed ?? 0;
  const hasBothSigns = [1, -1].every(sign =>
    rows.some(row => sign * signed(row) > 0),
  );
  // Some lists write what is owed as negatives. Unless the user says otherwise, most rows are right.
  const negatives = placesOf('amount').filter(at =>
    answers.sign && hasBothSigns && at === owed
      ? answers.sign === 'negative'
      : rows.reduce((sum, row) => sum + Math.sign(signed(row, at)), 0) < 0,
  );

  // Sheets often put the sign only on their first figure or their total, so those speak for the rest.
  const namesIn = (texts: string[]) =>
    texts.flatMap(one => currencyIn(one) ?? []);
  const titles = sheet.rows.filter(({ role }) => role === 'title').slice(0, 5);
  const inColumn = cellsAt([columns.currency]);
  const others = new Set(inColumn.filter(isForeign));
  const inHeadings = namesIn(placesOf('amount').map(at => sheet.headings[at]));
  const total = rows.filter(row => TOTAL.test(cellAt(row, columns.creditor)));
  const around = namesIn([
    ...titles.flatMap(row => row.cells),
    ...figures.slice(0, 1),
    ...total.slice(-1).map(row => cellAt(row, owed)),
  ]);
  const forAll = [...inHeadings, ...inColumn, ...around];
  const isAll = forAll[0] && [...forAll, ...namesIn(figures)].every(isForeign);

  return {
    amountIn(row, field) {
      const at = columns[field] ?? -1;
      const read = amounts.values.get(coded(cellAt(row, at)));
      if (others.has(cellAt(row, columns.currency))) {
        return { problem: 'otherCurrency' };
      }
      if (read?.signed === undefined) {
        const { problem } = read ?? {};
        const isNamed = problem === 'tooLarge' || problem === 'otherCurrency';
        return { problem: isNamed ? problem : 'unread' };
      }
      return read.signed * (negatives.includes(at) ? -1 : 1) < 0
        ? { problem: 'otherSign' }
        : { value: Math.abs(read.signed), problem: read.problem && 'rounded' };
    },
    dayIn(row, field) {
      const cell = cellAt(row, columns[field]);
      const dayOfMonth = field === 'dueDate' && dayOfMonthIn(cell);
      const value = dates.values.get(
        field === 'asOf' ? monthAsDay(cell) : cell,
      );
      if (dayOfMonth && !hasDueDates) {
        return { value: nextDayOfMonth(dayOfMonth, today), dayOfMonth };
      }
      if (field === 'asOf' && value && value > today) {
        return sheet.source === 'ownExport' ? {} : { problem: 'afterToday' };
      }
      return value ? { value } : { problem: 'unread' };
    },
    signed,
    hasBothSigns,
    isNegative: negatives.includes(owed),
    foreign: (isAll ? forAll : inHeadings).find(isForeign),
    doubts: {
      marks: hasDinars ? undefined : amounts.doubt,
      order: dates.doubt,
    },
  };
}
