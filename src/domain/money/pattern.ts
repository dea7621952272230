import { unbroken } from '@/helper/text';
import { splitAtDigits } from './characters';

/** How a locale writes amounts of one currency, its two marks aside. */
export interface MoneyPattern {
  prefix: string;
  suffix: string;
  /** The locale's digits, from 0 to 9. */
  digits: string[];
  /** The size of each group before the last three digits: 2 in India, otherwise 3. */
  groupSize: number;
  /** The fewest digits that are grouped. Spanish writes 1234 but 12.345. */
  groupedFrom: number;
}

/** Reads the pattern off formatted samples, since Hermes on iOS has no `formatToParts`. */
export function learnPattern(locale: string, currency: string): MoneyPattern {
  const intl = new Intl.NumberFormat(locale, { style: 'currency', currency });
  // The escudo's sign is a zero-width space, as its $ replaces the decimal mark.
  const sample = (value: number) =>
    splitAtDigits(intl.format(value).replace('\u200b', currency));
  const isGrouped = (length: number): boolean =>
    sample(10 ** (length - 1)).gaps[length - 3] !== '';

  const { digits, gaps } = sample(1234567890);
  return {
    prefix: unbroken(gaps[0]),
    suffix: unbroken(gaps[digits.length]),
    digits: [digits[9], ...digits.slice(0, 9)],
    // Only Indian grouping puts a mark after the 5: 1,23,45,67,890.
    groupSize: gaps[5] ? 2 : 3,
    groupedFrom: [4, 5].find(isGrouped) ?? 6,
  };
}
