import { screen } from '@testing-library/react-native';
import {
  comeBack,
  launchWith,
  pickDate,
  press,
  restart,
  tapNotification,
} from '../support/app';
import { aDebt, someSettings } from '../support/records';

const withReminders = debts =>
  launchWith({ settings: [someSettings({ remindersOn: true })], debts });

const times = async phone =>
  (await phone.reminders()).map(({ fireAt }) =>
    new Date(fireAt).toISOString().slice(5, 16),
  );

async function moveDueDate(day) {
  await press('Edit');
  await pickDate('Due date', day);
  await press('Save debt');
}

test('five edits leave one reminder, which names nothing; settling cancels it', async () => {
  const phone = await withReminders([aDebt({ dueDate: '2027-03-25' })]);
  await press(/Alder Energy/);
  for (const day of [1, 2, 3, 4, 5]) {
    await moveDueDate(`2027-04-1${day}`);
  }
  expect(await times(phone)).toEqual(['04-13T09:00']);
  expect(phone.callsTo('scheduler.schedule').at(-1)[2]).toMatchObject({
    title: 'Fernfold',
    body: 'A date that you noted is coming up.',
  });
  await press('Mark settled');
  expect(await times(phone)).toEqual([]);
  expect(await phone.read('reminders')).toEqual([]);
});

test('a paused debt keeps both of its reminders', async () => {
  const phone = await withReminders([
    aDebt({
      dueDate: '2027-03-25',
      respondBy: '2027-03-12',
      pausedUntil: '2027-03-30',
    }),
  ]);
  expect(await times(phone)).toEqual(['03-10T09:00', '03-23T09:00']);
});

test('only the nearest fifty are scheduled', async () => {
  const phone = await withReminders([
    aDebt({ dueDate: '2027-05-03' }),
    ...Array.from({ length: 50 }, () => aDebt({ dueDate: '2027-04-03' })),
  ]);
  expect(await times(phone)).toEqual(Array(50).fill('04-01T09:00'));
});

test('a scheduler that throws loses no save, and is tried again', async () => {
  const phone = await withReminders([aDebt({ dueDate: '2027-03-25' })]);
  await press(/Alder Energy/);
  phone.failNext('scheduler.schedule');
  await moveDueDate('2027-04-10');
  expect(await phone.read('debts')).toMatchObject([{ dueDate: '2027-04-10' }]);
  await comeBack();
  expect(phone.callsTo('scheduler.schedule')).toHaveLength(3);
  expect(await times(phone)).toEqual(['04-08T09:00']);
});

test('a tap opens its debt, from a cold start and while running', async () => {
  const [alder, harbor] = [aDebt(), aDebt({ creditor: 'Harbor Dental' })];
  const phone = await withReminders([alder, harbor]);
  await restart(phone, { tapping: harbor.id });
  expect(screen.getByRole('heading', { name: 'Harbor Dental' })).toBeVisible();
  await tapNotification(alder.id);
  expect(screen.getByRole('heading', { name: 'Alder Energy' })).toBeVisible();
});

test('having replied clears the respond-by date and its reminder', async () => {
  const phone = await withReminders([aDebt({ respondBy: '2027-03-25' })]);
  await press(/Alder Energy/);
  await press('I have replied');
  await press('Save contact');
  expect(await phone.read('debts')).toMatchObject([{ respondBy: null }]);
  expect(await times(phone)).toEqual([]);
});
