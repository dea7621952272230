// Letters whose stroke or ligature Unicode does not split off as an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/** Text as search compares it: without case, accents or curly apostrophes. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter]);
}

/** Length as the limits count it: an emoji is one character, not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Keeps text on one line. It also replaces U+202F, a space that Montserrat lacks. */
export function unbroken(text: string): string {
  return text.replace(/\s/g, '\u00a0');
}
