import { screen, within } from '@testing-library/react-native';
import {
  launchWith,
  pickDate,
  press,
  settle,
  tapNotification,
} from '../support/app';
import { PHOTO } from '../support/phone';
import {
  aContact,
  aDebt,
  aDecision,
  aPayment,
  NOW,
  evidenceWithFiles,
  someEvidence,
  someSettings,
} from '../support/records';
import { planted } from '../support/log';

const debt = aDebt();
const column = name => within(screen.getByLabelText(name));
const sees = text => expect(screen.getByText(text)).toBeVisible();

async function openDebt(fields = {}, records = {}, options) {
  const debts = [aDebt({ id: debt.id, ...fields })];
  const phone = await launchWith({ debts, ...records }, options);
  await tapNotification(debt.id);
  return phone;
}

test('each field sits in its column: 0 is a value, and a flagged blank shows', async () => {
  await openDebt({
    confirmedBalance: 0,
    disputedAmount: 500,
    dueDate: '2027-03-25',
    reviewFlags: ['dueDate', 'originalAmount'],
  });
  expect(screen.getByLabelText('Confirmed')).toHaveTextContent(
    'ConfirmedBalance on Jan 1, 2026$0.00Disputed portion$5.00',
  );
  expect(screen.getByLabelText('Needs review')).toHaveTextContent(
    'Needs reviewDue dateMar 25, 2027Original amountNot entered',
  );
  sees('Under review');
});

test('a blank disputed portion is not listed', async () => {
  await openDebt();
  expect(screen.getByLabelText('Confirmed')).toHaveTextContent(
    'ConfirmedBalance on Jan 1, 2026$500.00',
  );
});

test('a debt that is only a name confirms nothing, and each empty section is one line', async () => {
  await openDebt({ confirmedBalance: null });
  expect(column('Confirmed').getByText('Nothing')).toBeVisible();
  expect(screen.getAllByText('None yet')).toHaveLength(4);
  ['Add contact', 'Add evidence', 'Record payment', 'Add charge'].forEach(sees);
  expect(screen.queryByText(/reminder|Notes|Repeats/i)).toBeNull();
});

test('optional details show as they were typed', async () => {
  const notes = '<b>x</b> {{name}} $t(common.back)';
  await openDebt({
    notes,
    collector: 'Northgate',
    reference: 'AE-42',
    priority: true,
    respondBy: '2027-03-20',
    dueDate: '2027-03-25',
    repeat: 'monthly',
  });
  [
    notes,
    'Northgate · AE-42',
    'Priority debt',
    'Respond by Mar 20',
    'Monthly',
  ].forEach(sees);
});

test('a settled debt is not said to repeat, or to need a reply', async () => {
  await openDebt({
    dueDate: '2027-03-25',
    respondBy: '2027-03-20',
    repeat: 'monthly',
    settled: true,
  });
  expect(screen.queryByText(/Repeats|Respond by/)).toBeNull();
});

test('the opening figures are not listed twice, and the Timeline has them', async () => {
  await openDebt({ disputedAmount: 500 });
  expect(screen.queryByText(/stated/)).toBeNull();
  await press('Timeline: Payments and charges');
  ['Balance stated', 'Dispute stated'].forEach(sees);
});

test('a pause says what it is not, and can be ended', async () => {
  const phone = await openDebt({ pausedUntil: '2027-03-20' });
  ['Paused until Mar 20', /creditor is not told/].forEach(sees);
  await press('Resume');
  sees('Active');
  expect(await phone.read('debts')).toMatchObject([{ pausedUntil: null }]);
});

test('a debt is settled and reopened, and a failed write says so', async () => {
  const phone = await openDebt();
  phone.failNext('repository.write');
  await press('Mark settled');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  sees('Active');
  await press('Mark settled');
  sees('Settled on Mar 8, 2027');
  await press('Reopen');
  sees('Active');
});

test('the figures do not wait for the history', async () => {
  const phone = await launchWith({ debts: [debt], contacts: [aContact(debt)] });
  const release = phone.holdNext('repository.read');
  await tapNotification(debt.id);
  sees('$500.00');
  expect(screen.getByLabelText('Loading')).toBeVisible();
  await settle(release);
  sees('Call · Neutral');
});

test('a history that could not be read can be tried again', async () => {
  const phone = await launchWith({ debts: [debt] });
  phone.failNext('repository.read');
  await tapNotification(debt.id);
  sees(/could not be read/);
  await press('Try again');
  sees('Contact log');
});

