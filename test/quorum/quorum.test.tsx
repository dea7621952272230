import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import {
  launchWith,
  pickDate,
  press,
  settle,
  shown,
  type,
  wait,
} from '../support/app';
import {
  openQuorum,
  outcome,
  propose,
  results,
  soundDebt,
} from '../support/quorum';
import { aContact, aRule, someEvidence } from '../support/records';

const tick = () =>
  screen.getByRole('checkbox', { name: 'Date agreed in writing' });

test('with no unsettled debt it offers to add one', async () => {
  await openQuorum(soundDebt({ settled: true }));
  expect(screen.getByText('No debt to pay')).toBeVisible();
  await press('Add debt');
  expect(screen.getByLabelText('Creditor')).toBeVisible();
});

test('there is no outcome, and nothing to save, without a payment and a source', async () => {
  const phone = await openQuorum();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  await type('Available funds', '1000');
  await type('Proposed payment', '0');
  expect(results()).toBe('Unknown Unknown Pass Pass Pass');
  await press('Save decision');
  expect(screen.getByText('Enter an amount above 0.')).toBeVisible();
  expect(screen.getByText(/Choose where the money/)).toBeVisible();
  await type('Proposed payment', '100');
  expect(outcome()).toBeNull();
  expect(await phone.read('decisions')).toEqual([]);
});

test('results follow the typing, and only a changed outcome is announced', async () => {
  const phone = await openQuorum();
  await propose({ payment: '212.30', funds: '512.30' });
  expect(results()).toBe('Pass Pass Pass Pass Pass');
  await type('Proposed payment', '212.29', { stay: true });
  await type('Proposed payment', '212.31', { stay: true });
  expect(results()).toBe('Fail Pass Pass Pass Pass');
  expect(phone.announced).toEqual([
    'Payment can be considered',
    'Pausing is advisable',
  ]);
});

test('a balance of 0 and funds of 0 fail, and are not unknown', async () => {
  await openQuorum(soundDebt({ confirmedBalance: 0 }));
  await propose({ funds: '0' });
  expect(results()).toBe('Fail Fail Pass Pass Pass');
});

test.each(['1.000', 'plenty', '-5'])(
  'funds of %s give no outcome and no decision',
  async funds => {
    const phone = await openQuorum();
    await propose({ funds });
    expect(outcome()).toBeNull();
    expect(screen.getByText(/funds can’t be read/)).toBeVisible();
    await press('Save decision');
    expect(await phone.read('decisions')).toEqual([]);
    expect(shown('Available funds')).toBe(funds);
  },
);

test('failures, warnings and reminders show even when data is missing', async () => {
  const debt = soundDebt({ disputedAmount: 45000 });
  await openQuorum(debt, {
    contacts: [aContact(debt, { tone: 'hostile' })],
    rules: [aRule(), aRule({ text: 'Ask Sam', enabled: false })],
  });
  await propose({ funds: '', source: 'Borrowed' });
  expect(outcome()).toBe('Data is missing');
  expect(results()).toBe('Unknown Fail Pass Fail Pass');
  expect(screen.getAllByText(/^No (promising|covering|new debt)/)).toHaveLength(
    3,
  );
  for (const fact of [
    'Failed: Confirmed balance, Contact pressure',
    'Unknown: Basic expenses',
    '3 rule warnings',
  ]) {
    expect(screen.getByText(fact)).toBeVisible();
  }
  expect(screen.getByText('Sleep on it first')).toBeVisible();
  expect(screen.queryByText('Ask Sam')).toBeNull();
});

test('each unknown row leads to what is missing, and back to the same inputs', async () => {
  const debt = soundDebt({ dueDate: null, reviewFlags: ['confirmedBalance'] });
  const phone = await openQuorum(debt, { evidence: [] });
  await press('Enter funds');
  expect(phone.callsTo('screenReader.focus')).toHaveLength(1);
  await propose();
  await press('Date agreed in writing');
  expect(results()).toBe('Pass Unknown Unknown Pass Unknown');

  await press('Review balance');
  await press('Confirmed balance: Needs review');
  await press('Save debt');
  await press('Add due date');
  await pickDate('Due date', '2027-03-09');
  await press('Save debt');
  await press('Add evidence');
  await type('Title', 'March statement');
  await press('Save evidence');

  expect(results()).toBe('Pass Pass Pass Pass Pass');
  expect(shown('Proposed payment')).toBe('$100.00');
  expect(outcome()).toBe('Payment can be considered');
});

test('deleting the debt on the way leaves without a question about its quorum', async () => {
  await openQuorum(soundDebt({ dueDate: null }));
  await propose();
  await press('Add due date');
  await press('Delete debt');
  await press('Delete');
  expect(screen.getByText('No debts yet')).toBeVisible();
});

test('unreadable contacts and evidence are unknown, and a failed read can be retried', async () => {
  const debt = soundDebt();
  const phone = await launchWith({
    debts: [debt],
    contacts: [aContact(debt)],
    evidence: [someEvidence(debt)],
  });
  await phone.sql("UPDATE contacts SET tone = 'odd'");
  await phone.sql("UPDATE evidence SET type = 'odd'");
  phone.failNext('repository.read');
  await press('Run quorum');
  await propose();
  expect(outcome()).toBeNull();
  await press('Try again');
  expect(results()).toBe('Pass Pass Pass Unknown Unknown');
  expect(screen.getByText('1 contact could not be read.')).toBeVisible();
});

