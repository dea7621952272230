// One scenario for each row of test/cases/dates.tsv, which gives its zone and local time.
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import {
  comeBack,
  launch,
  launchWith,
  leave,
  pickDate,
  press,
  shown,
  type,
  wait,
} from '../support/app';
import { createPhone } from '../support/phone';
import { openQuorum, soundDebt } from '../support/quorum';
import { aContact, someSettings } from '../support/records';

/** A time on the phone's own clock. */
const local = text => new Date(text.replace(' ', 'T')).getTime();
const fireTimes = async phone =>
  (await phone.reminders()).map(({ fireAt }) => new Date(fireAt).toISOString());

async function addDebtDue(day, reminderLeadDays, options) {
  const settings = [someSettings({ remindersOn: true, reminderLeadDays })];
  const phone = await launchWith({ settings }, options);
  await press('Add debt');
  await type('Creditor', 'Alder Energy');
  await pickDate('Due date', day);
  await press('Save debt');
  return phone;
}

const dueCheck = result => async options => {
  await openQuorum(soundDebt({ dueDate: '2027-03-15' }), {}, options);
  expect(screen.getByLabelText(`Realistic due date: ${result}`)).toBeVisible();
};

const pressureCheck = (pressure, time, result) => async options => {
  const debt = soundDebt();
  const contacts = [aContact(debt, { pressure, at: local(time) })];
  await openQuorum(debt, { contacts }, options);
  expect(screen.getByLabelText(`Contact pressure: ${result}`)).toBeVisible();
};

async function pickedDayStays(options) {
  const phone = await addDebtDue('2027-04-01', 2, options);
  expect(await phone.read('debts')).toMatchObject([{ dueDate: '2027-04-01' }]);
  const expectApril = () =>
    expect(screen.getAllByText(/Apr 1\b/)[0]).toBeVisible();
  expectApril();
  await press('Run quorum');
  expect(screen.getByText(/^Due Apr 1, \d+ days/)).toBeVisible();
  await press('Back');
  await press('Back');
  expectApril();
  await press('Debts');
  expectApril();
  await press('Settings');
  await press(/Export summary/);
  await press('Share');
  await press('CSV');
  await press('Share');
  await press('PDF');
  await press('Share');
  expect(phone.shared.map(({ text }) => text)).toEqual([
    expect.stringContaining('Apr 1, 2027'),
    expect.stringContaining('2027-04-01'),
    expect.stringContaining('Apr 1, 2027'),
  ]);
}

async function setupStartsToday(options) {
  await launch(createPhone(options));
  expect(shown('Start date')).toBe('2027-03-20');
}

async function reminderOnClockChange(options) {
  const phone = await addDebtDue('2027-03-30', 2, options);
  expect(await fireTimes(phone)).toEqual(['2027-03-28T07:00:00.000Z']);
}

async function reminderAlreadyPast(options) {
  const phone = await addDebtDue('2027-05-04', 0, options);
  expect(await phone.read('debts')).toHaveLength(1);
  expect(phone.callsTo('scheduler.schedule')).toEqual([]);
  expect(screen.getByText(/No reminder is set/i)).toBeVisible();
}

async function pauseOverLeapDay(options) {
  const phone = await openQuorum(soundDebt(), {}, options);
  await press('Pause');
  expect(await phone.read('debts')).toMatchObject([
    { pausedUntil: '2028-03-05' },
  ]);
  await press('Back');
  await press('Debts');
  phone.set({ now: local('2028-03-05 23:58') });
  await wait(60_000);
  const card = () => screen.getByRole('button', { name: /Alder Energy/ });
  expect(card()).toHaveTextContent(/Paused/);
  await wait(60_000);
  expect(card()).toHaveTextContent(/Active/);
}

async function reminderFollowsTravel(options, timeZone) {
  const phone = await addDebtDue('2027-07-10', 1, options);
  expect(await fireTimes(phone)).toEqual(['2027-07-09T00:00:00.000Z']);
  await leave();
  phone.set({ region: { timeZone } });
  await comeBack();
  expect(screen.getByText('Jul 10, 2027')).toBeVisible();
  expect(await fireTimes(phone)).toEqual(['2027-07-09T16:00:00.000Z']);
}

const SCENARIOS = [
  pickedDayStays,
  setupStartsToday,
  dueCheck('Pass'),
  dueCheck('Fail'),
  pressureCheck(4, '2027-06-03 00:10', 'Fail'),
  pressureCheck(5, '2027-06-02 23:50', 'Pass'),
  reminderOnClockChange,
  reminderAlreadyPast,
  pauseOverLeapDay,
  reminderFollowsTravel,
];

const rows = readFileSync('test/cases/dates.tsv', 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line, index) => [...line.split('\t'), SCENARIOS[index]]);

test.each(rows)(
  '%s at %s, %s: %s',
  (zones, time, _given, _expected, scenario) => {
    const [timeZone, laterZone] = zones.split(', then ');
    global.setTimeZone(timeZone);
    return scenario({ region: { timeZone }, now: local(time) }, laterZone);
  },
);
