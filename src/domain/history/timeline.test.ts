import { aContact, aDebt, aPayment, NOW } from '../../../test/support/records';
import { emptyTables, HISTORY_TABLES } from '../records';
import { timelineOf } from './timeline';

test('entries of every kind go by their own date, not by when they were recorded', () => {
  const debt = aDebt();
  const history = emptyTables(HISTORY_TABLES);
  history.contacts.records.push(aContact(debt, { id: 'call' }));
  history.payments.records.push(
    aPayment(debt, { id: 'before', createdAt: NOW - 1 }),
    aPayment(debt, { id: 'after', createdAt: NOW + 1 }),
    aPayment(debt, {
      id: 'backdated',
      paidOn: '2027-03-01',
      createdAt: NOW + 2,
    }),
  );
  expect(timelineOf(history).map(({ entry }) => entry.id)).toEqual([
    'backdated',
    'before',
    'call',
    'after',
  ]);
});
