// Rows whose cells cannot be trusted to stand under their headings.
import { AMOUNT_FIELDS, fieldAt, type Columns } from './fields';
import { fieldsNamedIn } from './headings';
import type { CsvTable } from './layout';
import { filledCells, type Row } from './rows';

export type Misfit =
  'brokenQuote' | 'extraCells' | 'splitAmount' | 'otherTable';

/** 1,240.50, and 1.240,50 or 86,50. */
const GROUPING_COMMA = /^\D{0,4}\d{1,3},\d{3}(\.\d+)?\D{0,4}$/;
const DECIMAL_COMMA = /^\D{0,4}\d+(\.\d{3})*,\d\d?\D{0,4}$/;

/** A header with other columns, set apart from the table above it by a gap or a title. */
function startsOtherTable(row: Row, above: Row, columns: Columns): boolean {
  const isApart = row.line > above.line + 1 || filledCells(above).length === 1;
  if (
    !isApart ||
    filledCells(row).length < 2 ||
    /\d/.test(row.cells.join(''))
  ) {
    return false;
  }
  const named = fieldsNamedIn(row);
  return (
    named.includes('confirmedBalance') &&
    [columns.creditor, columns.confirmedBalance].some(
      at => at !== undefined && named[at] !== fieldAt(columns, at),
    ) &&
    !!row.cells[columns.confirmedBalance ?? 0]
  );
}

export function withMisfits(
  { rows, delimiter }: CsvTable,
  headings: readonly string[],
  columns: Columns,
): (Row & { misfit?: Misfit })[] {
  // Some programs end every row but the header with a delimiter.
  const narrowest = Math.min(
    ...rows.map(({ cells }) => (cells.length > 1 ? cells.length : Infinity)),
  );
  const width = Math.max(headings.length, rows.length > 1 ? narrowest : 0);
  const headed = headings.map(Boolean).lastIndexOf(true) + 1 || headings.length;

  // The cell that a comma pushed out may be blank or missing, and then only the halves show it.
  function isSplitAt({ cells }: Row, at: number): boolean {
    const joined = `${cells[at]},${cells[at + 1]}`;
    if (cells.length > width) {
      return GROUPING_COMMA.test(joined) || DECIMAL_COMMA.test(joined);
    }
    const isOddAlone =
      at + 1 === columns.notes || at + 1 >= headed || joined.includes(',0');
    return isOddAlone && GROUPING_COMMA.test(joined);
  }
  const splittable =
    delimiter === ','
      ? AMOUNT_FIELDS.flatMap(field => columns[field] ?? [])
      : [];

  function misfitOf(row: Row): Misfit | undefined {
    if (row.brokenQuote) {
      return 'brokenQuote';
    }
    const isWide = row.cells.length > width;
    const extra = row.cells.slice(isWide ? headed : headings.length);
    if (extra.some(Boolean) || (isWide && row.spaced)) {
      return 'extraCells';
    }
    return splittable.some(at => isSplitAt(row, at))
      ? 'splitAmount'
      : undefined;
  }

  const end = rows.findIndex(
    (row, at) => at > 0 && startsOtherTable(row, rows[at - 1], columns),
  );
  return rows.map((row, at) => ({
    ...row,
    misfit: end > 0 && at >= end ? 'otherTable' : misfitOf(row),
  }));
}
