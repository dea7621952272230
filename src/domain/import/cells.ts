import { plainCharacters } from '../money/characters';
import { namesCurrency } from '../money/signs';
import { cleanText, fold, withoutControls } from '@/helper/text';
import { looksLikeDate } from './dates';

/** Dashes, with or without the currency sign that accounting formats add. */
const DASHES = /^(r?\$|[€£])? ?[-?]+ ?[$€£]?$/;
const NO_VALUE =
  /^(n[/.]?[ad]\.?|s\/[dfn]|none|nil|null|unknown|not (known|sure)|tb[acd]|ningun[oa]|desconocid[oa]|no aplica|no se|sin (fecha|datos?)|nenhuma?|desconhecid[oa]|nao sei|sem (data|dados?))$/;

/** Longer than any date, amount or placeholder. */
const LONGEST_VALUE = 60;

/** What people write for "nothing here". It is read as blank, never as 0. */
export function isPlaceholder(cell: string): boolean {
  if (cell.length > LONGEST_VALUE || /^$|\d/.test(cell)) {
    return false;
  }
  const plain = fold(cell).replace(/\s+/g, ' ');
  return DASHES.test(plain) || NO_VALUE.test(plain);
}

/** `small` is a whole number up to 31, and `partDate` a day with no year, such as 15th or 3/12. */
export type Kind =
  'text' | 'figure' | 'small' | 'percent' | 'date' | 'partDate';

export function kindOf(cell: string): Kind {
  const plain = cell.length > LONGEST_VALUE ? '' : fold(plainCharacters(cell));
  if (!/\d/.test(plain)) {
    return 'text';
  }
  if (/^\d+$/.test(plain)) {
    return Number(plain) <= 31 ? 'small' : 'figure';
  }
  if (looksLikeDate(plain)) {
    return 'date';
  }
  if (
    /^(the )?\d\d?(st|nd|rd|th)?( (of|de) .*)?$|\b(day|dia) \d\d?$|^\d\d?\/\d+$/.test(
      plain,
    )
  ) {
    return 'partDate';
  }
  const beside = plain.replace(/[\d.,'()+ -]/g, '');
  if (beside === '%') {
    return 'percent';
  }
  return !beside || namesCurrency(beside) ? 'figure' : 'text';
}

/** Joins accents that macOS stores apart, makes no-break spaces plain, and drops control and colour codes. */
export function tidy(cell: string): string {
  return /[^ -~]/.test(cell)
    ? cleanText(
        cell
          .normalize('NFC')
          .replace(/[\u00a0\u202f]/g, ' ')
          .replace(/[^\t\n -\uffff]\[[\d;]*m/g, ''),
      ).trim()
    : cell;
}

/** Enough of some text to find it in the file. */
export function excerpt(text: string): string {
  const start = Array.from(text.slice(0, 2 * LONGEST_VALUE))
    .slice(0, LONGEST_VALUE)
    .join('');
  return (
    withoutControls(start).replace(/\s+/g, ' ') + (start === text ? '' : '…')
  );
}
