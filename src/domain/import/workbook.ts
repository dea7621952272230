import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import {
  eachInTurn,
  inSlices,
  mapping,
  partOfProgress,
  type Progress,
  type Work,
} from '@/helper/progress';
import { FILE_LIMITS, MEGABYTE, type FileProblem } from './limits';
import { rowOf, type Row } from './cells';

const MOST_BYTES = FILE_LIMITS.unpackedSize * MEGABYTE;

/** Cells and rows that have only a style can reach the sheet's far corner. */
const withoutBlanks = (xml: string): string =>
  xml
    .replace(/<c [^<>]*(\/>|><\/c>)/g, '')
    .replace(/<row [^<>]*(\/>|>\s*<\/row>)/g, '');

const NO_RESULT =
  /<c (r="\w+")( s="\d+")?><f>([^<]*)<\/f>(<v ?\/>|<v><\/v>)?<\/c>/g;

/** The library reads #REF! and a formula with no saved result as blank, so they become text. */
const withErrorsAsText = (xml: string): string =>
  xml
    .replace(/(<c [^<>]*? t=)"e"/g, '$1"str"')
    .replace(NO_RESULT, '<c $1 t="str"><v>=$3</v></c>');

/** The library fills in every cell up to the last row and column, however few are in the file. */
function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 1];
  for (const [, letters, row] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)/g)) {
    const digits = Array.from(letters, letter => parseInt(letter, 36) - 9);
    const column = digits.reduce((sum, digit) => sum * 26 + digit, 0);
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  return rows * columns;
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) {
    // The library gives a day as its midnight in UTC.
    return String(cell.toJSON()).slice(0, 10);
  }
  // Six places drop the noise of binary fractions. A fourth keeps 1.234 from looking like thousands.
  return typeof cell === 'number'
    ? String(Number(cell.toFixed(6))).replace(/^-?\d{1,3}\.\d{3}$/, '$&0')
    : String(cell ?? '');
}

/** The workbook as the library can safely read it. */
function* repacked(
  bytes: Uint8Array,
): Work<Uint8Array<ArrayBuffer> | FileProblem> {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      /\.xml(\.rels)?$/.test(name) && (size += originalSize) <= MOST_BYTES,
  });
  if (size > MOST_BYTES || !parts['xl/workbook.xml']) {
    return size > MOST_BYTES ? 'unpackedSize' : 'otherFormat';
  }
  let spanned = 0;
  for (const name of Object.keys(parts).filter(one => /sheet/i.test(one))) {
    yield 0.3;
    const xml = withErrorsAsText(withoutBlanks(strFromU8(parts[name])));
    yield 0.5;
    spanned += cellsSpanned(xml);
    parts[name] = strToU8(xml);
  }
  if (spanned > FILE_LIMITS.workbookCells) {
    return 'workbookCells';
  }
  yield 0.8;
  // To inflate a large part the library would start a Worker, which phones lack.
  const stored = zipSync(parts, { level: 0 });
  yield 1;
  return stored;
}

function* tablesOf(
  sheets: Awaited<ReturnType<typeof readWorkbook>>,
): Work<[string, Row[]][] | FileProblem> {
  let characters = 0;
  const tables = yield* eachInTurn(sheets, function* ({ sheet, data }): Work<
    [string, Row[]]
  > {
    const rows = yield* mapping(data, (values, at) => {
      const cells = values.map(textOf);
      characters += cells.reduce((sum, cell) => sum + cell.length, 0);
      return rowOf(cells, at + 1) ?? [];
    });
    return [sheet, rows.flat()];
  });
  // A workbook stores a text once, however many cells hold it.
  return characters > MOST_BYTES ? 'unpackedSize' : tables;
}

/** The sheets of an .xlsx file, with each cell as text. Rejects if the file is damaged. */
export async function workbookTables(
  bytes: Uint8Array,
  progress: Progress,
): Promise<[string, Row[]][] | FileProblem> {
  const safe = await inSlices(
    repacked(bytes),
    partOfProgress(progress, 0, 0.4),
  );
  return typeof safe === 'string'
    ? safe
    : inSlices(
        tablesOf(await readWorkbook(safe)),
        partOfProgress(progress, 0.8, 1),
      );
}
