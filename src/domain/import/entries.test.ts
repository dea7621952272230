import { previewText } from '../../../test/support/import';
import { aDebt } from '../../../test/support/records';
import { debtOf, isTicked, tickedEntries } from './entries';

const TWO = 'Creditor,Balance,Due date\nAlder,100,2027-03-25\nPine,200,\n';

test.each([
  'Total,300',
  'TOTAL:,999',
  'Grand total (EUR),300',
  'Sub-total,300',
  'Total owed,300',
  'Deuda total,300',
  'Suma,300',
  'Total credit cards,200',
  'Total geral,300',
  ',300',
  ',300,Total',
])('%s is skipped as a total', row => {
  expect(previewText(TWO + row)).toMatchObject({
    balances: [10000, 20000],
    skipped: [4],
  });
});

test('unlabelled subtotals and their total are skipped', () => {
  expect(previewText(`${TWO},300\nElm,5\nOak,6\n,11\n,311`).skipped).toEqual([
    4, 7, 8,
  ]);
});

test.each([
  'Total Energies,300',
  'TotalEnergies,300',
  'Total Fitness,45',
  'Total,45,2027-04-01',
])('%s is a creditor', row => {
  const { entries, debts } = previewText(TWO + row);
  expect(debts[2].creditor).toBe(row.split(',')[0]);
  expect(isTicked(entries[2], {})).toBe(true);
});

test('a row that may be a total or a company is left to the user', () => {
  const entry = previewText(`${TWO}Total home,300`).entries[2];
  expect(entry.doubt).toEqual({ kind: 'total' });
  expect([isTicked(entry, {}), isTicked(entry, { 4: true })]).toEqual([
    false,
    true,
  ]);
});

test('likely duplicates are marked, unless their references differ', () => {
  const { entries } = previewText(
    'Creditor,Balance,Ref\nCREDIT SAUVE S.A.,1,\nPine,2,P1\npine,2,p-1\nPine,2,P2\nPine,3,',
    { saved: [aDebt({ creditor: 'Crédit Sauvé', reference: 'C7' })] },
  );
  expect(entries.map(entry => [entry.doubt, isTicked(entry, {})])).toEqual([
    [{ kind: 'saved' }, false],
    [undefined, true],
    [{ kind: 'repeated', line: 3 }, false],
    [undefined, true],
    [{ kind: 'sameName', line: 3 }, true],
  ]);
});

test('only the figures and dates that a row has need review', () => {
  const { entries } = previewText(TWO);
  const flags = confirmed =>
    entries.map(entry => debtOf(entry, confirmed).reviewFlags);
  expect(flags(false)).toEqual([
    ['confirmedBalance', 'dueDate'],
    ['confirmedBalance'],
  ]);
  expect(flags(true)).toEqual([[], []]);
});

const owed = text =>
  tickedEntries(previewText(text).entries, {})
    .filter(({ debt }) => !debt.settled)
    .map(({ debt }) => debt.confirmedBalance);

test.each([
  'Total owed,Paid so far,Remaining',
  'Amount owed,Amount paid,Balance',
  'Owed,Paid,Outstanding',
  'Debt,Paid,Still owe',
  'Monto adeudado,Abonado,Saldo',
])('under %s, the balance is what is left', headings => {
  expect(owed(`Creditor,${headings}\nAlder,500,450,50`)).toEqual([5000]);
});

test('between equal rivals no balance is guessed', () => {
  expect(
    previewText('Creditor,Jan balance,Feb balance\nAlder,500,450'),
  ).toMatchObject({
    balances: [null],
    remarks: [expect.stringMatching(/^No column/)],
  });
});

test.each([
  'Total remaining,750',
  'Total left to pay,300.01',
  'All debts,300',
  'Overall,300',
  'Monthly income,2100',
  'PRIORITY DEBTS',
])('%s is not counted as a debt', row => {
  expect(owed(TWO + row)).toEqual([10000, 20000]);
});

test.each([
  'Status\nAlder,500,Paid\nIncome tax,200,Not paid\nOak,0,Settled',
  'Paid?\nAlder,500,Yes\nIncome tax,200,No\nOak,0,x',
])('rows that the file calls paid are not owed (%#)', rest => {
  const text = `Creditor,Balance,${rest}`;
  expect(owed(text)).toEqual([20000]);
  expect(previewText(text).entries).toMatchObject([
    { doubt: { kind: 'paid' } },
    {},
    { debt: { settled: true } },
  ]);
});

test('small amounts count beside larger ones in a file with no header', () => {
  expect(owed('Mum,20\nDad,15\nAlder,500')).toEqual([2000, 1500, 50000]);
});

test('a reference that a spreadsheet has shortened is left blank, and said', () => {
  expect(
    previewText('Creditor,Account number,Balance\nAlder,1.23457E+15,500'),
  ).toMatchObject({
    debts: [{ reference: '' }],
    remarks: [expect.stringMatching(/cut digits/)],
  });
});