test('among several debts none is preselected, and the tick does not pass between them', async () => {
  const due = { dueDate: '2027-03-09' };
  await launchWith({
    debts: [soundDebt(due), soundDebt({ ...due, creditor: 'Harbor' })],
  });
  await press('Run quorum');
  expect(screen.getByRole('heading', { name: 'Choose a debt' })).toBeVisible();
  await press('Close');
  await propose();
  expect(outcome()).toBeNull();

  await press('Choose a debt');
  await press(/Alder/);
  await press('Date agreed in writing');
  expect(results()).toBe('Pass Pass Pass Pass Unknown');
  await press('Change debt');
  await press(/Harbor/);
  expect(tick()).not.toBeChecked();
  expect(results()).toBe('Pass Pass Fail Pass Unknown');
});

test('leaving unsaved inputs asks first, and the next run starts blank', async () => {
  await openQuorum();
  await propose();
  await press('Date agreed in writing');
  await press('Back');
  await press('Keep editing');
  expect(shown('Available funds')).toBe('$1,000.00');
  await press('Back');
  await press('Discard');
  await press('Run quorum');
  expect(shown('Available funds')).toBe('');
  expect(tick()).not.toBeChecked();
});

test('what is at stake is said with the outcome, and does not change it', async () => {
  const phone = await openQuorum(
    soundDebt({ priority: true, respondBy: '2027-03-22' }),
  );
  await propose();
  const stakes = /priority debt.*respond-by date, Mar 22.*free debt advice/;
  expect(screen.getByText(stakes)).toBeVisible();
  expect(phone.announced.at(-1)).toMatch(stakes);
  expect(outcome()).toBe('Payment can be considered');
});

test('Pause says what it is not, keeps the inputs and saves no decision', async () => {
  const phone = await openQuorum();
  await propose();
  phone.failNext('repository.write');
  await press('Pause');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await press('Pause');
  expect(screen.getByText('Paused until Mar 22')).toBeVisible();
  expect(screen.getByText(/exists only in this app/)).toBeVisible();
  expect(await phone.read('decisions')).toEqual([]);
  await press('Save decision');
  expect(await phone.read('decisions')).toMatchObject([
    { proposedAmount: 10000 },
  ]);
  expect(await phone.read('debts')).toMatchObject([
    { pausedUntil: '2027-03-22' },
  ]);
  await press('Resume');
  expect(await phone.read('debts')).toMatchObject([{ pausedUntil: null }]);
});

test('a pause is not shortened until the new day has been shown', async () => {
  const phone = await openQuorum(soundDebt({ pausedUntil: '2027-04-30' }));
  const lastDay = async () => (await phone.read('debts'))[0].pausedUntil;
  await press('Pause');
  expect(screen.getByText(/until Apr 30.*would end on Mar 22/)).toBeVisible();
  await press('Cancel');
  expect(await lastDay()).toBe('2027-04-30');
  await press('Pause');
  await press('Pause until Mar 22');
  expect(await lastDay()).toBe('2027-03-22');
});

test('a pause outlasts settling and reopening the debt', async () => {
  await launchWith({ debts: [soundDebt({ pausedUntil: '2027-03-20' })] });
  await press('Debts');
  await press(/Alder Energy/);
  await press('Mark settled');
  expect(screen.queryByText('Paused until Mar 20')).toBeNull();
  await press('Reopen');
  expect(screen.getByText('Paused until Mar 20')).toBeVisible();
});

test('a settled debt is said to be settled, beside the outcome', async () => {
  const debt = soundDebt({ settled: true, priority: true });
  const phone = await launchWith({
    debts: [debt],
    evidence: [someEvidence(debt)],
  });
  await press('Debts');
  await press(/Alder Energy/);
  await press('Run quorum');
  await propose();
  expect(screen.getByText('This debt is marked as settled.')).toBeVisible();
  expect(phone.announced.at(-1)).toBe(
    'Payment can be considered. This debt is marked as settled.',
  );
});

test('of two debts to one creditor, the one being checked is named by its reference', async () => {
  await launchWith({
    debts: ['GAS-1', 'POWER-2'].map(reference => soundDebt({ reference })),
  });
  await press('Run quorum');
  await press(/POWER-2/);
  expect(screen.getByText('Alder Energy · POWER-2')).toBeVisible();
});

test('the checks and a pause follow midnight while the screen stays open', async () => {
  const debt = soundDebt({ dueDate: '2027-03-11', pausedUntil: '2027-03-08' });
  const at = Date.parse('2027-03-01T10:00Z');
  await openQuorum(
    debt,
    { contacts: [aContact(debt, { at, pressure: 5 })] },
    { now: Date.parse('2027-03-08T23:59Z') },
  );
  await propose();
  expect(results()).toBe('Pass Pass Pass Fail Pass');
  expect(screen.getByText('Paused until Mar 8')).toBeVisible();
  await wait(60_000);
  expect(results()).toBe('Pass Pass Fail Pass Pass');
  expect(screen.queryByText(/Paused until/)).toBeNull();
});

describe('on a short phone', () => {
  const window = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({
      window: { ...window, width: 360, height: 640, fontScale: 1 },
    }),
  );
  afterAll(() => Dimensions.set({ window }));

  test('the outcome moves under the fields while the keyboard is up', async () => {
    await openQuorum();
    await propose();
    const first = () =>
      screen.getAllByText(/^(Basic expenses|Payment can be)/)[0];
    const keyboard = event =>
      settle(() =>
        DeviceEventEmitter.emit(event, {
          endCoordinates: { screenY: 380, height: 260 },
        }),
      );
    await keyboard('keyboardDidShow');
    expect(first()).toHaveTextContent('Payment can be considered');
    await keyboard('keyboardDidHide');
    expect(first()).toHaveTextContent('Basic expenses');
  });
});
