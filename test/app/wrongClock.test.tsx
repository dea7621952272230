// The phone's clock was three years ahead while these were saved, and has been put right.
import { screen } from '@testing-library/react-native';
import { launchWith, pickDate, press, type } from '../support/app';
import {
  aContact,
  aDebt,
  aDecision,
  aPayment,
  NOW,
  someEvidence,
} from '../support/records';

const AHEAD = Date.parse('2030-03-08T12:00Z');
const debt = aDebt();
const pointedOut = () => screen.queryAllByText(/^Dated after today/).length;

async function openDebt(records) {
  const phone = await launchWith({ debts: [debt], ...records });
  await press('Debts');
  await press(/Alder Energy/);
  return phone;
}

test('each kind of entry is pointed out, and one of today is not', async () => {
  await openDebt({
    contacts: [
      aContact(debt, { at: AHEAD }),
      aContact(debt, { at: NOW + 1000 }),
    ],
    evidence: [someEvidence(debt, { createdAt: AHEAD })],
    decisions: [aDecision(debt, { createdAt: AHEAD })],
    payments: [aPayment(debt, { paidOn: '2030-03-08' })],
  });
  expect(pointedOut()).toBe(4);
});

test('check 4 leads to the contact, and passes once its date is corrected', async () => {
  await openDebt({
    contacts: [aContact(debt, { at: AHEAD, tone: 'hostile' })],
  });
  await press('Run quorum');
  await press('Correct this future date');
  await press(/Dated after today/);
  await pickDate('Date and time', '2027-02-01T10:00');
  await press('Save contact');
  expect(pointedOut()).toBe(0);
  await press('Back');
  expect(screen.getByLabelText('Contact pressure: Pass')).toBeVisible();
});

test('such a decision can be deleted, and no other', async () => {
  const sound = aDecision(debt, { outcome: 'pause' });
  const phone = await openDebt({
    decisions: [aDecision(debt, { createdAt: AHEAD }), sound],
  });
  await press(/^Pausing is advisable/);
  expect(screen.queryByText('Delete decision')).toBeNull();
  await press('Back');
  await press(/Dated after today/);
  await press('Delete decision');
  await press('Delete');
  expect(screen.getByText('Contact log')).toBeVisible();
  expect(await phone.read('decisions')).toEqual([sound]);
});

test('a debt saves if the clock is put right while its form is open', async () => {
  const phone = await launchWith({ debts: [debt] }, { now: AHEAD });
  await press('Debts');
  await press(/Alder Energy/);
  await press('Edit');
  await type('Confirmed balance', '400');
  await type('Notes', 'Rang them');
  phone.set({ now: NOW });
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([{ notes: '' }]);

  // With the balance as it was, "As of" is hidden and must not stand in the way.
  await type('Confirmed balance', '500');
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([{ notes: 'Rang them' }]);
});
