// Loaded only once a file has been chosen.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';
import type { TFunction } from 'i18next';
import {
  inSlices,
  partOfProgress,
  type Progress,
  type Work,
} from '@/helper/progress';
import type { AmountRules } from '../money/parse';
import { excerpt, type Row } from './cells';
import { csvRows } from './csv';
import { limitPassedBy, type FileProblem } from './limits';
import { ownSheet } from './ownExport';
import { otherSheet, type Sheet } from './sheet';
import { ABOUT_DEBTS } from './vocabulary';

// The libraries expect this global, and Hermes lacks it.
Object.assign(globalThis, { TextDecoder });

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const LINE_FEED = 0x0a;

export interface ImportFile {
  /** A workbook's sheets that hold anything, or a CSV as one sheet. */
  sheets: Sheet[];
  /** The one that looks most like a list of debts. */
  likeliest: number;
}

/** How PDF, RTF, markup, JSON and binary files such as .xls or a photo begin. */
const OTHER_FORMAT =
  /^\s*(%PDF|\{\\rtf|<[?!]|<html|<table|[[{]\s*["{[])|^[^]{0,15}\0/i;

function* csvTables(bytes: Uint8Array): Work<[string, Row[]][] | FileProblem> {
  const text = ensureString(bytes);
  yield 0.3;
  if (OTHER_FORMAT.test(text)) {
    return 'otherFormat';
  }
  const rows = csvRows(text);
  yield 1;
  return [['', rows]];
}

/** `languages` are those in which our own export may be written. Rejects if a workbook is damaged. */
export async function readFile(
  bytes: Uint8Array,
  rules: AmountRules,
  languages: readonly TFunction[],
  progress: Progress = {},
): Promise<ImportFile | FileProblem> {
  const splitting = partOfProgress(progress, 0, 0.8);
  const tables = ZIP.every((byte, at) => bytes[at] === byte)
    ? await (await import('./workbook')).workbookTables(bytes, splitting)
    : await inSlices(csvTables(bytes), splitting);
  if (typeof tables === 'string') {
    return tables;
  }
  const sheets = tables.flatMap(([name, all]): Sheet | [] => {
    const problem = limitPassedBy(all);
    const rows = problem ? [] : all;
    const sheet = ownSheet(rows, languages) ?? otherSheet(rows, rules);
    const isEmpty =
      !problem && sheet.rows.every(({ role }) => role === 'title');
    return isEmpty ? [] : { ...sheet, name: excerpt(name), problem };
  });
  const scores = sheets.map(({ name = '', source, readings, problem }) => {
    const fields = source === 'noHeadings' ? [] : Object.keys(readings[0]);
    return problem ? -1 : fields.length + (ABOUT_DEBTS.test(name) ? 3 : 0);
  });
  const likeliest = scores.indexOf(Math.max(...scores));
  return sheets[0]
    ? (sheets[likeliest].problem ?? { sheets, likeliest })
    : 'empty';
}

/** Whether these are the first bytes of our own export. */
export function startsOwnExport(
  start: Uint8Array,
  languages: readonly TFunction[],
): boolean {
  const wholeLines = start.subarray(0, start.lastIndexOf(LINE_FEED) + 1);
  return !!ownSheet(csvRows(ensureString(wholeLines)), languages);
}
