import { TEXT_SIZE, type TextSize } from './metrics';
import type { Theme } from './theme';

const SMALLEST = 8;

/** Anything longer, such as a web address, is no word or amount and may break. */
const LONGEST_WORD = 26;

/** Lines break at spaces and hyphens, and anywhere in Thai, Chinese, Japanese and Korean. */
const BREAKS = /[- \t\r\n\u0e01-\u0e2e\u3000-\ud7af]/;

const WIDEST = 1.17;

/** Widths in Montserrat Bold, in ems and rounded up. */
const WIDTHS: [characters: string, ems: number][] = [
  [" \u00a0.,:'’ijlí", 0.3],
  ['If-', 0.39],
  ['rt', 0.44],
  ['szJ', 0.54],
  ['cçxvyL', 0.6],
  ['aáàãâeéêT', 0.63],
  ['oóõô', 0.66],
  // One width for all digits, so that amounts of one length shrink alike.
  ['0123456789$bdghknñpquúEFSYZ', 0.7],
  ['CPRKVXBAG', 0.77],
  ['wM', 0.96],
  ['m', 1.05],
  ['W', WIDEST],
];
const ANY_OTHER = 0.84;

const EMS = new Map(
  WIDTHS.flatMap(([characters, ems]) => [...characters].map(one => [one, ems])),
);

/** How wide `text` is on one line, in ems. It errs on the wide side. */
export function emsOf(text: string): number {
  return [...text].reduce((sum, one) => sum + (EMS.get(one) ?? ANY_OTHER), 0);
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
  // Short text fits even in the widest letter, and need not be measured.
  if (text.length * WIDEST * Math.ceil(TEXT_SIZE[size] * scale) <= room) {
    return TEXT_SIZE[size] * textScale;
  }
  const widest = text
    .split(BREAKS)
    .filter(word => word.length <= LONGEST_WORD)
    .reduce((most, word) => Math.max(most, emsOf(word)), 0);
  const fits = Math.max(SMALLEST, Math.floor(room / widest));
  // The phone multiplies by its own share of the scale afterwards.
  return (Math.min(TEXT_SIZE[size] * scale, fits) * textScale) / scale;
}
