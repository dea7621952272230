// Half-finished work meeting another feature: a draft, the lock, a reminder, a journey abroad.
import { screen } from '@testing-library/react-native';
import { PIN } from '../../dev/sample/secrets';
import { enterPins } from '../safety/backup/screens';
import { phoneWithCode } from '../safety/backup/support';
import {
  comeBack,
  launch,
  launchWith,
  leave,
  press,
  restart,
  tapNotification,
  type,
  wait,
} from '../support/app';
import { aDebt } from '../support/records';

const DAY = 86_400_000;
const heading = name => screen.queryByRole('heading', { name });

async function openDebt(fields, options) {
  const other = aDebt({ creditor: 'Pine Lettings' });
  const phone = await launchWith(
    { debts: [aDebt({ dueDate: '2027-03-25', ...fields }), other] },
    options,
  );
  await press(/Alder Energy/);
  return { phone, other };
}

async function pay(amount) {
  await press('Record payment');
  await type('Amount paid', amount);
  await press('Save payment');
  await wait(1000);
}

test('a reset from the lock carries no typed text into the new record', async () => {
  const phone = await launch(await phoneWithCode({}, { lockOn: true }));
  await enterPins(PIN);
  await press('Add debt');
  await type('Creditor', 'Secret Loans');
  await leave();
  await wait(60_000);
  await comeBack();
  await press('Forgot PIN?');
  await press('Reset data');
  await type('Type RESET to confirm', 'RESET');
  await press('Delete everything');
  expect(await phone.read('drafts')).toEqual([]);
});

test.each([
  ['Discard', '2027-03-20', ''],
  ['Continue', '2027-03-08', 'Billing'],
])(
  'an old draft is asked about before a new contact: %s',
  async (answer, day, person) => {
    const { phone } = await openDebt();
    await press('Add contact');
    await type('Person', 'Billing');
    await leave();
    await restart(phone);
    await wait(12 * DAY);
    await press(/^\$500\.00 Alder Energy/);
    await press('Add contact');
    await press(answer);
    await press('Hostile');
    await press('5');
    await press('Save contact');
    const [contact] = await phone.read('contacts');
    expect([
      new Date(contact.at).toISOString().slice(0, 10),
      contact.person,
    ]).toEqual([day, person]);
  },
);

test('an amount typed on a call is kept once its sheet is open', async () => {
  const phone = await launchWith({ debts: [aDebt()] });
  await press('On a call');
  await type('Amount mentioned', '740');
  await press('Log this call');
  await leave();
  await restart(phone);
  await press('Continue');
  expect(screen.getByDisplayValue('$740.00')).toBeVisible();
});

test('a tapped reminder asks before it closes a changed form', async () => {
  const { other } = await openDebt();
  await press('Edit');
  await type('Confirmed balance', '450');
  await tapNotification(other.id);
  await press('Keep editing');
  expect(screen.getByDisplayValue('$450.00')).toBeVisible();
  await tapNotification(other.id);
  await press('Discard');
  expect(heading('Pine Lettings')).toBeVisible();
  await press('Back');
  expect(heading('Fernfold')).toBeVisible();
});

test('a tapped reminder waits for an open sheet', async () => {
  const { other } = await openDebt();
  await press('Add contact');
  await tapNotification(other.id);
  expect(
    screen.queryByText('Pine Lettings', { includeHiddenElements: true }),
  ).toBeNull();
  await press('Close');
  expect(heading('Pine Lettings')).toBeVisible();
});

test('deleting a debt from the plan returns to the plan', async () => {
  await launchWith({ debts: [aDebt({ confirmedBalance: null })] });
  await press(/^Monthly plan/);
  await type('Income', '2000');
  await press('Save plan');
  await press(/Alder Energy/);
  await press('Delete debt');
  await press('Delete');
  expect(screen.getByText(/no debts to plan for/)).toBeVisible();
});

test('a weekly date that turns monthly keeps the day it has reached', async () => {
  await openDebt(
    { dueDate: '2027-02-28', repeat: 'weekly' },
    { now: Date.parse('2027-02-28T12:00Z') },
  );
  await pay('10');
  await press('Edit');
  await press('Monthly');
  await press('Save debt');
  await pay('10');
  expect(screen.getByText('Due on Apr 7')).toBeVisible();
});

test('a payment can be edited after flying west', async () => {
  const { phone } = await openDebt(
    {},
    {
      now: Date.parse('2027-03-09T01:00Z'),
      region: { timeZone: 'Asia/Tokyo' },
    },
  );
  await pay('10');
  phone.set({ region: { timeZone: 'America/Los_Angeles' } });
  await comeBack();
  await press(/^Payment/);
  await type('Note', 'By card');
  await press('Save payment');
  expect(await phone.read('payments')).toMatchObject([
    { paidOn: '2027-03-09', note: 'By card' },
  ]);
});

test('a tapped reminder keeps the inputs of a quorum under another screen', async () => {
  const { other } = await openDebt();
  await press('Run quorum');
  await type('Proposed payment', '50');
  await press('Add evidence');
  await tapNotification(other.id);
  expect(heading('Pine Lettings')).toBeVisible();
  await press('Back');
  expect(screen.getByDisplayValue('$50.00')).toBeVisible();
});
