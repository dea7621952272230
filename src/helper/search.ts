import { fold } from './text';

/** A per cent sign means something, so it stays. */
const PUNCTUATION = /[^\P{P}%]/gu;
const GAP_BESIDE_DIGIT = /(\d) {1,3}| {1,3}(?=\d)/g;
const HYPHENATED = /(\p{L})-(?=\p{L})/gu;

/** Each word costs a pass over the whole history. */
const MOST_WORDS = 10;

/** Text as search looks through it: "O’Brien, RF-1074 X" becomes "obrien rf1074x". */
export function searchable(text: string): string {
  return fold(text).replace(PUNCTUATION, '').replace(GAP_BESIDE_DIGIT, '$1');
}

/** For a reference, where a space means nothing even between letters. */
export const withoutSpaces = (text: string): string =>
  text.replace(/[^\S\n]/g, '');

/** The words that a match must hold, in any order. Of very many, the longest count. */
export function searchWords(query: string): string[] {
  const words = fold(query).replace(HYPHENATED, '$1 ').split(/\s+/);
  return [...new Set(words.map(searchable))]
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_WORDS);
}
