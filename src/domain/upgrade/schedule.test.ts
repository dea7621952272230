import { aDebt, aPayment } from '../../../test/support/records';
import { withSchedule } from '../schedule/copy';
import { openDates } from '../schedule/due';
import { withPlanPeriods } from './plan';
import { withSchedules } from './schedule';

test('a version 1 debt keeps its due date and its month-end anchor, whatever was paid', () => {
  const { debts, payments } = withSchedules({
    debts: [{ dueDate: '2027-02-28', repeat: 'monthly', dueDayOfMonth: 31 }],
    payments: [aPayment({}, { paidOn: '2027-02-27' })],
    reminders: [],
  });
  const debt = withSchedule(
    { ...aDebt(), ...debts[0] },
    { agreements: { records: [] }, payments: { records: payments } },
  );
  expect(openDates(debt, '2027-01-01', 2)).toEqual([
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('our own labels in a version 1 plan are recognised in each language', () => {
  const planLines = [
    'Household bills',
    'Comida',
    'Aluguel ou prestação',
    'Vet',
  ].map(label => ({ label }));
  expect(withPlanPeriods({ planLines }).planLines).toMatchObject([
    { usual: 'bills', label: '' },
    { usual: 'food', label: '' },
    { usual: 'housing', label: '' },
    { usual: null, label: 'Vet' },
  ]);
});
