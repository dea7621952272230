import {
  aDebt,
  anAgreement,
  withOpenings,
} from '../../../test/support/records';
import { wording } from '../../../test/support/summary';
import { budgetOf, monthly, planLinesOf } from './budget';
import { groupDebts, planOf } from './plan';
import { describeItem, partsOfPlan, shortfalls } from './words';

const line = (amount, period = 'monthly') => ({
  label: '',
  usual: null,
  amount,
  period,
});
const plan = (income, rent, debts) =>
  planOf({ income: [line(income)], cost: [line(rent)] }, groupDebts(debts));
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
  expect(partsOfPlan(result)).toEqual([
    { name: 'essentials', amount: 60000 },
    { name: 'priority', amount: 20000 },
    { name: 'shared', amount: 20000 },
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
  expect(partsOfPlan(result)).toContainEqual({ name: 'spare', amount: 50000 });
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

test.each([
  [2000, 'weekly', 8667],
  [81500, 'fortnightly', 176583],
  [5000, 'fourWeekly', 5417],
  [5000, 'twiceMonthly', 10000],
  [10000, 'quarterly', 3333],
  [15900, 'yearly', 1325],
  [6, 'yearly', 1],
  [5, 'yearly', 0],
  [999_999_999_999, 'weekly', 4_333_333_333_329],
])('%d %s is %d a month', (amount, period, expected) => {
  expect(monthly(amount, period)).toBe(expected);
});

function agreed(terms, fields) {
  const debt = aDebt(fields);
  const agreements = [anAgreement(debt, terms)];
  return withOpenings({ debts: [debt], agreements }).debts[0];
}

test('costs come first, then priority debts, then agreements, and the rest is shared', () => {
  const result = planOf(
    {
      income: [line(41000, 'weekly'), line(9600, 'fourWeekly')],
      cost: [line(15000, 'weekly'), line(7000, 'weekly'), line(56000)],
    },
    groupDebts([
      priority({ desiredMinPayment: 2000, repeat: 'weekly' }),
      agreed({ amount: 18990, frequency: 'monthly', count: 12 }),
      aDebt({ confirmedBalance: 500000 }),
      agreed({ standing: 'offered' }, { confirmedBalance: 120000 }),
    ]),
  );
  expect(result.left).toBe(36734);
  expect(amounts(result.priority)).toEqual([8667]);
  expect(amounts(result.agreed)).toEqual([18990]);
  expect(amounts(result.shared)).toEqual([7320, 1757]);
});

test('an agreement takes the desired minimum’s place, and never more than is left of it', () => {
  const result = plan(10000, 0, [
    agreed({}, { priority: true, desiredMinPayment: 100 }),
    agreed({ total: 3000 }),
  ]);
  expect(describeItem.priority(result.priority[0], wording)).toEqual({
    figure: '$86.67',
    details: ['$20.00 weekly', 'Until Aug 27, 2027'],
  });
  expect(amounts(result.agreed)).toEqual([3000]);
  expect(shortfalls(result, wording)).toEqual([
    'What is left is $16.67 short of the agreed payments.',
  ]);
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

test('a budget is read back as saved', () => {
  const budget = {
    income: [line(0), line(5, 'weekly')],
    cost: [line(0), line(300)],
  };
  expect(budgetOf(planLinesOf(budget, () => 'id').reverse())).toEqual(budget);
});
