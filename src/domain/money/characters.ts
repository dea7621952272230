import { plainPunctuation } from '@/helper/text';

// Babel spells a Unicode property out in full (1 kB here), so it is written once.
const DIGIT = /\p{Nd}/u;
const DIGITS = new RegExp(DIGIT, `${DIGIT.flags}g`);

/** Unicode keeps each script's digits in a run from 0 to 9. Some runs adjoin. */
function plainDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let start = code;
  while (DIGIT.test(String.fromCodePoint(start - 1))) {
    start -= 1;
  }
  return String((code - start) % 10);
}

/** The digits of any script in `text`, and what stands before, between and after them. */
export function splitAtDigits(text: string): {
  digits: string[];
  gaps: string[];
} {
  return { digits: text.match(DIGITS) ?? [], gaps: text.split(DIGIT) };
}

/** Gives each digit, space, dash, apostrophe and comma its ASCII form. */
export function plainCharacters(text: string): string {
  return (
    plainPunctuation(text)
      // Full-width forms only: NFKC on everything would turn 5² into 52.
      .replace(/[\uff01-\uff5e]/g, wide => wide.normalize('NFKC'))
      .replace(/[^ -~]+/g, foreign => foreign.replace(DIGITS, plainDigit))
      .replace(/\s+/g, ' ')
      .replace(/[\u060c\u2e41]/g, ',')
  );
}
