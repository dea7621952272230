import { plainCharacters } from '../money/characters';
import { namesCurrency } from '../money/signs';
import { cleanText, fold, withoutControls } from '@/helper/text';
import { dayOfMonthIn, looksLikeDate } from './dates';
import { FILE_LIMITS } from './limits';

export interface Row {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  /** Trimmed, and without the blank ones at the end, which `width` counts. */
  cells: string[];
  width: number;
}

/** Null for a row that holds nothing. */
export function rowOf(written: readonly string[], line: number): Row | null {
  let end = written.length;
  while (end > 0 && !written[end - 1].trim()) {
    end -= 1;
  }
  // One cell past the limit is enough to refuse the sheet.
  const kept = written.slice(0, Math.min(end, FILE_LIMITS.columns + 1));
  const cells = kept.map(cell => cell.trim());
  return end > 0 ? { line, cells, width: written.length } : null;
}

/** Blank where the row is short or the field has no column. */
export const cellAt = (row: Row, at = -1): string => row.cells[at] ?? '';

export const filledCount = (row: Row): number =>
  row.cells.filter(Boolean).length;

/** Longer than any date, amount, heading or placeholder. */
export const LONGEST_VALUE = 60;

/** Dashes, with or without the currency sign that accounting formats add, and words for "nothing". */
const PLACEHOLDER =
  /^((r?\$|[€£])?\s*[-?]+\s*[$€£]?|n[/.]?[ad]\.?|nan|s\/[dfn]|none|nil|null|unknown|not (known|sure)|tb[acd]|ningun[oa]|desconocid[oa]|no aplica|no se|sin (fecha|datos?)|nenhuma?|desconhecid[oa]|nao sei|sem (data|dados?))$/;

/** A placeholder is read as blank, never as 0. */
export const isPlaceholder = (cell: string): boolean =>
  /^\D{1,30}$/.test(cell) && PLACEHOLDER.test(fold(cell));

/** `small` is a whole number up to 31, and `day` a day of the month in words, such as 15th. */
export type Kind = 'text' | 'figure' | 'small' | 'percent' | 'date' | 'day';

export function kindOf(cell: string): Kind {
  const isWords = cell.length > LONGEST_VALUE || /^[a-z ]*$/i.test(cell);
  const plain = isWords ? '' : fold(plainCharacters(cell));
  const beside = plain.replace(/[\d.,'()+ -]/g, '');
  if (!/\d/.test(plain)) {
    return 'text';
  }
  if (/^\d+$/.test(plain)) {
    return Number(plain) <= 31 ? 'small' : 'figure';
  }
  if (looksLikeDate(plain)) {
    return 'date';
  }
  if (!beside || namesCurrency(beside)) {
    return 'figure';
  }
  return beside === '%' ? 'percent' : dayOfMonthIn(plain) ? 'day' : 'text';
}

/** Joins accents that macOS stores apart, makes no-break spaces plain, and drops control and colour codes. */
export function tidy(cell: string): string {
  if (!/[^ -~]/.test(cell)) {
    return cell;
  }
  // In pieces, since a long run of accents takes time by its square.
  const joined = cell.replace(/[^]{1,100}/gu, piece => piece.normalize('NFC'));
  const spaced = joined.replace(/[\u00a0\u202f]/g, ' ');
  return cleanText(spaced.replace(/[^\t\n -\uffff]\[[\d;]*m/g, '')).trim();
}

/** The first `length` characters, as the limits count them. */
export const startOf = (text: string, length: number): string =>
  text.length > length ? Array.from(text).slice(0, length).join('') : text;

/** Enough of some text to find it in the file. */
export function excerpt(text: string): string {
  const start = startOf(text, LONGEST_VALUE);
  const line = withoutControls(start).replace(/\s+/g, ' ');
  return start === text ? line : `${line}…`;
}
