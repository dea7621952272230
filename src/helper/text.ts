/** Direction marks and zero-width characters, which come along with pasted text. */
const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]/g;

// Letters whose stroke or ligature Unicode does not split off as an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/** Drops what cannot be seen, and gives quotes and dashes their keyboard forms. */
export function plainPunctuation(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(/[‘’ʻʼ´`′]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Text for comparing: without case, accents or typographic punctuation. */
export function fold(text: string): string {
  return plainPunctuation(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter]);
}

const LINE_END = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Control codes other than tab and new line, and whatever steers the direction of the text around it. */
const CONTROLS =
  /(?![\t\n])\p{Cc}|[\u061c\u200e\u200f\u202a-\u202e\u2066-\u206f\ufeff\ufff9-\ufffb]/gu;

/** U+2800 is a Braille cell with no dots. */
const VISIBLE = /[^\s\u2800\p{Default_Ignorable_Code_Point}]/u;

/** Joiners stay, because emoji and Persian or Indic words are spelled with them. */
export function withoutControls(text: string): string {
  return text.replace(LINE_END, '\n').replace(CONTROLS, '');
}

/** Text as it is stored: without controls, and empty if nothing in it can be seen. */
export function cleanText(text: string): string {
  const plain = withoutControls(text);
  return VISIBLE.test(plain) ? plain : '';
}

/** Length as the limits count it: an emoji is one character, not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Keeps text on one line. It also replaces U+202F, a space that Montserrat lacks. */
export function unbroken(text: string): string {
  return text.replace(/\s/g, '\u00a0');
}

export function inOneLine(parts: readonly (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
