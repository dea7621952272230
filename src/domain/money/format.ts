import { once } from '@/helper/once';
import type { Minor, MoneyUnit } from '../records';
import type { Region } from '../wording/region';
import { unbroken } from '@/helper/text';
import { plainCharacters } from './characters';
import { toFigures } from './decimal';
import { parseAmount, type AmountRules, type ParsedAmount } from './parse';
import { learnPattern, type MoneyPattern } from './pattern';
import { signsOf } from './signs';

export interface MoneyFormat {
  readonly unit: MoneyUnit;
  /** What `parse` goes by. An import swaps in the marks of its own file. */
  readonly rules: AmountRules;
  /** With the currency's sign. Exact for any sum below 2^53 minor units. */
  format(amount: Minor): string;
  parse(text: string): ParsedAmount;
}

function group(whole: string, mark: string, pattern: MoneyPattern): string {
  if (whole.length < pattern.groupedFrom) {
    return whole;
  }
  let grouped = whole;
  for (let at = whole.length - 3; at > 0; at -= pattern.groupSize) {
    grouped = grouped.slice(0, at) + mark + grouped.slice(at);
  }
  return grouped;
}

export function createMoneyFormat(
  region: Region,
  unit: MoneyUnit,
): MoneyFormat {
  const { currency, exponent } = unit;
  const { decimalMark } = region;
  const groupingMark = unbroken(region.groupingMark);
  const pattern = once(() => learnPattern(region.locale, currency));
  const rules = once((): AmountRules => {
    const shown = plainCharacters(pattern().prefix + pattern().suffix).trim();
    const signs = [...new Set([shown, ...signsOf(currency)])].filter(
      sign => sign !== currency,
    );
    return { currency, exponent, decimalMark, groupingMark, signs };
  });

  function format(amount: Minor): string {
    const { prefix, suffix, digits } = pattern();
    const { whole, fraction } = toFigures(amount, exponent);
    const figure =
      group(whole, groupingMark, pattern()) +
      (fraction && decimalMark + fraction);
    const local =
      digits[0] === '0'
        ? figure
        : figure.replace(/\d/g, digit => digits[Number(digit)]);
    return prefix + local + suffix;
  }

  return {
    unit,
    get rules() {
      return rules();
    },
    format,
    parse: text => parseAmount(text, rules()),
  };
}
