import { readFileSync } from 'node:fs';
import { moneyIn } from '../../../test/support/money';
import { parseAmount } from './parse';

const outcome = parsed => (parsed.ok ? parsed.amount : parsed.problem);
const read = (locale, currency, text) =>
  outcome(moneyIn(locale, currency).parse(text));

const cases = readFileSync('test/cases/amounts.tsv', 'utf8')
  .split(/\r?\n/)
  .slice(1)
  .filter(Boolean)
  .map(line => line.split('\t').slice(0, 4));

test.each(cases)('%s %s: %j gives %s', (locale, currency, typed, expected) => {
  expect(moneyIn(locale, currency).parse(typed)).toMatchObject(
    expected === 'refuse'
      ? { ok: false }
      : { ok: true, amount: Number(expected) },
  );
});

describe.each([
  [null, ['', ' \t\n', '\u200e\u00a0\u200f']],
  [0, ['0.00', '$0', '000']],
  [50, ['$.50', ',5', 'US$.50', 'USD .50', '٫٥', '0,50']],
  [500, ['05', '5,', '5.0000', '5$', 'usd5', '5 Usd', 'U.S.$5', '5 $ US']],
  [500, ['$5 USD', 'USD $5', 'USD. 5', '\u202a$5\u202c\r\n', '＄５']],
  [123450, ['1.234,5', '1 234.50', '1\u202f234,50', '1’234.5', '1  234.5']],
  [123450, ['１，２３４．５', '۱٬۲۳۴٫۵', '१,२३४.५', '๑๒๓๔.๕', '𝟙𝟚𝟛𝟜.𝟝']],
  [123450, ['١٢٣٤،٥', '1,234.500', 'USD.1,234.50']],
  [123456700, ['1.234.567', '12,34,567', "1'234,567", '1,234,567.']],
  ['notANumber', ['$', 'USD', 'five', '5k', '5²', '½', '①', '0x10', '1_000']],
  ['notANumber', ['+5', '5+5', '5-6', '5%', '$$5', '$5$', '..5', '. 5', '5 .']],
  ['notANumber', ['500,-', '500.–', '500/-', 'Infinity', '1/2/2027']],
  ['negative', ['-5', '−5', '－5', '5-', '-$5', '$-5', '($5.00)', '-.5']],
  ['ambiguous', ['1.234', '0.500', '.500', '1,0000', 'USD.50']],
  ['grouping', ['12,34,5', '0,500', '1234,567', '1,,234', '12 34', '1, 234']],
  ['grouping', ['1.2.3', '1.234,567.89', '123,45,678', '1,234,56,789', '5 .5']],
  ['tooManyDecimals', ['12.3456', '1,234.567', '1٫234', '0.0001']],
  ['tooLarge', ['10,000,000,000', '9007199254740993', '9'.repeat(150)]],
  ['otherCurrency', ['€20', '20 eur', 'R$ 20', 'CA$20', '$20 CAD', '20 zł']],
  ['otherCurrency', ['Rs.20', '20 kr.', '20円', '50¢', '₿1']],
])('dollars in the United States: %j', (expected, texts) => {
  test.each(texts)('from %j', text => {
    expect(read('en-US', 'USD', text)).toBe(expected);
  });
});

test.each([
  ['pt-BR', 'BRL', 'r$ 1.234,56', 123456],
  ['pt-BR', 'BRL', 'US$ 20', 'otherCurrency'],
  ['en-US', 'CAD', '$20', 2000],
  ['en-CA', 'CAD', 'CA$20', 2000],
  ['en-CA', 'CAD', 'US$20', 'otherCurrency'],
  ['da-DK', 'DKK', 'kr. 1.234', 123400],
  ['da-DK', 'DKK', '50 kr', 5000],
  ['en-IN', 'INR', 'Rs.50', 5000],
  ['en-IN', 'INR', 'Rs. .50', 50],
  ['en-IN', 'INR', '₨ 1,00,000', 10000000],
  ['es-PE', 'PEN', 'S/.50', 5000],
  ['es-PE', 'PEN', 'S/ 50', 5000],
  ['en-MY', 'MYR', 'RM.50', 'ambiguous'],
  ['en-GB', 'PLN', '20 ZŁ', 2000],
  ['pl-PL', 'PLN', '20zl.', 2000],
  ['id-ID', 'IDR', 'Rp.50.000', 5000000],
  ['ru-RU', 'RUB', '1 500 руб.', 150000],
  ['ja-JP', 'JPY', '８，４００円', 8400],
  ['en-US', 'EGP', '\u200f٣٤٥ ج.م.\u200f', 34500],
  ['en-ZM', 'ZMW', 'K5', 500],
  ['en-ZM', 'ZMW', '5k', 'notANumber'],
])('signs in %s, %s: %j gives %j', (locale, currency, text, expected) => {
  expect(read(locale, currency, text)).toBe(expected);
});

test.each([
  ['fr-FR', 'EUR', '1.234', 'ambiguous'],
  ['fr-FR', 'EUR', '1,234', 'ambiguous'],
  ['fr-FR', 'EUR', '12.3400', 1234],
  ['de-DE', 'KWD', '31,275', 31275],
  ['de-DE', 'KWD', '31.275', 'ambiguous'],
  ['en-US', 'KWD', '1,234,567', 1234567000],
  ['en-US', 'KWD', '1.234,567', 1234567],
  ['es-CL', 'CLF', '1.2345', 12345],
  ['ja-JP', 'JPY', '84.00', 84],
  ['ja-JP', 'JPY', '999999999999', 999999999999],
  ['en-US', 'KWD', '1000000000', 'tooLarge'],
])('marks in %s, %s: %j gives %j', (locale, currency, text, expected) => {
  expect(read(locale, currency, text)).toBe(expected);
});

test('a file can be read by its own marks', () => {
  const { rules } = moneyIn('en-US', 'EUR');
  const german = { ...rules, decimalMark: ',', groupingMark: '.' };
  expect(outcome(parseAmount('1.240 €', rules))).toBe('ambiguous');
  expect(outcome(parseAmount('1.240 €', german))).toBe(124000);
});

test('512.30 less 212.30 is exactly 300', () => {
  const dollars = text => read('en-US', 'USD', text);
  expect(dollars('512.30') - dollars('212.30')).toBe(dollars('300'));
});

// A pattern that backtracked over these would outlast the test's time limit.
test.each([
  ['9', 'tooLarge'],
  ['1,', 'tooLarge'],
  ['0', 'notANumber'],
  ['words ', 'notANumber'],
  ['\u200e', 'notANumber'],
  [' ', 500],
])('five million of %j before a 5 give %j', (piece, expected) => {
  expect(read('en-US', 'USD', `${piece.repeat(5e6)}5`)).toBe(expected);
});
