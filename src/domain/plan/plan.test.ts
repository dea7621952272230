import { aDebt } from '../../../test/support/records';
import { wording } from '../../../test/support/summary';
import { budgetOf, planLinesOf } from './budget';
import { groupDebts, planOf } from './plan';
import { describeItem, planSteps, shortfalls } from './words';

const plan = (income, rent, debts) =>
  planOf(
    { income, costs: [{ label: 'Rent', amount: rent }] },
    groupDebts(debts),
  );
const amounts = items => items.map(({ amount }) => amount);
const priority = fields => aDebt({ priority: true, ...fields });

test('priority payments come first, confirmed or not, and stop at a confirmed balance', () => {
  const doubtful = ['confirmedBalance', 'desiredMinPayment'];
  const result = plan(100000, 60000, [
    priority({ confirmedBalance: 3000, desiredMinPayment: 5000 }),
    priority({
      confirmedBalance: 100,
      desiredMinPayment: 7000,
      reviewFlags: doubtful,
    }),
    priority({ confirmedBalance: null, desiredMinPayment: 10000 }),
    priority({ desiredMinPayment: 9000, settled: true }),
    aDebt({ confirmedBalance: 90000, disputedAmount: 30000 }),
    aDebt({ confirmedBalance: 20000, pausedUntil: '2027-04-01' }),
    aDebt({ settled: true }),
  ]);
  expect(amounts(result.priority)).toEqual([3000, 7000, 10000]);
  expect(amounts(result.shared)).toEqual([15000, 5000]);
  expect(planSteps(result, wording)).toEqual([
    ['Left after essential costs', '$400.00'],
    ['Priority payments', '$200.00'],
    ['Left for other debts', '$200.00'],
  ]);
  expect(shortfalls(result, wording)).toEqual([]);
});

test.each([
  [{ confirmedBalance: null }, 'No balance is entered'],
  [{ reviewFlags: ['confirmedBalance'] }, 'The balance needs review'],
  [{ confirmedBalance: 0 }, 'The balance is 0'],
  [{ disputedAmount: 60000 }, 'The whole balance is disputed'],
])('%j is left out, with the reason', (fields, reason) => {
  const { shared, leftOut } = plan(100000, 0, [aDebt(fields)]);
  expect(shared).toEqual([]);
  expect(describeItem.leftOut(leftOut[0], wording).details).toEqual([reason]);
});

test('a share that clears its debt is no shortfall, and the rest is named', () => {
  const result = plan(100000, 0, [aDebt({ desiredMinPayment: 60000 })]);
  expect(amounts(result.shared)).toEqual([50000]);
  expect(planSteps(result, wording)).toContainEqual([
    'Not shared out',
    '$500.00',
  ]);
  expect(shortfalls(result, wording)).toEqual([]);
});

test('every shortfall is said', () => {
  const result = plan(50000, 62000, [
    priority({ desiredMinPayment: 4000 }),
    priority(),
    aDebt({ desiredMinPayment: 2500 }),
  ]);
  expect(shortfalls(result, wording)).toEqual([
    'Essential costs are $120.00 more than the income, so nothing is left for debts.',
    'What is left is $40.00 short of the priority payments.',
    '1 priority debt has no desired minimum yet, so nothing is set aside for it.',
    '1 share is below its desired minimum.',
  ]);
});

test('a weekly debt says that its payment is counted once', () => {
  const weekly = priority({ desiredMinPayment: 4000, repeat: 'weekly' });
  const [item] = plan(50000, 0, [weekly]).priority;
  expect(describeItem.priority(item, wording)).toEqual({
    figure: '$40.00',
    details: ['Desired minimum $40.00', expect.stringMatching(/once a month/)],
  });
});

test('a tie goes to the same debt in any order', () => {
  const debts = ['B', 'A', 'C'].map(creditor => aDebt({ creditor }));
  for (const order of [debts, [...debts].reverse()]) {
    expect(
      plan(100, 0, order).shared.map(
        ({ debt, amount }) => debt.creditor + amount,
      ),
    ).toEqual(['A34', 'B33', 'C33']);
  }
});

test.each([null, 0, 215000])(
  'a budget with income %s is read back as saved',
  income => {
    const costs = [
      { label: 'Rent', amount: 0 },
      { label: 'Food', amount: 300 },
    ];
    const lines = planLinesOf({ income, costs }, () => 'id').reverse();
    expect(budgetOf(lines)).toEqual({ income, costs });
  },
);
