import type { TFunction } from 'i18next';
import { LIMITS } from '../records/limits';
import type { AmountRules } from '../money/parse';
import { CSV_HEADINGS } from '../export/csvColumns';
import { tidy } from './cells';
import { FIELDS, type Columns } from './fields';
import { matchByCells, matchColumns } from './headings';
import { findHeader, tableOf, usualWidth, type CsvTable } from './layout';
import { withMisfits, type Misfit } from './misfits';
import {
  findOwnHeader,
  ownRowReader,
  type OwnHeader,
  type OwnRow,
} from './ownExport';
import { filledCells, type Row } from './rows';

export type SheetRow = OwnRow & { misfit?: Misfit };

/** A file split into its parts. Its amounts and dates are still text. */
export interface Sheet {
  source: 'ownExport' | 'headings' | 'noHeadings';
  /** What stands above the header. */
  titles: Row[];
  /** One for each column, blank where the file gives none. */
  headings: string[];
  rows: SheetRow[];
  /** The first match of columns to fields, which the user may change. */
  columns: Columns;
}

export type FileProblem = 'notCsv' | 'empty' | 'tooMany';

/** Leaves room for a title and a subtotal around every debt. */
const MOST_ROWS = 3 * LIMITS.debts;

/** As wide as a spreadsheet can be, and far more filled columns than any list has. */
const MOST_CELLS = 16_384;
const MOST_FILLED_CELLS = 500;

/** How PDF, zip (XLSX, ODS, Numbers), RTF, markup and JSON begin. */
const OTHER_FORMAT =
  /^\s*(%PDF|PK[^\s -\uffff]|\{\\rtf|<[?!]|<html|<table|[[{]\s*["{[])/i;

/** Bytes that are not UTF-8, or the NULs that UTF-16 leaves around each letter. */
const GARBLED = /\ufffd|\0[^\0]\0/;

const isTooWide = ({ cells }: Row): boolean =>
  cells.length > MOST_CELLS || cells.filter(Boolean).length > MOST_FILLED_CELLS;

function ownSheet({ rows, delimiter }: CsvTable, header: OwnHeader): Sheet {
  const { at, t } = header;
  const body = { rows: rows.slice(at + 1), delimiter };
  return {
    source: 'ownExport',
    titles: rows.slice(0, at),
    headings: FIELDS.map(field => t(CSV_HEADINGS[field])),
    rows: withMisfits(body, rows[at].cells, {}).map(ownRowReader(header)),
    columns: Object.fromEntries(FIELDS.map((field, column) => [field, column])),
  };
}

function otherSheet({ rows, delimiter }: CsvTable, rules: AmountRules): Sheet {
  const all = rows.map(row => ({ ...row, cells: row.cells.map(tidy) }));
  const at = findHeader(all);
  const header: Row | undefined = all[at];
  const titles = all.slice(
    0,
    Math.max(
      0,
      header ? at : all.findIndex(row => filledCells(row).length > 1),
    ),
  );
  const body = all.slice(header ? at + 1 : titles.length);
  const headings =
    header?.cells ?? new Array<string>(usualWidth(body)).fill('');
  const columns = header
    ? matchColumns(headings, body, rules)
    : matchByCells(headings.length, body);
  return {
    source: header ? 'headings' : 'noHeadings',
    titles,
    headings,
    rows: withMisfits({ rows: body, delimiter }, headings, columns),
    columns,
  };
}

/** `languages` holds a `t` for each language in which our own export may be written. */
export function readSheet(
  text: string,
  rules: AmountRules,
  languages: readonly TFunction[],
): Sheet | FileProblem {
  const isGarbled = GARBLED.test(text);
  if (OTHER_FORMAT.test(text) || (isGarbled && !text.startsWith('\ufeff'))) {
    return 'notCsv';
  }
  const table = tableOf(text, MOST_ROWS);
  if (table.rows.some(isTooWide)) {
    return 'notCsv';
  }
  if (table.rows.length >= MOST_ROWS) {
    return 'tooMany';
  }
  const own = findOwnHeader(table.rows, languages);
  // Our own export, which has a BOM, gives back even a U+FFFD that was pasted into a name.
  if (isGarbled && !own) {
    return 'notCsv';
  }
  const sheet = own ? ownSheet(table, own) : otherSheet(table, rules);
  return sheet.rows.length > 0 ? sheet : 'empty';
}
