import fc from 'fast-check';
import { preview, sample } from '../../../test/support/import';

const CLEAN = sample('clean.csv').toString();
const SAVED = sample('spreadsheet.csv').toString();

test.each([
  ['a clean file', CLEAN],
  ['its spreadsheet twin', SAVED],
  ['tabs', SAVED.replaceAll(';', '\t')],
  ['bars', SAVED.replaceAll(';', '|')],
  ['a sep= line', `sep=^\r\n${SAVED.slice(1).replaceAll(';', '^')}`],
  ['mixed line endings', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
  ['spaces after commas', CLEAN.replace(/,(?! )/g, ', ')],
  ['accents stored apart', CLEAN.normalize('NFD')],
  ['no-break spaces', CLEAN.replaceAll(' ', '\u00a0')],
  ['control codes', CLEAN.replace('Two months', '\x1b[32m$&\x1b[0m\0')],
  ['a short row', CLEAN.replace('02,', '02')],
  ['a padded row', CLEAN.replace('02,', '02,,,')],
  ['a delimiter after every row', CLEAN.replaceAll('\n', ',\n')],
  ['details above the table', `Saved on,2027-03-01\nName,Sam\n\n${CLEAN}`],
  ['group names above the header', `Details,Values,,\n${CLEAN}`],
  ['a row of units', CLEAN.replace('\n', '\n,EUR,,\n')],
  [
    'the header repeated',
    CLEAN.replace('Pine', 'Creditor,Balance,Due date,Notes\nPine'),
  ],
  ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\``],
  ['rows of bare delimiters', CLEAN + ',,,\r\n'.repeat(100_000)],
])('%s gives the same debts', async (_name, text) => {
  const { debts, problems } = await preview(text);
  expect(problems).toEqual({});
  expect(
    debts.map(one => [
      one.creditor,
      one.confirmedBalance,
      one.dueDate,
      one.notes,
    ]),
  ).toEqual([
    [
      'Alder Energy',
      124050,
      '2027-03-25',
      'Meter reading disputed, letter sent',
    ],
    ['Crédit Sauvé', 8600, '2027-04-02', ''],
    ['Pine Lettings', 230000, null, 'Two months'],
  ]);
});

test('line numbers count blank lines and the lines inside a cell', async () => {
  const { problems, debts } = await preview(
    'sep=,\r\nCreditor,Balance,Notes\r\n\r\nAlder,1,"a\r\nb\nc"\rBirch,lots,\n',
  );
  expect(debts.map(({ notes }) => notes)).toEqual(['a\nb\nc', 'Balance: lots']);
  expect(problems).toEqual({ 7: 'unread' });
});

const amongOthers = row =>
  preview(`Creditor,Balance,Notes\nAlder,1,\n${row}\nPine,2,"a, b"\nElm,8,`);

test.each([
  ['Birch,1,240.50,late', 'misfit'],
  ['Birch,1,240.50,', 'misfit'],
  ['Birch,86,50,', 'misfit'],
  ['Birch, Oak and Co,100,', 'misfit'],
  ['Birch,"100', 'unread'],
  ['Birch,10000000000,', 'tooLarge'],
])('%s has no balance, and keeps its text', async (row, problem) => {
  const { balances, problems, debts } = await amongOthers(row);
  expect(balances).toEqual([100, null, 200, 800]);
  expect(problems).toEqual({ 3: problem });
  expect(debts[1].reviewFlags).toEqual(['confirmedBalance']);
  for (const cell of row.split(',').slice(1)) {
    expect(debts[1].notes).toContain(cell.trim());
  }
});

test('in a list typed by hand, an amount that runs into the notes is noticed', async () => {
  const text = 'Creditor,Balance,Notes\nAlder,86\nBirch,1,240.50';
  expect((await preview(text)).balances).toEqual([8600, null]);
});

test.each([
  ['Birch,100,"never closed', { notes: '"never closed' }],
  ['"Big" Dave,100,', { creditor: '"Big" Dave' }],
  [
    `${'B'.repeat(81)},100,`,
    { creditor: 'B'.repeat(80), notes: `Creditor: ${'B'.repeat(81)}` },
  ],
])('%s keeps its balance, and the rows below', async (row, debt) => {
  const { balances, debts } = await amongOthers(row);
  expect(balances).toEqual([100, 10000, 200, 800]);
  expect(debts[1]).toMatchObject(debt);
});

test('notes past their limit are shortened, and that is said', async () => {
  const { debts, problems } = await amongOthers(`Birch,5,${'n'.repeat(5001)}`);
  expect(debts[1].notes).toHaveLength(5000);
  expect(problems).toEqual({ 3: 'tooLong' });
});

test.each([',70,', '-,70,'])(
  '%s is pointed out as having no name',
  async row => {
    expect((await amongOthers(row)).doubts).toEqual({ 3: 'noName' });
  },
);

