import { unitOf } from '../money/currencies';
import { parseAmount, type AmountRules } from '../money/parse';
import { namesCurrency } from '../money/signs';
import { fold } from '@/helper/text';

/** Codes that are more often words or names. */
const NOT_A_CODE = /^(ALL|TOP|[Aa]ll|[Bb]ob|[Rr]on|[Tt](op|ry)|[Mm]ad|[Pp]en)$/;

export const CURRENCY_WORD =
  /\b(euros?|dollars?|d[oó]lar(es)?|pounds?|libras?|reais|pesos?)\b/i;

const piecesOf = (text: string): string[] =>
  text.split(/[\s\d_()[\],.:;/+-]+|(?<=[a-z])(?=[A-Z])/, 20).filter(Boolean);

export const isCurrencyCode = (word: string): boolean =>
  word.length === 3 && !NOT_A_CODE.test(word) && !!unitOf(word.toUpperCase());

/** The currency that an amount, a title or a heading such as "balance_usd" names. */
export function currencyIn(text: string): string | undefined {
  const pieces = piecesOf(text);
  return (
    pieces.find(isCurrencyCode)?.toUpperCase() ??
    pieces.find(one => /^\w{0,3}\W\w{0,3}$/.test(one) && namesCurrency(one)) ??
    CURRENCY_WORD.exec(text)?.[0]
  );
}

// Three letters are enough to match "dollars" with "Dollar", and "reais" with "Real".
const stemsOf = (name: string): string[] =>
  piecesOf(fold(name)).map(word => word.slice(0, 3));

/** Whether `text` is the chosen currency's code or sign, or is part of its `names`. */
export const isOurs = (text: string, rules: AmountRules, names = ''): boolean =>
  parseAmount(`${text} 1`, rules).ok ||
  (!namesCurrency(text) &&
    stemsOf(text).every(stem => stemsOf(names).includes(stem)));
