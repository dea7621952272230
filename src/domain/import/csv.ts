import Papa from 'papaparse';
import { headerScore, TOP_ROWS } from './headings';
import { FILE_LIMITS } from './limits';
import { rowOf, type Row } from './cells';

/** The comma comes last and loses a tie, since names and figures hold commas too. */
const DELIMITERS = ['\t', ';', '|', ','];

/** Excel's own way to name the delimiter, on the first line. */
const SEP_LINE = /^"?sep=([^\w\n" ])"?[,;\t ]*(?=\n|$)/i;

const TOP_CHARACTERS = 20_000;

/** Stands in for a quote that opens nothing. No real cell starts with half a surrogate pair. */
const LOOSE_QUOTE = String.fromCharCode(0xdfff);

/**
 * Papa Parse takes a quote after a space for text, and lets an unclosed quote swallow the
 * rows below it. This drops the space and disarms the quote.
 */
function mendQuotes(text: string, delimiter: string): string {
  const edge = `[\\n\\${delimiter}]`;
  const opening = new RegExp(
    `(^|${edge}) *"(?:([^"]*(?:""[^"]*)*") *(?=${edge}|$))?`,
    'g',
  );
  return text.replace(opening, (_all, before: string, rest?: string) =>
    rest ? `${before}"${rest}` : before + LOOSE_QUOTE,
  );
}

function splitRows(text: string, delimiter: string, most: number): Row[] {
  const rows: Row[] = [];
  let line = 1;
  Papa.parse<string[]>(mendQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({ data }, parser) {
      const row = rowOf(data, line);
      line += data.join('').split('\n').length;
      if (row && rows.push(row) >= most) {
        parser.abort();
      }
    },
  });
  const mended = (cell: string): string =>
    cell[0] === LOOSE_QUOTE ? `"${cell.slice(1)}` : cell;
  return rows.map(row => ({ ...row, cells: row.cells.map(mended) }));
}

function findDelimiter(text: string): string {
  const start = text.slice(0, TOP_CHARACTERS);
  const scores = DELIMITERS.map(delimiter => {
    const split = splitRows(start, delimiter, TOP_ROWS).filter(
      ({ width, cells }) => width > 1 && !/^"/.test(cells[0]),
    );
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

/** The rows that hold anything, whatever the delimiter and line ends. It stops just past the limit. */
export function csvRows(file: string): Row[] {
  const text = withoutBlankEnd(file)
    .replace(/^\ufeff+/, '')
    .replace(/\r\r\n|\r\n?/g, '\n');
  const delimiter = SEP_LINE.exec(text)?.[1] ?? findDelimiter(text.trimStart());
  return splitRows(text.replace(SEP_LINE, ''), delimiter, FILE_LIMITS.rows + 1);
}