test('the form’s rules between two fields hold', async () => {
  const { debts } = await preview(
    'Creditor,Received,Due date,Original,Disputed\nA,2027-06-01,2027-05-01,,\nB,,,100,200',
  );
  expect(debts).toMatchObject([
    {
      receivedDate: null,
      dueDate: '2027-05-01',
      notes: 'Received: 2027-06-01',
    },
    { originalAmount: null, disputedAmount: 20000, notes: 'Original: 100' },
  ]);
});

test('a file with no header keeps its first row, and rival amounts are asked about', async () => {
  expect(
    await preview('March\nCar loan;1.240,50;25/03/2027\nBank;86,00;'),
  ).toMatchObject({
    sheet: { source: 'noHeadings' },
    balances: [124050, 8600],
  });
  expect((await preview('Mum,20\nDad,15\nAlder,500')).total).toBe(53500);
  expect((await preview('Alder,19.9,500\nPine,4.5,90')).asked).toContain(
    'Column 3: 2 debts · €590.00',
  );
});

test('headings in another language are a header, and the balance is asked for', async () => {
  const { asked } = await preview('Gläubiger;Betrag\nAlder;86,00');
  expect(asked[0]).toBe('Betrag: 1 debt · €86.00');
});

test.each([
  'Card,Balance,APR\nAlder,100,5\n\nLender,APR,Balance\nPine,19.9,700',
  'Card,Balance\nAlder,100\nTotal,100\n\nStudent loans,Minimum,Due date,Balance\nPine,5,,700',
  'Card,Balance\nAlder,100\nLoan,Minimum,Balance\nPine,5,700',
])('each table of debts is read by its own headings (%#)', async text => {
  expect((await preview(text)).balances).toEqual([10000, 70000]);
});

test('the schedule under a snowball list starts unticked', async () => {
  const { balances, doubts } = await preview(
    'Debt snowball\nMonthly payment,400\n\n#,Creditor,Balance,Rate,Payment\n1,Visa,900,19%,30\n2,Van,4000,6%,150\n3,,,,\n,Total,4900,,180\n,Spare each month,220\n\n,In order,Original balance,Interest\n,Visa,900,80\n\nMonth,Payment,Balance\nMarch,400,4500',
  );
  expect(balances).toEqual([90000, 400000]);
  expect(doubts).toEqual({
    8: 'total',
    9: 'aside',
    12: 'otherTable',
    15: 'otherTable',
  });
});

test('a column for each debt is read like a row for each', async () => {
  const { debts } = await preview(
    'Snowball\n,Visa,Van loan,Total\nBalance,900,4000,4900\nAPR,19%,6%\nMinimum payment,30,150,180',
  );
  expect(debts).toMatchObject([
    { creditor: 'Visa', confirmedBalance: 90000, desiredMinPayment: 3000 },
    { creditor: 'Van loan', confirmedBalance: 400000 },
  ]);
});

test.each([
  ['Date', '2027-01-01', '2027-02-01'],
  ['Month', 'January', 'February'],
])(
  'with a column for each debt and a row for each %s, the balance is asked for',
  async (heading, first, second) => {
    const { asked } = await preview(
      `${heading},Visa,Van,Total\n${first},900,4000,4900\n${second},800,3900,4700`,
    );
    expect(asked[1]).toBe(`${second}: 2 debts · €4,700.00`);
  },
);

test.each(['Credit card,,Outstanding', 'Loan,Balance unknown,'])(
  '%s is a debt, not another header',
  async row => {
    expect((await amongOthers(row)).balances).toEqual([100, null, 200, 800]);
  },
);

test('a debt with "balance" in its name does not turn the sheet', async () => {
  const { debts } = await preview(
    'Name,Jan,Feb\nVisa balance,900,800\nVan,70,60',
    {
      answers: { balance: '1' },
    },
  );
  expect(debts.map(({ creditor }) => creditor)).toEqual([
    'Visa balance',
    'Van',
  ]);
});

test('the debt limit counts debts, not titles or totals', async () => {
  const file = length =>
    `Title\nCreditor,Balance\n${Array.from({ length }, (_, at) => `A${at},1\n`).join('')}Total,${length}`;
  expect((await preview(file(2000))).debts).toHaveLength(2000);
  expect((await preview(file(2001))).refusal).toMatch(/limit of 2,000 debts/);
});

test('every row of any text is accounted for, once', () => {
  const piece = fc.constantFrom(
    ...'A|Total|Name|1|240.50|-|25/03/2027|"|,|,|;|\n|\r| |(|)'.split('|'),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(piece, { maxLength: 40, size: 'max' }),
      async pieces => {
        const { sheet, rows, questions } = await preview(
          `Creditor,Balance,Due date\nAlder,1.50,\n${pieces.join('')}`,
        );
        fc.pre(questions.length === 0);
        expect(rows.map(({ line }) => line)).toEqual(
          sheet.rows.map(({ line }) => line),
        );
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});
