import fc from 'fast-check';
import { createI18n, loadEveryLanguage } from '@/i18n';
import { previewText } from '../../../test/support/import';
import { aDebt, TODAY } from '../../../test/support/records';
import { summaryOf, wording } from '../../../test/support/summary';
import { plusDays } from '../time/days';
import { BLANK_DEBT, statusOf } from '../records/debtState';
import { LIMITS } from '../records/limits';
import { unitOf } from '../money/currencies';
import { REPEATS, REVIEW_FIELDS } from '../records';
import { toCsv } from '../export/csv';
import { debtOf, tickedEntries } from './entries';

const AWKWARD = [
  'Total',
  '-',
  '?',
  'n/a',
  '=2+3',
  "'=2",
  "''@x",
  'Creditor',
  '---',
  'a;b;c',
  'a\n, "b"',
  'e\u0301\u00a0\ufffd',
  'Žółć Кредит 信用 😀',
];
const text = fc
  .oneof(
    fc.constantFrom(...AWKWARD),
    fc.string(),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  )
  .map(value => value.trim());
const amount = fc.oneof(
  fc.nat(999_999),
  fc.integer({ min: 0, max: LIMITS.amount }),
);
const day = (min, max) =>
  fc.option(
    fc.integer({ min, max }).map(days => plusDays(TODAY, days)),
    { freq: 2 },
  );

const debt = fc
  .record({
    creditor: text.filter(Boolean),
    receivedDate: day(-40_000, -100),
    dueDate: day(-100, 20_000),
    originalAmount: fc.option(amount),
    confirmedBalance: fc.option(amount),
    disputedAmount: amount,
    desiredMinPayment: fc.option(amount),
    notes: text,
    reviewFlags: fc.subarray([...REVIEW_FIELDS]),
    repeat: fc.constantFrom(...REPEATS),
    collector: text,
    reference: text,
    priority: fc.boolean(),
    respondBy: day(-100, 100),
    settled: fc.boolean(),
    pausedUntil: day(-5, 90),
  })
  .filter(one => one.disputedAmount <= (one.originalAmount ?? Infinity))
  .map(one =>
    aDebt({ ...one, settledOn: one.settled ? one.receivedDate : null }),
  );

const facts = one => ({
  ...Object.fromEntries(Object.keys(BLANK_DEBT).map(name => [name, one[name]])),
  settledOn: one.settledOn,
  status: statusOf(one, TODAY),
});

/** A language that shares no word with the headings that the import knows. */
const backwards = key => [...wording.t(key)].reverse().join('');

test('an export in any language imports back to the same debts', async () => {
  const languages = [...(await loadEveryLanguage(createI18n())), backwards];
  fc.assert(
    fc.property(
      fc.array(debt, { minLength: 1, maxLength: 5 }),
      fc.constantFrom('EUR', 'JPY', 'KWD', 'CLF', 'ALL'),
      fc.constantFrom('en-US', 'de-DE', 'ar-EG'),
      fc.constantFrom(...languages),
      (debts, currency, locale, t) => {
        const summary = summaryOf(
          { debts },
          { settings: unitOf(currency), notes: true },
        );
        const csv = toCsv(summary, { ...wording, t });
        const { entries } = previewText(csv, { currency, locale, languages });
        const imported = tickedEntries(entries, {}).map(entry =>
          debtOf(entry, false),
        );
        expect(imported.map(facts)).toEqual(
          summary.debts.map(entry => facts(entry.debt)),
        );
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});

describe('an export of two debts', () => {
  const debts = [
    aDebt({ dueDate: '2027-03-25' }),
    aDebt({ creditor: 'Pine', settled: true, confirmedBalance: null }),
  ];
  const csv = toCsv(summaryOf({ debts }), wording);

  test('is refused in another currency', () => {
    expect(previewText(csv, { currency: 'CAD' }).refusal).toMatch(
      /in USD, and yours are in CAD/,
    );
  });

  test('survives being saved again by a spreadsheet', () => {
    const saved = csv
      .replaceAll(',', ';')
      .replaceAll('500.00', '500,0')
      .replace('2027-03-25', '25.03.27');
    const read = previewText(`${saved};Total;;;1000`, { currency: 'USD' });
    expect(read.debts.map(facts)).toEqual(debts.map(facts));
    expect(read.skipped).toEqual([4]);
  });

  test('lists a row whose status was changed to an unknown word', () => {
    const { unreadable } = previewText(csv.replace(',Settled,', ',Done,'), {
      currency: 'USD',
    });
    expect(unreadable).toEqual({
      3: expect.stringContaining('“Done” under “Status”'),
    });
  });
});
