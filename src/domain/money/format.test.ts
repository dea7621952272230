import { moneyIn, regionOf } from '../../../test/support/money';
import { createMoneyFormat } from './format';

test.each([
  ['en-US', 'USD', 0, '$0.00'],
  ['en-US', 'USD', 5, '$0.05'],
  ['en-US', 'USD', 1999999999999999, '$19,999,999,999,999.99'],
  ['en-US', 'USD', Number.MAX_SAFE_INTEGER, '$90,071,992,547,409.91'],
  ['en-US', 'KWD', 31275, 'KWD 31.275'],
  ['en-IN', 'INR', 123456780, '₹12,34,567.80'],
  ['de-DE', 'EUR', 4735, '47,35 €'],
  ['fr-FR', 'XOF', 1234567, '1 234 567 F CFA'],
  ['es-ES', 'EUR', 123400, '1234,00 €'],
  ['es-ES', 'EUR', 1234500, '12.345,00 €'],
  ['es-CO', 'COP', 38500000000, '$ 385.000.000,00'],
  ['pt-CV', 'CVE', 1250, '12,50 CVE'],
  ['ja-JP', 'JPY', 8400, '￥8,400'],
  ['bn-BD', 'BDT', 12345600, '১,২৩,৪৫৬.০০৳'],
])('%s writes %s %d as %s', (locale, currency, amount, expected) => {
  expect(moneyIn(locale, currency).format(amount)).toBe(
    expected.replaceAll(' ', '\u00a0'),
  );
});

test.each([
  ['de-DE', 'EUR', 4735],
  ['es-CO', 'COP', 38500000000],
  ['en-US', 'USD', 0],
])('an untouched field in %s keeps %s %d', (locale, currency, amount) => {
  const { format, parse } = moneyIn(locale, currency);
  expect(parse(format(amount))).toEqual({ ok: true, amount });
});

test.each([
  [',', '.', '$1.234.567,89'],
  [',', ' ', '$1\u00a0234\u00a0567,89'],
  ['.', '’', '$1’234’567.89'],
  ['.', '', '$1234567.89'],
])('marks set to %j and %j give %s', (decimalMark, groupingMark, expected) => {
  const money = moneyIn('en-US', 'USD', { decimalMark, groupingMark });
  expect(money.format(123456789)).toBe(expected);
  expect(money.parse(expected).amount).toBe(123456789);
});

test('the stored exponent counts, even for a code that is not in the table', () => {
  const unit = { currency: 'ZZZ', exponent: 1 };
  const money = createMoneyFormat(regionOf('en-US'), unit);
  expect(money.format(125)).toBe('ZZZ\u00a012.5');
  expect(money.parse('12.5 zzz').amount).toBe(125);
});

test('one Intl formatter is made, on first use', () => {
  const region = regionOf('en-US');
  const made = jest.spyOn(Intl, 'NumberFormat');
  const money = createMoneyFormat(region, { currency: 'USD', exponent: 2 });
  expect(made).not.toHaveBeenCalled();
  [1, 2, 3].map(money.format).forEach(money.parse);
  expect(made).toHaveBeenCalledTimes(1);
  made.mockRestore();
});
