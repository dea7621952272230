import { aDebt } from '../../../test/support/records';
import { sortDebts } from './debtList';

const debts = [
  aDebt({ creditor: 'Abe', dueDate: '2027-01-01', settled: true }),
  aDebt({ creditor: 'zed', dueDate: '2027-02-01', confirmedBalance: 0 }),
  aDebt({ creditor: 'Élan', dueDate: '2027-03-01', confirmedBalance: null }),
  aDebt({ creditor: 'Fir', confirmedBalance: 900 }),
];

test.each([
  ['dueDate', 'zed Élan Fir Abe'],
  ['balance', 'Fir zed Élan Abe'],
  ['name', 'Élan Fir zed Abe'],
])(
  'sorting by %s puts missing values, then settled debts, last',
  (by, order) => {
    const sorted = sortDebts(debts, by).map(debt => debt.creditor);
    expect(sorted.join(' ')).toBe(order);
  },
);