test('unreadable rows are named, and their lists are not called empty', async () => {
  const phone = await launchWith({
    debts: [debt],
    contacts: [aContact(debt)],
    evidence: [someEvidence(debt)],
    decisions: [aDecision(debt)],
    payments: [aPayment(debt)],
  });
  for (const table of ['contacts', 'evidence', 'decisions', 'payments']) {
    await phone.sql(`UPDATE ${table} SET id = '?'`);
  }
  await tapNotification(debt.id);
  expect(screen.getAllByText(/1 \w+ can’t be read/)).toHaveLength(4);
  expect(screen.queryByText('None yet')).toBeNull();
});

test('a decision keeps its currency and opens, and no photo is drawn', async () => {
  await openDebt(
    {},
    {
      decisions: [aDecision(debt, { currency: 'JPY', exponent: 0 })],
      ...evidenceWithFiles(debt, ['a.jpg']),
      photos: { 'a.jpg': PHOTO },
    },
  );
  sees('E1 January statement');
  expect(screen.UNSAFE_queryAllByType('Image')).toEqual([]);
  await press(/¥10,000/);
  sees('Basic expenses');
});

test('2,000 contacts show as two rows, then a chart in words and a list of what fits', async () => {
  const contacts = Array.from({ length: 2000 }, (_, day) =>
    aContact(debt, { at: NOW - day * 864e5, pressure: day < 2 ? 4 : 0 }),
  );
  await openDebt({}, { contacts });
  expect(screen.getAllByText('Call · Neutral')).toHaveLength(2);
  await press('See all 2,000: Contact log');
  ['54 at pressure 0–1', '2 at pressure 4–5'].forEach(sees);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    /Week from Mar 2: 5 at pressure 0–1, 2 at pressure 4–5\.$/,
  );
  sees(/^Mar 5,/);
  expect(screen.getAllByText('Call · Neutral').length).toBeLessThan(50);
});

test('a reminder for a debt that has gone leads on to the list', async () => {
  await launchWith({ debts: [debt] });
  await tapNotification('gone');
  sees('This debt is no longer here');
  await press('See your debts');
  sees('Alder Energy');
});

test('a payment’s draft opens its sheet from Home', async () => {
  const fields = { note: 'At the desk' };
  await launchWith({
    debts: [debt],
    drafts: [{ id: `payments:${debt.id}:`, debtId: debt.id, fields }],
  });
  await press('Continue');
  expect(screen.getByDisplayValue('At the desk')).toBeVisible();
});

describe('with reminders on', () => {
  const on = { settings: [someSettings({ remindersOn: true })] };
  const dueDate = '2027-03-25';

  test.each([
    [{ dueDate }, 'granted', 'Set for Mar 23, 2027, 09:00'],
    [{ respondBy: dueDate }, 'granted', 'Respond-by reminder'],
    [{ dueDate: '2027-03-09' }, 'granted', 'Set for Mar 9, 2027, 09:00'],
    [{ dueDate: '2027-03-07' }, 'granted', /No reminder is set.*has passed/],
    [{ dueDate }, 'refused', /No reminder is set.*not allowed/],
  ])('%j, %s: %s', async (fields, notifications, sentence) => {
    await openDebt(fields, on, { notifications });
    expect(screen.getByText(sentence)).toBeVisible();
  });

  test.each([{}, { dueDate, settled: true }])(
    'with no date to remind of, reminders are not mentioned: %j',
    async fields => {
      await openDebt(fields, on);
      expect(screen.queryByText(/^(Reminder|No reminder|Set for)/)).toBeNull();
    },
  );

  test('nothing is claimed between a save and its reconcile', async () => {
    const phone = await openDebt({ dueDate }, on);
    await press('Edit');
    await pickDate('Due date', '2027-04-10');
    const release = phone.holdNext('scheduler.schedule');
    await press('Save debt');
    sees('Apr 10, 2027');
    expect(screen.queryByText(/No reminder|Set for/)).toBeNull();
    await settle(release);
    sees('Set for Apr 8, 2027, 09:00');
  });

  test('a scheduler that keeps throwing is owned up to', async () => {
    const phone = await openDebt({}, on);
    await press('Edit');
    await pickDate('Due date', dueDate);
    jest
      .spyOn(phone.services.scheduler, 'schedule')
      .mockRejectedValue(planted(new Error('No alarms')));
    await press('Save debt');
    expect(screen.getByText(/phone did not accept it/)).toBeVisible();
  });
});
