import { screen } from '@testing-library/react-native';
import { pickDate, press, restart, type } from '../support/app';
import {
  aContact,
  aDebt,
  aSentLetter,
  NOW,
  someSettings,
} from '../support/records';
import { chooseChannel, lacks, openDebt, pressEach, sees } from './support';

const DAY = 86_400_000;
const debt = aDebt();
const letter = aSentLetter(debt, { at: NOW - 34 * DAY, checkOn: '2027-03-04' });
const NO_ANSWER = 'No answer to your letter of Feb 2';
const tick = () =>
  screen.getByRole('checkbox', { name: 'This answers my letter of Feb 2' });
const waits = async phone => (await phone.read('debts'))[0].waits;

test('a sent letter needs no tone, and from its day Home and a reminder say that no answer has come', async () => {
  const settings = [someSettings({ remindersOn: true })];
  const phone = await openDebt(
    { debts: [debt], settings },
    { notifications: 'granted' },
  );
  await pressEach('Add contact', 'Hostile', 'I contacted them');
  await chooseChannel('Letter');
  ['Tone', 'Pressure level', 'Missed call'].forEach(lacks);
  await type('What you wrote', 'I dispute this');
  await pickDate('Check for an answer on', '2027-03-07');
  await press('Save contact');
  sees(/Choose the day of this contact or a later one/);
  await pickDate('Check for an answer on', '2027-04-07');
  await press('Save contact');
  sees('Mar 8 · Check for an answer on Apr 7');
  expect(await phone.read('contacts')).toMatchObject([
    { direction: 'sent', tone: null, pressure: null },
  ]);
  expect(await phone.read('reminders')).toMatchObject([
    { fireAt: Date.parse('2027-04-07T09:00Z') },
  ]);

  phone.set({ now: NOW + 29 * DAY });
  await restart(phone);
  lacks(/No answer/);
  phone.set({ now: NOW + 30 * DAY });
  await restart(phone);
  await pressEach(
    /No answer to your letter of Mar 8/,
    'Log the answer',
    'Calm',
    '0',
    'Save contact',
  );
  sees('Mar 8 · Answered on Apr 7');
  await press('Back');
  lacks(/No answer/);
});

test('another call is no answer to a letter, unless it is ticked as one', async () => {
  const phone = await openDebt({ debts: [debt], contacts: [letter] });
  await pressEach('Add contact', 'Hostile', '5');
  expect(tick()).not.toBeChecked();
  await press('Save contact');
  sees(NO_ANSWER);
  await pressEach(/Call · Hostile/, /This answers/, 'Save contact');
  expect(await waits(phone)).toEqual([]);
  await pressEach(/Call · Hostile/, 'Delete contact', 'Delete');
  sees(NO_ANSWER);
});

test('their letter starts as the answer, but not when it is older than the user’s', async () => {
  const phone = await openDebt({ debts: [debt], contacts: [letter] });
  await pressEach('Add contact', 'Calm', '0');
  await chooseChannel('Letter');
  expect(tick()).toBeChecked();
  await pickDate('Date and time', '2027-02-01T10:00');
  await press('Save contact');
  expect(await waits(phone)).toHaveLength(1);
});

test('a dismissed wait claims no answer, and a new day starts it again', async () => {
  const phone = await openDebt({ debts: [debt], contacts: [letter] });
  await press('Dismiss');
  lacks(/No answer|Answered/);
  await press(/Letter sent/);
  await pickDate('Check for an answer on', '2027-03-20');
  await press('Save contact');
  expect(await waits(phone)).toMatchObject([{ checkOn: '2027-03-20' }]);
  await pressEach(/Letter sent/, 'Delete contact', 'Delete');
  expect(await waits(phone)).toEqual([]);
});

test('"I have replied" keeps both dates, and deleting the reply gives the date back', async () => {
  const respondBy = '2027-03-20';
  const phone = await openDebt({ debts: [{ ...debt, respondBy }] });
  await pressEach('I have replied', 'Close');
  expect(await phone.read('debts')).toMatchObject([{ respondBy }]);
  await pressEach('I have replied', 'Save contact');
  sees('Mar 8 · Reply was due by Mar 20');
  expect(await phone.read('contacts')).toMatchObject([
    { direction: 'sent', at: NOW, respondBy },
  ]);
  expect(await phone.read('debts')).toMatchObject([{ respondBy: null }]);
  await pressEach(/Letter sent/, 'Delete contact', 'Delete');
  expect(await phone.read('debts')).toMatchObject([{ respondBy }]);
});

test('a contact from version 1 keeps having no direction through an edit', async () => {
  const old = aContact(debt, {
    direction: null,
    confirmedResponse: 'Pay or else',
  });
  const phone = await openDebt({ debts: [debt], contacts: [old] });
  sees('“Pay or else”');
  await press(/Call · Neutral/);
  expect(
    screen.queryByRole('radio', { name: /contacted/, checked: true }),
  ).toBeNull();
  await pressEach('Hostile', 'Save contact');
  expect(await phone.read('contacts')).toEqual([{ ...old, tone: 'hostile' }]);
});

test('a missed call needs only its time, and keeps nothing that is out of sight', async () => {
  const phone = await openDebt({ debts: [debt], contacts: [letter] });
  await pressEach('Add contact', /This answers/);
  await type('Amount mentioned', 'lots');
  await press('Missed call');
  await pickDate('Date and time', '2027-03-08T07:40');
  await press('Save contact');
  expect((await phone.read('contacts'))[1]).toMatchObject({
    at: Date.parse('2027-03-08T07:40Z'),
    missed: true,
    tone: null,
    amountMentioned: null,
    answerTo: [],
  });
});
