import { array, object } from 'yup';
import { aRegion } from '../../../test/support/records';
import { createFormatter } from '../wording/formatter';
import { valuesOfDraft } from './draftValues';
import { amount } from './fields';

const EXPONENTS = { EUR: 2, JPY: 0, KWD: 3 };
const GERMAN = { locale: 'de-DE', decimalMark: ',', groupingMark: '.' };

test.each([
  ['$1,250.50', 2, 'EUR', '€1,250.50', {}],
  ['1.250,50\u00a0$', 2, 'EUR', '1.250,50\u00a0€', GERMAN],
  ['1,250', 0, 'KWD', 'KWD\u00a01,250.000', {}],
  ['KWD\u00a01.250', 3, 'EUR', '€1.25', {}],
  ['KWD\u00a01.250', 'unknown', 'EUR', '€1.25', {}],
  ['¥1,250', 'unknown', 'KWD', 'KWD\u00a01,250.000', {}],
  // Never rounded.
  ['$12.50', 2, 'JPY', '12.50', {}],
  // What was refused before is still refused.
  ['1.450', 2, 'EUR', '1.450', {}],
  ['1.450', 'unknown', 'EUR', '1.450', {}],
  ['5k', 2, 'EUR', '5k', {}],
  ['5o', 2, 'EUR', '5o', {}],
  ['about 50', 2, 'EUR', 'about 50', {}],
  ['$5.00', undefined, 'EUR', '$5.00', {}],
])(
  '%j, typed with %j decimals, is in %s %j',
  (typed, earlierDecimals, currency, shown, region) => {
    const format = createFormatter(aRegion(region), {
      currency,
      exponent: EXPONENTS[currency],
    });
    const schema = object({
      costs: array(object({ amount: amount({ format }) })),
    });
    const fields = {
      earlierDecimals,
      costs: [{ label: typed, amount: typed }],
    };
    expect(valuesOfDraft({ fields }, schema, format.amounts)).toEqual({
      costs: [{ label: typed, amount: shown }],
    });
  },
);
