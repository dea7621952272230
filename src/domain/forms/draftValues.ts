import { ArraySchema, ObjectSchema, Schema } from 'yup';
import { plainCharacters } from '../money/characters';
import { rescale, toDecimal } from '../money/decimal';
import type { MoneyFormat } from '../money/format';
import { parseAmount } from '../money/parse';
import { namesCurrency } from '../money/signs';
import type { Draft } from '../records';
import type { EarlierDecimals } from './drafts';

/** The same figure in the chosen currency. Text that never was an amount stays as it is. */
function atFaceValue(
  text: string,
  earlier: EarlierDecimals,
  { parse, format, rules }: MoneyFormat,
): string {
  const now = parse(text);
  if (earlier === 'unknown' && (now.ok || now.problem !== 'otherCurrency')) {
    return text;
  }
  const beside = plainCharacters(text).replace(/[\d.,' \u066b\u066c]/g, '');
  // Some signs are one capital, such as the rand's.
  const signs = /^[A-Z]$/.test(beside) || namesCurrency(beside) ? [beside] : [];
  // Reading with two decimals also serves a currency that has none.
  for (const exponent of earlier === 'unknown' ? [2, 3] : [earlier]) {
    const read = parseAmount(text, { ...rules, exponent, signs });
    if (read.ok && read.amount !== null) {
      const kept = rescale(read.amount, exponent, rules.exponent);
      // A figure that would have to be rounded is left bare, and its field says why.
      return kept.ok
        ? format(kept.amount)
        : toDecimal(read.amount, exponent).replace('.', rules.decimalMark);
    }
  }
  return text;
}

/** A draft's fields as its form should show them today. The schema says which are amounts. */
export function valuesOfDraft(
  { fields: { earlierDecimals, ...fields } }: Draft,
  schema: Schema,
  amounts: MoneyFormat,
): Draft['fields'] {
  function relabel(value: unknown, rule: unknown): unknown {
    if (rule instanceof ArraySchema && Array.isArray(value)) {
      return value.map(item => relabel(item, rule.innerType));
    }
    if (rule instanceof ObjectSchema && value) {
      return Object.fromEntries(
        Object.entries(value).map(([name, one]) => [
          name,
          relabel(one, rule.fields[name]),
        ]),
      );
    }
    const isAmount = rule instanceof Schema && rule.meta()?.isAmount;
    return isAmount && typeof value === 'string'
      ? atFaceValue(value, earlierDecimals as EarlierDecimals, amounts)
      : value;
  }
  return earlierDecimals === undefined
    ? fields
    : (relabel(fields, schema) as Draft['fields']);
}
