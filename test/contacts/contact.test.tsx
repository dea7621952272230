import { screen } from '@testing-library/react-native';
import { BLANK_CONTACT } from '@/domain/records';
import {
  launchWith,
  leave,
  pickDate,
  press,
  pressTwice,
  restart,
  tapNotification,
  type,
  wait,
} from '../support/app';
import { aContact, aDebt, NOW } from '../support/records';
import { chooseChannel } from './support';

const debt = aDebt();

async function openDebt(contacts = [], options) {
  const phone = await launchWith({ debts: [debt], contacts }, options);
  await tapNotification(debt.id);
  return phone;
}

async function startContact(tone = 'Insistent') {
  await press('Add contact');
  await press(tone);
  await press('4');
}

test('a contact is saved once, and its amount never changes the balance', async () => {
  const phone = await openDebt();
  const words = '<b>x</b> {{words}} $t(common.back)';
  await pressTwice('Add contact');
  await chooseChannel('Letter');
  await press('Calm');
  await press('0');
  await type('Person', ' Billing team ');
  await type('Amount mentioned', '709,50', { stay: true });
  expect(screen.getByText(/\$209\.50 above the balance/)).toBeVisible();
  await type('Confirmed response', words);
  await pressTwice('Save contact');
  expect(await phone.read('contacts')).toEqual([
    {
      ...BLANK_CONTACT,
      id: expect.any(String),
      debtId: debt.id,
      at: NOW,
      channel: 'letter',
      tone: 'calm',
      pressure: 0,
      person: 'Billing team',
      amountMentioned: 70950,
      confirmedResponse: words,
    },
  ]);
  expect(screen.getByText(`You: “${words}”`)).toBeVisible();
  expect(screen.getByText(/\$209\.50 above the balance/)).toBeVisible();
  expect(await phone.read('debts')).toEqual([debt]);
});

test('each bad or missing answer says what to change', async () => {
  const phone = await openDebt();
  await press('Add contact');
  await pickDate('Date and time', '2027-03-08T12:01');
  await type('Person', 'p'.repeat(81));
  await type('Amount mentioned', '1.234');
  await type('Confirmed response', 'r'.repeat(2001));
  await press('Save contact');
  for (const message of [
    /can’t be in the future/,
    /Choose the tone/,
    /Choose a pressure level/,
    /limit is 80/,
    /ambiguous/,
    /limit is 2,000/,
  ]) {
    expect(screen.getByText(message)).toBeVisible();
    expect(phone.announced.at(-1)).toMatch(message);
  }
  for (const time of ['', '1899-12-31T23:59']) {
    await pickDate('Date and time', time);
    expect(screen.getByText(/between 1900 and now/)).toBeVisible();
  }
  expect(await phone.read('contacts')).toEqual([]);
});

test('a failed write keeps the sheet, and can be tried again', async () => {
  const phone = await openDebt();
  await startContact();
  await wait(1000);
  phone.failNext('repository.write');
  await press('Save contact');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await press('Save contact');
  expect(await phone.read('contacts')).toMatchObject([{ pressure: 4 }]);
});

test('two contacts in one minute keep their order after a restart', async () => {
  const phone = await openDebt([], { now: NOW + 30_000 });
  await startContact('Calm');
  await press('Save contact');
  await wait(60_000);
  await startContact('Hostile');
  await pickDate('Date and time', '2027-03-08T12:00');
  await press('Save contact');
  await restart(phone, { tapping: debt.id });
  const titles = screen.getAllByText(/^Call ·/).map(row => row.props.children);
  expect(titles).toEqual(['Call · Hostile', 'Call · Calm']);
});

test('an edit moves the instant only when the time is changed', async () => {
  // The second 01:30 of the night on which the clocks went back.
  const contact = aContact(debt, { at: Date.parse('2026-11-01T06:30:42.5Z') });
  const region = { timeZone: 'America/New_York' };
  const phone = await openDebt([contact], { region });
  await press(/Call · Neutral/);
  await press('Save contact');
  await press(/Call · Neutral/);
  await press('Hostile');
  await press('Save contact');
  expect(await phone.read('contacts')).toEqual([
    { ...contact, tone: 'hostile' },
  ]);
  await press(/Call · Hostile/);
  await pickDate('Date and time', '2027-03-01T09:15');
  await press('Save contact');
  expect(await phone.read('contacts')).toMatchObject([
    { at: Date.parse('2027-03-01T14:15Z') },
  ]);
});

test('deleting asks first, and takes the draft along', async () => {
  const phone = await openDebt([aContact(debt)]);
  await press(/Call · Neutral/);
  await type('Person', 'Sam');
  await wait(1000);
  await press('Delete contact');
  await press('Cancel');
  expect(await phone.read('contacts')).toHaveLength(1);
  await press('Delete contact');
  await press('Delete');
  expect(screen.queryByText('Call · Neutral')).toBeNull();
  expect(await phone.read('contacts')).toEqual([]);
  expect(await phone.read('drafts')).toEqual([]);
});

test('closing a changed sheet asks first', async () => {
  const phone = await openDebt();
  await startContact();
  await wait(1000);
  await press('Close');
  await press('Keep editing');
  expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
  await press('Close');
  await press('Discard');
  expect(await phone.read('drafts')).toEqual([]);
});

test('a draft keeps its moment, also in another time zone', async () => {
  const phone = await openDebt();
  await startContact();
  await leave();
  phone.set({ now: NOW + 36e5, region: { timeZone: 'America/Chicago' } });
  await restart(phone);
  await press('Continue');
  await press('Save contact');
  expect(await phone.read('contacts')).toMatchObject([
    { at: NOW, tone: 'insistent' },
  ]);
  expect(await phone.read('drafts')).toEqual([]);
});

test.each([
  ['goes back to its contact', '', 1],
  ['is kept as a new contact if its own is unreadable', '?', 2],
])('the draft of an edit %s', async (_name, damage, rows) => {
  const phone = await openDebt([aContact(debt)]);
  await press(/Call · Neutral/);
  await press('Calm');
  await press('2');
  await leave();
  await phone.sql('UPDATE contacts SET tone = tone || ?', [damage]);
  await restart(phone);
  await press('Continue');
  await press('Save contact');
  expect(await phone.read('contacts')).toMatchObject([{ tone: 'calm' }]);
  expect(await phone.sql('SELECT id FROM contacts')).toHaveLength(rows);
  expect(await phone.read('drafts')).toEqual([]);
});

test('the full list shows an edit at once, and so does the detail behind it', async () => {
  const older = Array.from({ length: 3 }, () => aContact(debt));
  await openDebt([...older, aContact(debt, { channel: 'letter' })]);
  await press(/See all 4/);
  await press(/Letter · Neutral/);
  await press('Calm');
  await press('Save contact');
  expect(screen.getByText('Letter · Calm')).toBeVisible();
  await press('Back');
  expect(screen.getByText('Letter · Calm')).toBeVisible();
});
