import fc from 'fast-check';
import { cleanText } from '@/helper/text';
import { createI18n, loadEveryLanguage } from '@/i18n';
import { atOnce } from '@/helper/progress';
import { preview, sample } from '../../../test/support/import';
import { aDebt, TODAY } from '../../../test/support/records';
import { summaryOf, wording } from '../../../test/support/summary';
import { plusDays } from '../time/days';
import { BLANK_DEBT, statusOf } from '../records/debtState';
import { LIMITS } from '../records/limits';
import { unitOf } from '../money/currencies';
import { REPEATS, REVIEW_FIELDS } from '../records';
import { toCsv } from '../export/csv';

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
  'Acme;=1+1;',
  "Plan:\n'- one\n- two",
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
  .map(value => cleanText(value).trim());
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
    phone: fc.constantFrom('', '+44 20 7946 0000'),
    priority: fc.boolean(),
    respondBy: day(-100, 100),
    settled: fc.boolean(),
    pausedUntil: day(-5, 90),
  })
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
  await fc.assert(
    fc.asyncProperty(
      fc.array(debt, { minLength: 1, maxLength: 5 }),
      fc.constantFrom('EUR', 'JPY', 'KWD', 'CLF', 'ALL'),
      fc.constantFrom('en-US', 'de-DE', 'ar-EG'),
      fc.constantFrom(...languages),
      async (debts, currency, locale, t) => {
        const summary = summaryOf(
          { debts },
          { settings: unitOf(currency), notes: true },
        );
        const csv = atOnce(toCsv(summary, { ...wording, t }));
        const { debts: imported } = await preview(csv, {
          currency,
          locale,
          languages,
        });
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
  const csv = atOnce(toCsv(summaryOf({ debts }), wording));

  test('is refused in another currency', async () => {
    expect((await preview(csv, { currency: 'CAD' })).refusal).toMatch(
      /in USD, and yours are in CAD/,
    );
  });

  test('survives being saved again by a spreadsheet', async () => {
    const saved = csv
      .replaceAll(',', ';')
      .replaceAll('500.00', '500,0')
      .replace('2027-03-25', '25.03.27');
    const read = await preview(`${saved};Total;;;1000`, { currency: 'USD' });
    expect(read.debts.map(facts)).toEqual(debts.map(facts));
    expect(read.doubts).toEqual({ 4: 'total' });
  });

  test('keeps a status that was changed to an unknown word in the notes', async () => {
    const edited = csv.replace(',Settled,', ',Done,');
    expect((await preview(edited, { currency: 'USD' })).debts[1]).toMatchObject(
      {
        settled: false,
        notes: 'Status: Done',
      },
    );
  });

  test('has its balances as of the day it was prepared', async () => {
    const read = await preview(csv, { currency: 'USD', today: '2027-06-01' });
    expect(read.debts[0].asOf).toBe(TODAY);
  });
});

test('a CSV that version 1 wrote still imports', async () => {
  const { debts } = await preview(sample('version-1.csv'), { currency: 'USD' });
  expect(debts).toMatchObject([
    {
      creditor: '=Alder; Energy',
      confirmedBalance: 124050,
      disputedAmount: 20000,
      originalAmount: 150000,
      desiredMinPayment: 2500,
      dueDate: '2027-03-31',
      receivedDate: '2027-01-09',
      respondBy: '2027-03-20',
      repeat: 'monthly',
      priority: true,
      collector: 'Heron Agency',
      reference: 'HA-7741',
      notes: "Plan:\n- call\n'- write",
      reviewFlags: ['disputedAmount'],
    },
    { reviewFlags: ['confirmedBalance'], pausedUntil: '2027-03-22' },
    { creditor: 'Total', settled: true },
  ]);
});
