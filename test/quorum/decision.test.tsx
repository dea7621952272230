import { fireEvent, screen } from '@testing-library/react-native';
import {
  launchWith,
  press,
  pressTwice,
  restart,
  settle,
  shown,
  type,
  wait,
} from '../support/app';
import { atEveryStep } from '../support/faults';
import {
  openQuorum,
  outcome,
  propose,
  results,
  soundDebt,
} from '../support/quorum';
import { aDecision } from '../support/records';

const BEFORE_MIDNIGHT = { now: Date.parse('2027-03-08T23:59Z') };

test('taps on Save with unchanged inputs write one row, however they are spaced', async () => {
  const phone = await openQuorum(soundDebt(), {}, BEFORE_MIDNIGHT);
  await propose();
  await pressTwice('Save decision');
  await press('Save decision');
  await wait(120_000);
  await type('Proposed payment', '100,0', { stay: true });
  await press('Save decision');
  expect(await phone.read('decisions')).toHaveLength(1);
  expect(screen.getByText('Decision saved')).toBeVisible();
});

test('changed inputs are unsaved again, and make a second decision', async () => {
  const phone = await openQuorum();
  await propose();
  await press('Save decision');
  await press('Housing');
  expect(screen.queryByText('Decision saved')).toBeNull();
  await press('Back');
  await press('Keep editing');
  await press('Save decision');
  expect(await phone.read('decisions')).toMatchObject([
    { outcome: 'consider', ruleHits: [] },
    { outcome: 'pause', ruleHits: ['housing'] },
  ]);
});

test('leaving a field after the save is no change', async () => {
  await openQuorum();
  await press('General');
  await type('Proposed payment', '50', { stay: true });
  await press('Save decision');
  await settle(() =>
    fireEvent(screen.getByLabelText('Proposed payment'), 'blur'),
  );
  await press('Back');
  expect(screen.getByText('Next due dates')).toBeVisible();
});

test('saving uses that moment’s date, even before the screen has noticed midnight', async () => {
  const debt = soundDebt({ dueDate: '2027-03-11' });
  const phone = await openQuorum(debt, {}, BEFORE_MIDNIGHT);
  await propose();
  phone.set({ now: Date.parse('2027-03-09T00:00Z') });
  expect(outcome()).toBe('Payment can be considered');
  await press('Save decision');
  expect(await phone.read('decisions')).toMatchObject([{ outcome: 'pause' }]);
  expect(outcome()).toBe('Pausing is advisable');
  expect(screen.getByText('Decision saved')).toBeVisible();
});

test('a failed write keeps the inputs, and can be tried again', async () => {
  const phone = await openQuorum();
  await propose();
  phone.failNext('repository.write');
  await press('Save decision');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.queryByText('Decision saved')).toBeNull();
  await press('Save decision');
  expect(await phone.read('decisions')).toMatchObject([
    { proposedAmount: 10000, availableFunds: 100000, source: 'general' },
  ]);
});

test('an interrupted save leaves a whole decision or none', () =>
  atEveryStep(async withFault => {
    const phone = await openQuorum();
    await propose();
    const hit = await withFault(phone, () => press('Save decision'));
    await restart(phone);
    expect(await phone.read('decisions')).toHaveLength(hit ? 0 : 1);
  }));

test('a payment is two taps after a decision, and leads on to the debt', async () => {
  const phone = await openQuorum();
  await propose({ payment: '400' });
  await press('Save decision');
  await press('Record payment');
  await press('Save payment');
  expect(await phone.read('payments')).toMatchObject([{ amount: 40000 }]);
  expect(screen.getByText('$100.00 remaining')).toBeVisible();
  await press('Back');
  expect(screen.getByText('Next due dates')).toBeVisible();
});

test('a saved decision offers its amount as a payment', async () => {
  const debt = soundDebt();
  await launchWith({ debts: [debt], decisions: [aDecision(debt)] });
  await press(/Alder Energy/);
  await press(/Payment can be considered/);
  await press('Record payment');
  expect(shown('Amount paid')).toBe('$100.00');
});

test('a decision says the same after the debt, rules, settings and date have changed', async () => {
  const phone = await openQuorum();
  await propose({ source: 'Housing' });
  await press('Save decision');
  await press('Back');
  const readDecision = async () => {
    await press(/Alder Energy/);
    await press(/Pausing is advisable/);
    return screen.getAllByText(/./).map(({ props }) => props.children);
  };
  const before = await readDecision();
  expect(before).toEqual(
    expect.arrayContaining([
      '$1,000.00',
      'Within the $500.00 confirmed.',
      'No paying with housing money',
    ]),
  );

  await phone.sql(
    "UPDATE debts SET confirmedBalance = 1, dueDate = '2028-01-01'",
  );
  await phone.sql(
    "UPDATE settings SET currency = 'JPY', exponent = 0, minBasicBalance = 5",
  );
  await phone.sql('UPDATE rules SET enabled = 0');
  await phone.sql('DELETE FROM evidence');
  phone.set({ now: Date.parse('2028-06-01T12:00Z') });
  await restart(phone);

  const note = 'Its amounts are in USD, your currency at the time.';
  const after = await readDecision();
  expect(after).toContain(note);
  expect(after.filter(text => text !== note)).toEqual(before);
  expect(results()).toBe('Pass Pass Pass Pass Pass');
  await press('Record payment');
  expect(shown('Amount paid')).toBe('');
});
