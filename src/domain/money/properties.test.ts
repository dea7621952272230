import fc from 'fast-check';
import { moneyIn, regionOf } from '../../../test/support/money';
import { LIMITS } from '../records/limits';
import { CURRENCIES, unitOf } from './currencies';
import { toDecimal } from './decimal';
import { createMoneyFormat } from './format';

const LOCALES = `
  af-ZA am-ET ar-AE ar-EG ar-KW ar-MA ar-SA az-AZ be-BY bg-BG bn-BD ca-ES ccp
  cs-CZ da-DK de-AT de-CH de-DE dz-BT ee-GH el-GR en-AU en-CA en-GB en-IN en-NG
  en-US en-ZA en-ZM es-AR es-CL es-CO es-ES es-MX es-PA es-PE es-PY es-VE et-EE
  fa-IR ff-Adlm fi-FI fil-PH fr-CA fr-CH fr-FR he-IL hi-IN hr-HR hu-HU hy-AM
  id-ID is-IS it-CH it-IT ja-JP ka-GE kk-KZ km-KH ko-KR lo-LA lt-LT lv-LV mk-MK
  mr-IN ms-MY my-MM nb-NO ne-NP nl-NL nqo pl-PL ps-AF pt-BR pt-PT ro-RO ru-RU
  si-LK sk-SK sl-SI sq-AL sr-RS sv-SE sw-KE ta-IN th-TH tr-TR uk-UA ur-PK uz-UZ
  vi-VN zh-CN zh-TW
`
  .trim()
  .split(/\s+/);

const seed = 20270308;

/** Every length is as likely as any other, since grouping goes by length. */
const amountsTo = max =>
  fc
    .integer({ min: 1, max: String(max).length })
    .chain(length => fc.integer({ min: 0, max: Math.min(max, 10 ** length) }));

const AMOUNTS = CURRENCIES.map((_, index) =>
  fc.sample(amountsTo(LIMITS.amount), {
    seed: seed + index,
    numRuns: 10,
    examples: [0, 1000, LIMITS.amount],
  }),
);

describe.each(LOCALES)('in %s', locale => {
  const region = regionOf(locale);

  test('every currency is read back as it was written', () => {
    const failures = CURRENCIES.flatMap((unit, index) => {
      const { format, parse } = createMoneyFormat(region, unit);
      const misread = AMOUNTS[index].filter(
        amount => parse(format(amount)).amount !== amount,
      );
      return misread.map(format);
    });
    expect(failures).toEqual([]);
  });

  test('sums are written as Intl writes them, with no space that breaks', () => {
    const units = fc.sample(fc.constantFrom(...CURRENCIES), {
      seed: seed + LOCALES.indexOf(locale),
      numRuns: 12,
      examples: ['USD', 'EUR', 'XOF', 'KWD'].map(unitOf),
    });
    units.forEach((unit, index) => {
      const intl = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: unit.currency,
        minimumFractionDigits: unit.exponent,
      });
      // A few locales have marks of their own for money, or for one currency.
      const parts = intl.formatToParts(1234567);
      const mark = type => parts.find(part => part.type === type)?.value;
      const { format } = createMoneyFormat(
        {
          ...region,
          decimalMark: mark('decimal'),
          groupingMark: mark('group'),
        },
        unit,
      );
      const sums = fc.sample(amountsTo(2e15), {
        seed: seed + index,
        numRuns: 10,
      });
      // Node's Intl is exact when it is given decimal text.
      const expected = sums.map(sum =>
        intl
          .format(toDecimal(sum, unit.exponent))
          .replace(/[ \u202f]/g, '\u00a0')
          .replace('\u200b', 'CVE'),
      );
      expect(sums.map(format)).toEqual(expected);
    });
  });
});

test('digits of every decimal numbering system are read', () => {
  const { parse } = moneyIn('en-US', 'JPY');
  const texts = Intl.supportedValuesOf('numberingSystem')
    .map(numberingSystem =>
      (1234567890).toLocaleString('en', {
        numberingSystem,
        useGrouping: false,
      }),
    )
    .filter(text => /^\p{Nd}+$/u.test(text));
  expect(texts.length).toBeGreaterThan(60);
  expect(texts.filter(text => parse(text).amount !== 1234567890)).toEqual([]);
});

test('any text is refused or read with all of its digits, and nothing throws', () => {
  const formats = [
    moneyIn('en-US', 'USD'),
    moneyIn('de-DE', 'KWD'),
    moneyIn('fr-FR', 'JPY'),
    moneyIn('en-IN', 'INR'),
  ];
  const pieces = [..."0012359.,.,' ٫٬-$€e\u200f\ud835", 'Rs', 'USD', '000'];
  const nearMisses = fc.string({ unit: fc.constantFrom(...pieces) });
  const significant = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(
      fc.constantFrom(...formats),
      nearMisses,
      fc.string({ unit: 'binary' }),
      ({ parse }, text, noise) => {
        expect(() => parse(noise + text)).not.toThrow();
        const { ok, amount } = parse(text);
        return !ok || significant(String(amount)) === significant(text);
      },
    ),
    { seed, numRuns: 5000 },
  );
});
