import { aDebt, aPayment, NOW } from '../../../test/support/records';
import { ledgerOf } from './ledger';

test('entries go by their day, and within it by when they were recorded', () => {
  const debt = aDebt();
  const payments = [
    aPayment(debt, { id: 'before', createdAt: NOW - 1 }),
    aPayment(debt, { id: 'after', createdAt: NOW + 1 }),
    aPayment(debt, {
      id: 'backdated',
      paidOn: '2027-03-01',
      createdAt: NOW + 2,
    }),
  ];
  const ledger = ledgerOf(payments, [{ id: 'typed', createdAt: NOW }]);
  expect(ledger.map(({ id }) => id)).toEqual([
    'after',
    'typed',
    'before',
    'backdated',
  ]);
});
