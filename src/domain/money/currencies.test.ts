import en from '@/i18n/currencies/en.json';
import es from '@/i18n/currencies/es.json';
import pt from '@/i18n/currencies/pt.json';
import { moneyIn } from '../../../test/support/money';
import { faultIn, moneyUnitShape } from '../records';
import { CURRENCIES, unitOf } from './currencies';
import { LOCAL_SIGNS } from './localSigns';

const codes = CURRENCIES.map(({ currency }) => currency);

test('the table has the 165 current codes in order, each fit to be stored', () => {
  expect(codes).toHaveLength(165);
  expect(codes).toEqual([...new Set(codes)].sort());
  expect(CURRENCIES.filter(unit => faultIn(moneyUnitShape, unit))).toEqual([]);
});

test.each([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [1, ''],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
])(
  'the currencies with %d decimals are those of ISO 4217',
  (exponent, list) => {
    expect(
      codes.filter(code => unitOf(code).exponent === exponent).join(' '),
    ).toBe(list);
  },
);

test.each([
  ['1.00', 'AFN ALL COP HUF IDR IRR KPW LAK LBP MGA MMK MRU PKR SOS SYP YER'],
  ['0.100', 'IQD'],
])(
  '100 minor units are %s, whatever Intl or Dinero say, in %s',
  (text, list) => {
    for (const code of list.split(' ')) {
      expect(moneyIn('en-US', code).format(100)).toBe(`${code}\u00a0${text}`);
    }
  },
);

test.each(['BGN', 'HRK', 'XAU', 'usd', '', 'constructor'])(
  '%j is no current currency',
  code => {
    expect(unitOf(code)).toBeUndefined();
  },
);

test.each(Object.entries({ en, es, pt }))(
  'every currency has a capitalised name of its own in %s',
  (_, names) => {
    const isNamed = code => /^\p{Lu}.*\p{Ll}/u.test(names[code] ?? '');
    expect(codes.filter(code => !isNamed(code))).toEqual([]);
    expect(new Set(codes.map(code => names[code])).size).toBe(codes.length);
  },
);

test('every local sign is read on either side of the figure', () => {
  const unread = Object.keys(LOCAL_SIGNS).flatMap(code => {
    const { rules, parse } = moneyIn('en-US', code);
    return rules.signs
      .flatMap(sign => [`${sign}12`, `${sign} 12`, `12 ${sign}`])
      .filter(text => parse(text).amount !== 12 * 10 ** rules.exponent);
  });
  expect(unread).toEqual([]);
});
