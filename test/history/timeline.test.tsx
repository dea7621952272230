import { screen } from '@testing-library/react-native';
import { lacks, openDebt, pressEach, sees } from '../contacts/support';
import { press } from '../support/app';
import {
  aContact,
  aDebt,
  aDecision,
  aMissedCall,
  anEarlierCollector,
  aPayment,
  aSentLetter,
  someEvidence,
} from '../support/records';

const debt = aDebt();
const at = time => ({ at: Date.parse(`${time}Z`) });
const inOrder = pattern =>
  screen.getAllByText(pattern).map(({ props }) => props.children);

test('every kind of entry stands by its own date, in its month, and filters narrow them', async () => {
  await openDebt({
    debts: [{ ...debt, confirmedBalance: null }],
    contacts: [
      aContact(debt, at('2027-03-01T00:00')),
      aSentLetter(debt, at('2027-02-28T23:59')),
    ],
    collectors: [anEarlierCollector(debt)],
    evidence: [someEvidence(debt, { datedOn: '2026-02-10' })],
    decisions: [aDecision(debt)],
    payments: [aPayment(debt, { paidOn: '2027-02-10' })],
  });
  await press('Timeline: Evidence');
  const shown =
    /^(March|February.*|Call ·.*|Letter sent|Collector changed|E1.*|Payment.*)$/;
  expect(inOrder(shown)).toEqual([
    'March',
    'Payment can be considered',
    'Call · Neutral',
    'February',
    'Letter sent',
    'Collector changed',
    'Payment',
    'February 2026',
    'E1 January statement',
  ]);
  await press('Money');
  expect(inOrder(shown)).toEqual(['February', 'Payment']);
  await press('Export');
  expect(
    screen.getByRole('checkbox', { name: 'Include my decisions' }),
  ).not.toBeChecked();
});

test('a day’s missed calls are one row that leads to each, and the detail counts them', async () => {
  const times = ['01T07:40', '01T13:00', '01T21:20', '02T09:00'];
  const contacts = times.map(time => aMissedCall(debt, at(`2027-03-${time}`)));
  const phone = await openDebt({ debts: [debt], contacts });
  [
    'Mar 1 · 07:40 to 21:20',
    '4, of which 4 missed',
    '4 calls, Mar 1 to Mar 2',
    '07:40',
    '21:20',
  ].forEach(sees);
  await pressEach(
    /^3 missed calls/,
    'Mar 1, 2027, 21:20',
    'Delete contact',
    'Delete',
  );
  sees('2 missed calls');
  lacks(/21:20/);
  expect(await phone.read('contacts')).toHaveLength(3);
});
