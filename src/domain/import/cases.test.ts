import { preview, sample } from '../../../test/support/import';

const read = (name, options) => preview(sample(name), options);

afterEach(() => setTimeZone('UTC'));

test('ambiguous dates are asked about once', async () => {
  expect(await read('ambiguous-dates.csv')).toMatchObject({
    asked: ['Day first: Apr 3, 2027', 'Month first: Mar 4, 2027'],
    rows: [],
  });
});

test.each(['UTC', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'a workbook starts on its list of debts, with the same days in %s',
  async zone => {
    setTimeZone(zone);
    expect(await read('workbook.xlsx')).toMatchObject({
      sheets: [{ name: 'Budget' }, { name: 'Debts' }],
      sheet: { name: 'Debts' },
      debts: [
        { confirmedBalance: 100000, dueDate: '2027-04-03' },
        { confirmedBalance: 21430, dueDate: '2027-05-06', reviewFlags: [] },
      ],
    });
  },
);

test.each(['windows-1252.csv', 'utf-16.txt'])('%s is decoded', async name => {
  expect(await read(name, { currency: 'GBP' })).toMatchObject({
    debts: [{ creditor: 'Café O’Dell' }, { creditor: 'Council tax' }],
    total: 151410,
  });
});

test('a quoted amount beside a blank cell is whole', async () => {
  const { balances } = await read('quoted-thousands.csv', { currency: 'GBP' });
  expect(balances).toEqual([431045, 114050, 189900, 7650]);
});

test('names that repeat beside a date are asked about', async () => {
  expect(await read('dated-balances.csv')).toMatchObject({
    asked: [
      'Separate debts: 6 debts · €14,125.50',
      'Latest of each: 2 debts · €4,515.50',
    ],
    rows: [],
  });
  const answers = { repeats: 'latest' };
  expect((await read('dated-balances.csv', { answers })).debts).toMatchObject([
    { creditor: 'Rook Card', confirmedBalance: 81550, asOf: '2027-01-01' },
    { creditor: 'Van loan', confirmedBalance: 370000, asOf: '2027-01-01' },
  ]);
});

test('a total beside an amount paid gives the balance', async () => {
  expect((await read('total-and-paid.csv')).debts).toMatchObject([
    { originalAmount: 150000, confirmedBalance: 0, settled: false },
    { originalAmount: 90000, confirmedBalance: 60000 },
  ]);
});

test('untidy cells need review, and lose no debt', async () => {
  const { debts, problems } = await read('untidy-cells.csv');
  expect(debts).toMatchObject([
    { desiredMinPayment: 44956, reviewFlags: ['desiredMinPayment'] },
    {
      confirmedBalance: 83333,
      dueDate: null,
      notes: 'Due date: ASAP',
      reviewFlags: ['confirmedBalance', 'dueDate'],
    },
    { dueDate: null, notes: 'Due date: 15th', reviewFlags: ['dueDate'] },
  ]);
  expect(problems).toEqual({ 2: 'rounded', 3: 'rounded,unread', 4: 'unread' });
});

test('a day of the month gives a monthly due date', async () => {
  expect((await read('due-day.csv')).debts).toMatchObject([
    { dueDate: '2027-03-15', repeat: 'monthly' },
    { dueDate: null, repeat: 'none' },
  ]);
});

test('a last row that is the sum starts unticked, whatever its label', async () => {
  expect(await read('unknown-total-word.csv')).toMatchObject({
    total: 659705,
    doubts: { 5: 'total' },
  });
});

test('"Paid?" leaves a debt open', async () => {
  expect((await read('paid-this-month.csv')).debts).toMatchObject([
    { creditor: 'Catalogue', settled: false },
  ]);
});

test('an amount due beside a total is asked about', async () => {
  expect((await read('amount-due.csv')).asked).toEqual([
    'Amount due: 1 debt · €25.00',
    'Total: 1 debt · €1,000.00',
    'None of these: 1 debt · €0.00',
  ]);
  const answers = { balance: '1' };
  expect((await read('amount-due.csv', { answers })).total).toBe(100000);
});

test('two amounts in one cell are not one amount', async () => {
  const { debts, rows } = await read('two-amounts.csv');
  expect(debts).toMatchObject([
    { confirmedBalance: null, reviewFlags: ['confirmedBalance'] },
    { confirmedBalance: 1000 },
  ]);
  expect(rows[1].debt).toMatchObject({
    creditor: 'Total',
    confirmedBalance: 6420,
  });
});
