import { CURRENCIES, unitOf } from '../money/currencies';
import { parseAmount, type AmountRules } from '../money/parse';
import { namesCurrency, signsOf } from '../money/signs';
import { fold } from '@/helper/text';

const BRACKETED = /[([]\s*([^()[\]]{1,8}?)\s*[)\]]/g;
const INTRODUCED = /\b(?:in|en|em|currency|moneda|moeda)\W+([a-z]{3})\b/gi;

/** Codes that are more often words or names. */
const NOT_A_CODE = /^(ALL|[Aa]ll|[Bb]ob|[Rr]on)$/;

export const CURRENCY_WORD =
  /\b(euros?|dollars?|d[oó]lar(es)?|pounds?|libras?|reais|pesos?)\b/i;

const captured = (text: string, pattern: RegExp): string[] =>
  Array.from(text.matchAll(pattern), match => match[1]);

const piecesOf = (text: string): string[] =>
  text.split(/[\s\d_()[\],.:;/-]+/).filter(Boolean);

export function isCurrencyCode(word: string): boolean {
  return (
    word.length === 3 && !NOT_A_CODE.test(word) && !!unitOf(word.toUpperCase())
  );
}

/** The currency of a title such as "Debts ($)" or "Amounts in USD". */
export function currencyInTitle(text: string): string | undefined {
  return (
    captured(text, INTRODUCED).find(isCurrencyCode) ??
    captured(text, BRACKETED).find(
      inside => !NOT_A_CODE.test(inside) && namesCurrency(inside),
    ) ??
    piecesOf(text).find(
      piece => /[^a-z]/.test(fold(piece)) && namesCurrency(piece),
    ) ??
    CURRENCY_WORD.exec(text)?.[0]
  );
}

/** The currency of a heading such as "Balance (€)" or "balance_usd". */
export function currencyInHeading(heading: string): string | undefined {
  return (
    piecesOf(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
      .find(isCurrencyCode)
      ?.toUpperCase() ?? currencyInTitle(heading)
  );
}

/** What stands beside the figure of an amount. */
export function currencyInAmount(cell: string): string {
  return cell
    .replace(/\d(.*\d)?|[()+-]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The code of a sign that only one currency has. Anything else is named as it is written. */
export function codeFor(sign: string): string {
  const owners = CURRENCIES.filter(({ currency }) =>
    signsOf(currency).includes(sign),
  );
  return owners.length === 1 ? owners[0].currency : sign;
}

export function isOurSign(sign: string, rules: AmountRules): boolean {
  return parseAmount(`${sign} 1`, rules).ok;
}

// Three letters are enough to match "dollars" with "Dollar", and "reais" with "Real".
const stemsOf = (name: string): string[] =>
  piecesOf(fold(name)).map(word => word.slice(0, 3));

/** Whether `text` is the chosen currency's code or sign, or is part of one of its `names`. */
export function isOurCurrency(
  text: string,
  rules: AmountRules,
  names: readonly string[],
): boolean {
  return (
    text === rules.currency ||
    isOurSign(text, rules) ||
    (!namesCurrency(text) &&
      names
        .map(stemsOf)
        .some(ours => stemsOf(text).every(stem => ours.includes(stem))))
  );
}
