// Finds the table in a file: what separates its cells, and which row is its header.
import { isPlaceholder, kindOf } from './cells';
import { fieldsNamedIn } from './headings';
import { filledCells, splitRows, type Row } from './rows';

export interface CsvTable {
  rows: Row[];
  delimiter: string;
}

/** The comma comes last and loses a tie, since names and figures hold commas too. */
const DELIMITERS = ['\t', ';', '|', ','];

/** Excel's own way to name the delimiter, on the first line. */
const SEP_LINE = /^"?sep=([^\w\n" ])"?[,;\t ]*(?=\n|$)/i;

const TOP_ROWS = 40;
const TOP_CHARACTERS = 20_000;

const holdsValues = (row: Row): boolean =>
  filledCells(row).some(cell => isPlaceholder(cell) || kindOf(cell) !== 'text');

/** How many fields a row names. A figure or date among its cells counts against it. */
function headerScore(row: Row): number {
  const named = new Set(fieldsNamedIn(row).filter(Boolean)).size;
  return named > 0 && holdsValues(row) ? named - 1 : named;
}

/** The index of the header, or -1 when the file has none. */
export function findHeader(rows: readonly Row[]): number {
  const top = rows.slice(0, TOP_ROWS);
  const scores = top.map(headerScore);
  const best = Math.max(0, ...scores);
  if (best >= 2) {
    // A row of group names may stand just above the real headings.
    const start = scores.indexOf(best);
    return scores[start + 1] === best ? start + 1 : start;
  }
  // Headings that we do not know still stand, as words, over the first figures.
  const first = top.findIndex(
    row => filledCells(row).length > 1 && holdsValues(row),
  );
  if (first < 0) {
    return scores[0] > 0 ? 0 : -1;
  }
  return top
    .slice(0, first)
    .findIndex(({ cells }) =>
      top[first].cells.every(
        (cell, at) => cells[at] || kindOf(cell) === 'text',
      ),
    );
}

function findDelimiter(text: string): string {
  const start = text.slice(0, TOP_CHARACTERS);
  const scores = DELIMITERS.map(delimiter => {
    const rows = splitRows(start, delimiter, TOP_ROWS);
    const split = rows.filter(row => row.cells.length > 1 && !row.brokenQuote);
    return Math.max(1, ...split.map(headerScore)) * TOP_ROWS + split.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** A spreadsheet can save a million rows of bare delimiters below its table. */
function withoutBlankEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t \r\n'.includes(text[end - 1])) {
    end -= 1;
  }
  return text.slice(0, end + text.slice(end).search(/[\r\n]|$/));
}

/** The first `most` rows of a file, whatever its delimiter and line endings. */
export function tableOf(file: string, most: number): CsvTable {
  const text = withoutBlankEnd(file)
    .replace(/^\ufeff+/, '')
    .replace(/\r\r\n|\r\n?/g, '\n');
  const delimiter = SEP_LINE.exec(text)?.[1] ?? findDelimiter(text.trimStart());
  const rows = splitRows(text.replace(SEP_LINE, ''), delimiter, most);
  return { rows, delimiter };
}

/** The number of cells that most rows have. In a tie the smaller wins, so that no row is shifted. */
export function usualWidth(rows: readonly Row[]): number {
  const counts = new Map<number, number>([[1, 0]]);
  for (const { cells } of rows.filter(row => row.cells.length > 1)) {
    counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0][0];
}
