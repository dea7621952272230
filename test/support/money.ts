import { unitOf } from '@/domain/money/currencies';
import { createMoneyFormat } from '@/domain/money/format';
import { aRegion } from './records';

/** A phone set to `locale`, with that locale's usual marks. */
export function regionOf(locale, fields = {}) {
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.5);
  const mark = type => parts.find(part => part.type === type).value;
  return aRegion({
    locale,
    decimalMark: mark('decimal'),
    groupingMark: mark('group'),
    ...fields,
  });
}

export const moneyIn = (locale, currency, fields = {}) =>
  createMoneyFormat(regionOf(locale, fields), unitOf(currency));
