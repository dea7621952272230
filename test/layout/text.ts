// Sets text in the app's own font files.
import { readFileSync } from 'node:fs';
import { parse } from 'opentype.js';
import { FONT } from '@/theme';

const FONTS = Object.fromEntries(
  Object.values(FONT).map(family => [
    family,
    parse(Uint8Array.from(readFileSync(`assets/fonts/${family}.ttf`)).buffer),
  ]),
);

/** Anything longer, such as a web address, is no word or amount and may break. */
const LONGEST_WORD = 26;

/** Yoga's arithmetic is in 32 bits. */
const ROUNDING = 0.01;

function widthOf(text, { fontFamily, fontSize, letterSpacing = 0 }, scale) {
  const font = FONTS[fontFamily];
  const unit = (fontSize * scale) / font.unitsPerEm;
  return [...text].reduce(
    (sum, one) =>
      sum + font.charToGlyph(one).advanceWidth * unit + letterSpacing,
    0,
  );
}

/** Wraps `text` within `room` points. `broken` lists the words that no line can hold. */
export function wrap({ text, style, props }, room, scale) {
  const broken = [];
  let lines = 0;
  let width = 0;
  for (const paragraph of text.split('\n')) {
    let used = 0;
    lines++;
    width = Math.max(width, widthOf(paragraph, style, scale));
    for (const piece of paragraph.split(/(?<=[ /–—-])/)) {
      const word = piece.trimEnd();
      const needed = widthOf(word, style, scale) - ROUNDING;
      if (used > 0 && used + needed > room) {
        lines++;
        used = 0;
      }
      const extraLines = Math.max(0, Math.floor(needed / Math.max(room, 1)));
      if (extraLines > 0 && word.length <= LONGEST_WORD) {
        broken.push(word);
      }
      lines += extraLines;
      used += widthOf(piece, style, scale) - (extraLines && extraLines * room);
    }
  }
  const lineHeight = (style.lineHeight ?? style.fontSize * 1.22) * scale;
  return {
    width: Math.min(width, room),
    height: Math.min(lines, props.numberOfLines || lines) * lineHeight,
    broken,
  };
}
