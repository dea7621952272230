import Papa from 'papaparse';

export interface Row {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
  /** A cell opens a quote that is not closed where the cell ends. */
  brokenQuote: boolean;
  /** A cell starts with a space, as it would after the comma of "Smith, Jones". */
  spaced: boolean;
}

/** The second half of a surrogate pair, with which no real cell can start. */
const BROKEN_QUOTE = String.fromCharCode(0xdfff);

const isBroken = (cell: string): boolean => cell.startsWith(BROKEN_QUOTE);

/**
 * Papa Parse takes a quote after a space for text, and lets an unclosed quote swallow the
 * rows below it. This drops the space and disarms the quote, so that only its row is lost.
 */
function mendQuotes(text: string, delimiter: string): string {
  const edge = `[\\n\\${delimiter}]`;
  const opening = new RegExp(
    `(^|${edge}) *"(?:([^"]*(?:""[^"]*)*") *(?=${edge}|$))?`,
    'g',
  );
  return text.replace(opening, (_all, before: string, rest?: string) =>
    rest ? `${before}"${rest}` : before + BROKEN_QUOTE,
  );
}

/** The first `most` rows that hold anything. Every line of `text` ends in LF. */
export function splitRows(
  text: string,
  delimiter: string,
  most: number,
): Row[] {
  const rows: Row[] = [];
  let line = 1;
  Papa.parse<string[]>(mendQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({ data }, parser) {
      const whole = data.join('');
      if (whole.trim()) {
        rows.push({
          line,
          cells: data.map(cell =>
            (isBroken(cell) ? `"${cell.slice(1)}` : cell).trim(),
          ),
          brokenQuote: data.some(isBroken),
          spaced: data.some(cell => /^ \S/.test(cell)),
        });
      }
      line += whole.split('\n').length;
      if (rows.length >= most) {
        parser.abort();
      }
    },
  });
  return rows;
}

/** Blank where the row is short or the field has no column. */
export function cellAt({ cells }: Row, column: number | undefined): string {
  return column === undefined ? '' : (cells[column] ?? '');
}

export function filledCells({ cells }: Row): string[] {
  return cells.filter(Boolean);
}
