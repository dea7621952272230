import { preview } from '../../../test/support/import';
import { aDebt } from '../../../test/support/records';
import { debtOf } from './entries';

const TWO = 'Creditor,Balance,Due date\nAlder,100,2027-03-25\nPine,200,\n';
const owed = async (text, options) => (await preview(text, options)).balances;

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
  'Total remaining,750',
  'Total left to pay,300.01',
  'Total home,300',
  'All debts,300',
  'Yhteensä,300',
  'Yikes,300.01',
  'Yikes,300\nMonthly income,2100',
  ',300',
  ',999,Total',
])('%s is a total', async row => {
  expect(await preview(TWO + row)).toMatchObject({
    balances: [10000, 20000],
    doubts: { 4: 'total' },
  });
});

test.each(['', 'Zwischensumme'])(
  'subtotals labelled %j are found',
  async label => {
    const rest = `${label},300\nElm,5\nOak,6\n${label},11\n${label},311`;
    expect(await owed(TWO + rest)).toEqual([10000, 20000, 500, 600]);
  },
);

test.each([
  'Total Energies,45',
  'TotalEnergies,45',
  'Elm,300\nOak,900',
  'Elm,300\nTotal,600',
])('%j is a creditor', async rows => {
  const { debts } = await preview(TWO + rows);
  expect(debts[2].creditor).toBe(rows.split(',')[0]);
});

test.each([
  'Monthly income,2100',
  'Extra payment,50',
  'PRIORITY DEBTS',
  '\nChecked in March',
])('%j is not counted as a debt, and can still be ticked', async row => {
  const { balances, rows } = await preview(TWO + row);
  expect(balances).toEqual([10000, 20000]);
  expect(rows[2].debt.creditor).toBe(row.trim().split(',')[0]);
});

test('likely duplicates are marked, unless their references differ', async () => {
  const { doubts, balances } = await preview(
    'Creditor,Balance,Ref\nCREDIT SAUVE S.A.,1,\nPine,2,P1\nPine,2,P1\nPine,2,P2\npine,3,\nPine,9,p-1',
    { saved: [aDebt({ creditor: 'Crédit Sauvé', reference: 'C7' })] },
  );
  expect(doubts).toEqual({
    2: 'saved',
    4: 'repeated',
    6: 'sameName',
    7: 'sameName',
  });
  expect(balances).toEqual([200, 200, 300, 900]);
});

test('what a row has needs review, and what was rounded or unread still does once confirmed', async () => {
  const { rows } = await preview(`${TWO}Elm,3.33333,soon`);
  const flags = confirmed =>
    rows.map(row => debtOf(row, confirmed).reviewFlags);
  const both = ['confirmedBalance', 'dueDate'];
  expect(flags(false)).toEqual([both, ['confirmedBalance'], both]);
  expect(flags(true)).toEqual([[], [], both]);
});

test.each([
  'Status,Closed\nAlder,500,Paid\nIncome tax,200,Not paid\nOak,50,Settled',
  'Paid?,Paid off?\nAlder,500,Yes\nIncome tax,200,No\nOak,50,,x',
])('another program’s file settles nothing (%#)', async rest => {
  const { doubts, balances, rows } = await preview(`Creditor,Balance,${rest}`);
  expect(doubts).toEqual({ 2: 'paid', 4: 'paidOff' });
  expect(balances).toEqual([50000, 20000]);
  expect(rows.filter(({ debt }) => debt.settled)).toEqual([]);
});

test.each([
  ['newest first', 'Date\nA,5,2027-02-01\nB,7,2027-02-01\na,9,2027-01-01'],
  ['months, newest first', 'Month\nA,5,Feb 2027\nB,7,2027-02\nA,9,Jan 2027'],
  ['months by name', 'Month\nA,9,January\nA,5,February\nB,7,February'],
  [
    'a month not filled in',
    'Date\nA,5,2027-01-01\nB,7,2027-01-01\nA,,2027-02-01',
  ],
  ['a forecast', 'Date\nA,5,2027-01-01\nB,7,2027-01-01\nA,1,2028-01-01'],
  ['due dates', 'Due date\nA,9,2027-03-01\nA,5,2027-04-01\nB,7,2027-04-01'],
])('the latest of each is found with %s', async (_name, rest) => {
  const answers = { repeats: 'latest' };
  expect(await owed(`Name,Balance,${rest}`, { answers })).toEqual([500, 700]);
});
