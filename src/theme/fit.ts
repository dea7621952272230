import { TEXT_SIZE, type TextSize } from './metrics';
import type { Theme } from './theme';

const SMALLEST = 10;

/** Anything longer, such as a web address, is no word or amount and may break. */
const LONGEST_WORD = 26;

/** Lines break at spaces, and anywhere in Thai, Chinese, Japanese and Korean. */
const BREAKS = /[ \t\r\n\u0e01-\u0e2e\u3000-\ud7af]/;

/** A generous guess at a word's width in Montserrat Bold, in ems. */
function emsOf(word: string): number {
  const narrow = word.match(/[.,'’\u00a0fijlrt]/g)?.length ?? 0;
  const wide = word.match(/[A-Zmw]/g)?.length ?? 0;
  return word.length * 0.69 - narrow * 0.33 + wide * 0.2;
}

/**
 * The font size at which the longest word of `text` fits in `room` points.
 * It shrinks only what would otherwise break in the middle, such as a long amount.
 */
export function fittedSize(
  text: string,
  size: TextSize,
  room: number,
  { scale, textScale }: Theme,
): number {
  const widest = text
    .split(BREAKS)
    .filter(word => word.length <= LONGEST_WORD)
    .reduce((most, word) => Math.max(most, emsOf(word)), 0);
  const fits = Math.max(SMALLEST, Math.floor(room / widest));
  // The phone multiplies by its own share of the scale afterwards.
  return (Math.min(TEXT_SIZE[size] * scale, fits) * textScale) / scale;
}
