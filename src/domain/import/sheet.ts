// Finds the table among a sheet's rows. Its amounts and dates stay text.
import type { AmountRules } from '../money/parse';
import { cellAt, filledCount, kindOf, tidy, type Row } from './cells';
import { readingsOf } from './columns';
import { FIELD_TYPES, fieldAt, type Columns } from './fields';
import {
  fieldsNamedIn,
  findHeader,
  holdsValues,
  matchesOf,
  meaningsOf,
  SECOND_BEST,
} from './headings';
import type { FileProblem } from './limits';
import type { OwnFacts } from './ownExport';
import { ABOUT_DEBTS } from './vocabulary';

export interface SheetRow extends Row {
  own?: OwnFacts;
  /** A `title` is any row of headings. The cells of a `misfit` do not stand under their own. */
  role?: 'title' | 'otherTable' | 'misfit';
}

export interface Sheet {
  name?: string;
  /** A `turned` sheet has a column for each debt, and those are its `rows`. */
  source: 'ownExport' | 'headings' | 'noHeadings' | 'turned';
  /** One for each column, blank where the file gives none. */
  headings: string[];
  rows: SheetRow[];
  /** The likely matches of columns to fields. If there are several, they differ in the balance. */
  readings: Columns[];
  problem?: FileProblem;
}

/** 1,240.50; then 1.240,50 or 86,50, or the end of a name. */
const GROUPING_COMMA = /^\D{0,4}\d{1,3},\d{3}(\.\d+)?[^\d,]{0,4}$/;
const OTHER_COMMA = /^\D{0,4}\d+(\.\d{3})*,\d\d?[^\d,]{0,4}$|^\D+,\d/;

/** A ruled line, or a row of units in brackets. */
const DECORATION = /^([-=_*`~:#]{3,}|(\([^()]*\)|\[[^[\]]*\])+)$/;

/** A spreadsheet gives every row one width. Only in a file typed by hand can a comma lack its quotes. */
function misfitsAmong(body: Row[], header: Row, columns: Columns): Row[] {
  const widths = body.map(({ width }) => width).filter(width => width > 1);
  const isRagged = widths.some(width => width !== header.width);
  // Some programs end every row but the header with a delimiter.
  const usual = Math.max(header.width, Math.min(...widths));
  const amounts = [...header.cells.keys()].filter(
    at => FIELD_TYPES[fieldAt(columns, at) ?? 'notes'] === 'amount',
  );
  function isSplit({ cells, width }: Row, at: number): boolean {
    const joined = `${cells[at]},${cells[at + 1]}`;
    return GROUPING_COMMA.test(joined)
      ? width > usual || at + 1 === columns.notes
      : width > usual && OTHER_COMMA.test(joined);
  }
  const isMisfit = (row: Row): boolean =>
    row.cells.length > header.width || amounts.some(at => isSplit(row, at));
  return isRagged ? body.filter(isMisfit) : [];
}

const isAmount = (cell = ''): boolean => /figure|small/.test(kindOf(cell));

/** Snowball sheets often have the names along the top, and "Balance" or the months down the side. */
function turned(rows: readonly Row[]): Row[] | undefined {
  const [top, ...below] = rows.filter(row => filledCount(row) > 2);
  const says = (cells: string[], meaning: RegExp): boolean =>
    cells.some(cell => meaning.test(meaningsOf(cell).join()));
  if (!below[0] || holdsValues(top) || says(top.cells, /balance|owed|amount/)) {
    return undefined;
  }
  const side = top.cells.findIndex((cell, at) => cell || below[0].cells[at]);
  const isByDate =
    says([top.cells[side]], /^(date|month)$/) &&
    below[0].cells.slice(side + 1).every(cell => !cell || isAmount(cell));
  // The latest month may be at either end.
  const block = [top, ...new Set([...below.slice(0, 6), ...below.slice(-6)])];
  const [labels, ...debts] = top.cells
    .map((_, at) => block.map(row => cellAt(row, at)))
    .map((cells, at) => ({ line: at + 1, cells, width: block.length }))
    .slice(side);
  labels.cells[0] = '';
  const balance = /^((current|original),)?balance(,(current|original|owed))?$/;
  return isByDate || says(labels.cells, balance)
    ? [labels, ...debts]
    : undefined;
}

/** Whether the row heads another table: it has only words, and one names the amount below it. */
function startsTable(row: Row, at: number, all: readonly Row[]): boolean {
  if (filledCount(row) < 2 || holdsValues(row)) {
    return false;
  }
  const isApart = row.line > all[at - 1]?.line + 1;
  const headsAmounts = row.cells.some(
    (cell, column) =>
      isAmount(all[at + 1]?.cells[column]) &&
      matchesOf(cell).some(
        ({ field, rank }) =>
          FIELD_TYPES[field] === 'amount' && (isApart || rank < SECOND_BEST),
      ),
  );
  return headsAmounts && (isApart || fieldsNamedIn(row).includes('creditor'));
}

/** A sheet from another program. */
export function otherSheet(written: readonly Row[], rules: AmountRules): Sheet {
  const tidied = written.map(row => ({ ...row, cells: row.cells.map(tidy) }));
  const all = turned(tidied) ?? tidied;
  const header: Row | undefined = all[findHeader(all)];
  const firstFull = Math.max(
    0,
    all.map(row => filledCount(row) > 1).indexOf(true),
  );
  const start = header ? all.indexOf(header) + 1 : firstFull;
  const length = Math.max(0, ...all.map(({ cells }) => cells.length));
  const headings = Array.from({ length }, (_, at) => header?.cells[at] ?? '');

  const isMain = (row: Row) => row.cells.join() === header?.cells.join();
  const headers = all.map(
    (row, at) => isMain(row) || (!!header && startsTable(row, at, all)),
  );
  const body = all.slice(start, [...headers, true].indexOf(true, start + 1));
  const readings = readingsOf(headings, body, rules);
  const [main] = readings;
  const misfits = new Set(
    body[0] && misfitsAmong(body, header ?? body[0], main),
  );

  /** Makes a function that moves the cells of another table under the main table's headings. */
  function mover([top, ...sample]: Row[]): (row: Row) => SheetRow {
    const [theirs] = readingsOf(top.cells, sample, rules);
    const fields = headings.map((_, at) => fieldAt(main, at));
    const isAlike =
      cellAt(top, theirs.confirmedBalance) ===
        headings[main.confirmedBalance ?? -1] &&
      (fieldsNamedIn(top).includes('creditor') ||
        ABOUT_DEBTS.test(top.cells[0]));
    return row => ({
      ...row,
      cells: fields.map(field => cellAt(row, field && theirs[field])),
      role: isAlike ? undefined : 'otherTable',
    });
  }
  const asTitle = (row: Row): SheetRow => ({ ...row, role: 'title' });
  let place = asTitle;
  const rows = all.flatMap((row, at) => {
    if (at === start || isMain(row)) {
      place = one => (misfits.has(one) ? { ...one, role: 'misfit' } : one);
    } else if (headers[at]) {
      place = mover(all.slice(at, at + 4));
    }
    const isUnits =
      at === start &&
      !cellAt(row, main.creditor) &&
      !/\d/.test(row.cells.join());
    const isTitle =
      headers[at] || isUnits || DECORATION.test(row.cells.join(''));
    return row === header ? [] : isTitle ? asTitle(row) : place(row);
  });
  const source = all !== tidied ? 'turned' : header ? 'headings' : 'noHeadings';
  return { source, headings, rows, readings };
}
