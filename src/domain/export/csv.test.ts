import fc from 'fast-check';
import { parse } from 'papaparse';
import { aDebt, aDecision, aPayment, NOW } from '../../../test/support/records';
import { exported, PLAN_LINES } from '../../../test/support/summary';
import { CSV_COLUMNS, unguard } from './csvColumns';

const rowsOf = (records, options) =>
  parse(exported('csv', records, options), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;

test('the file has a BOM, CRLF, distinct headings and rows of one width', () => {
  const debts = [
    aDebt({ creditor: 'O\'Dell "North", Ltd' }),
    aDebt({ notes: 'a\nb' }),
  ];
  const csv = exported('csv', { debts }, { notes: true, budget: true });
  expect(csv).toMatch(
    /^\ufeffThese are private notes and admit nothing\.,Creditor,/,
  );
  expect(csv).toContain('\r\n2,"O\'Dell ""North"", Ltd",Active,USD,500.00,');
  expect(csv.split('\r\n')).toHaveLength(4);
  const { data } = parse(csv, { skipEmptyLines: true });
  expect(data.map(row => row.length)).toEqual(
    Array(3).fill(CSV_COLUMNS.length),
  );
  expect(new Set(data[0]).size).toBe(CSV_COLUMNS.length);
});

test('a flagged figure moves to its own column, and an empty one is marked', () => {
  const debt = aDebt({
    confirmedBalance: 999999999999,
    receivedDate: '2027-01-09',
    desiredMinPayment: 0,
    reviewFlags: ['confirmedBalance', 'dueDate'],
  });
  expect(rowsOf({ debts: [debt] })).toMatchObject([
    {
      Status: 'Under review',
      'Confirmed balance': '',
      'Balance (needs review)': '9999999999.99',
      'Due date': '',
      'Due date (needs review)': '?',
      'Date received': '2027-01-09',
      'Date received (needs review)': '',
      'Desired minimum payment': '0.00',
      'Original amount': '',
    },
  ]);
});

test('the latest decision keeps its own currency', () => {
  const debt = aDebt();
  const records = {
    debts: [debt],
    payments: [aPayment(debt), aPayment(debt, { amount: 7 })],
    decisions: [
      // Saved first, while the clock was years ahead.
      aDecision(debt, { createdAt: NOW + 1e11 }),
      aDecision(debt, { outcome: 'pause' }),
    ],
  };
  expect(
    rowsOf(records, { settings: { currency: 'JPY', exponent: 0 } }),
  ).toMatchObject([
    {
      Currency: 'JPY',
      'Total paid': '5007',
      'Payments recorded': '2',
      'Latest decision': 'Pausing is advisable',
      'Decision date': '2027-03-08',
      'Decision amount': '100.00',
      'Decision currency': 'USD',
    },
  ]);
});

test('a pause that has ended is not exported', () => {
  const debts = ['2027-03-08', '2027-03-07'].map(pausedUntil =>
    aDebt({ pausedUntil }),
  );
  expect(rowsOf({ debts })).toMatchObject([
    { Status: 'Paused', 'Paused until (in the app only)': '2027-03-08' },
    { Status: 'Active', 'Paused until (in the app only)': '' },
  ]);
});

test('the plan gives no amount for a debt that it knows nothing of', () => {
  const debts = [
    aDebt(),
    aDebt({ priority: true }),
    aDebt({ confirmedBalance: null }),
  ];
  const rows = rowsOf({ debts, planLines: PLAN_LINES }, { budget: true });
  expect(rows.map(row => row['Monthly amount in the plan'])).toEqual([
    '100.00',
    '',
    '',
  ]);
});

test('unreadable rows are counted', () => {
  const [row] = rowsOf(
    { debts: [aDebt()] },
    { unreadable: { debts: 1, payments: 2 } },
  );
  expect(row['Unreadable entries left out of this file']).toBe('3');
});

const noteCell = notes =>
  rowsOf({ debts: [aDebt({ notes })] }, { notes: true })[0].Notes;

test.each([
  ['=2+3', "'=2+3"],
  ['+44 20', "'+44 20"],
  ['-1', "'-1"],
  ['@home', "'@home"],
  ['\tx', "'\tx"],
  ['\rx', "'\rx"],
  ['=A1\nsecond line', "'=A1\nsecond line"],
  ["'=2+3", "''=2+3"],
  ["'t Hoekje", "'t Hoekje"],
  ['Acme;=1+1;', "Acme;'=1+1;"],
  ['Plan:\n=10*3', "Plan:\n'=10*3"],
  ['a\t "=1+1"', 'a\t\' "=1+1"'],
  ['2 + 3 = 5, -1', '2 + 3 = 5, -1'],
])('the text %j is written as %j, and comes back', (text, cell) => {
  expect(noteCell(text)).toBe(cell);
  expect(unguard(cell)).toBe(text);
});

test('no text is left as a formula with any usual separator, and all of it comes back', () => {
  const unit = fc.constantFrom(...'\'=+-@\t\r\n",; a');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 8 }), notes => {
      const csv = exported(
        'csv',
        { debts: [aDebt({ notes })] },
        { notes: true },
      );
      const cells = [
        ...parse(csv, { delimiter: ',', newline: '\r\n' }).data.flat(),
        ...csv.split(/[;\r\n]/),
        ...csv.split(/[\t\r\n]/),
      ];
      expect(cells.filter(cell => /^[" ]*[=+\-@]/.test(cell))).toEqual([]);
      expect(noteCell(notes)).not.toMatch(/^[\t\r]/);
      expect(unguard(noteCell(notes))).toBe(notes);
    }),
    { seed: 20270308, numRuns: 300 },
  );
});
