import { screen } from '@testing-library/react-native';
import { comeBack, launchWith, press, restart, type } from '../support/app';
import { atEveryStep } from '../support/faults';
import {
  aContact,
  aDebt,
  aDecision,
  aPayment,
  aPlanLine,
  someSettings,
} from '../support/records';

async function openSettings(records = {}, options) {
  const phone = await launchWith(records, options);
  await press('Settings');
  return phone;
}

async function chooseCurrency(code) {
  await press(/^Currency/);
  await type('Search', code.toLowerCase());
  await press(new RegExp(`^${code}`));
}

function aRecord(fields) {
  const debt = aDebt({ disputedAmount: 2000, ...fields });
  return {
    debts: [debt],
    contacts: [aContact(debt, { amountMentioned: 70000 })],
    payments: [aPayment(debt)],
    decisions: [aDecision(debt)],
    planLines: [aPlanLine('income', 90000)],
  };
}

async function figures(phone) {
  const first = async table => (await phone.read(table))[0];
  return [
    (await first('settings')).currency,
    (await first('settings')).minBasicBalance,
    (await first('debts')).confirmedBalance,
    (await first('contacts')).amountMentioned,
    (await first('payments')).amount,
    (await first('planLines')).amount,
    (await first('decisions')).proposedAmount,
  ];
}

const IN_DOLLARS = ['USD', 30000, 50000, 70000, 5000, 90000, 10000];
const IN_YEN = ['JPY', 300, 500, 700, 50, 900, 10000];

test('a change of currency keeps face values, wholly or not at all', async () => {
  await atEveryStep(async withFault => {
    const phone = await openSettings(aRecord());
    await chooseCurrency('JPY');
    expect(screen.getByText(/\$100\.00 becomes ¥100\./)).toBeVisible();
    const step = await withFault(phone, () => press('Change currency'));
    await restart(phone);
    const changed = step !== 'repository.write';
    expect(await figures(phone)).toEqual(changed ? IN_YEN : IN_DOLLARS);
    expect(screen.getByText(changed ? '¥500' : '$500.00')).toBeVisible();
  });
});

test.each([
  ['JPY', 4735, /\$47\.35 \(Alder Energy\) would have to be rounded/],
  ['KWD', 999999999999, /\(Alder Energy\) would pass the limit/],
])('a change to %s names the amount in its way', async (code, amount, why) => {
  const record = { debts: [aDebt({ confirmedBalance: amount })] };
  const phone = await openSettings(record);
  await chooseCurrency(code);
  await press('Change currency');
  expect(screen.getByText(why)).toBeVisible();
  expect(await phone.read('debts')).toEqual(record.debts);
  expect(await phone.read('settings')).toEqual([someSettings()]);
});

test('an unreadable row is not left behind at the old scale', async () => {
  const phone = await openSettings(aRecord());
  await phone.sql("UPDATE contacts SET tone = 'x'");
  await chooseCurrency('JPY');
  await press('Change currency');
  expect(screen.getByText(/some stored entries can’t be read/)).toBeVisible();
  await press('OK');
  await chooseCurrency('EUR');
  await press('Change currency');
  expect(screen.getByText('€300.00')).toBeVisible();
});

test('a setting is checked, then saved', async () => {
  const phone = await openSettings();
  await press(/^Pause period/);
  await type('Pause period (days)', '91');
  await press('Save');
  expect(screen.getByText(/from 1 to 90/)).toBeVisible();
  await type('Pause period (days)', ' ٣٠ ');
  await press('Save');
  expect(screen.getByText('30 days')).toBeVisible();
  expect(await phone.read('settings')).toEqual([
    someSettings({ pauseDays: 30 }),
  ]);
});

test('refused notifications show a note, and reminders start once allowed', async () => {
  const phone = await openSettings(
    { debts: [aDebt({ dueDate: '2027-03-25' })] },
    { notifications: 'unasked', notificationsAnswer: 'refused' },
  );
  expect(phone.callsTo('scheduler.requestPermission')).toEqual([]);
  await press('Reminders');
  expect(screen.getByText(/Notifications are not allowed/)).toBeVisible();
  expect(await phone.reminders()).toEqual([]);

  phone.set({ notifications: 'granted' });
  await comeBack();
  expect(screen.queryByText(/Notifications are not allowed/)).toBeNull();
  expect(await phone.reminders()).toHaveLength(1);
  await press('Reminders');
  expect(await phone.reminders()).toEqual([]);
});

test('the theme reaches the system’s parts, and survives a restart', async () => {
  const phone = await openSettings();
  await press(/^Theme/);
  await press('Dark');
  await restart(phone);
  expect(phone.callsTo('shell.applyTheme').at(-1)).toEqual(['dark']);
  expect(screen.getByText('No debts yet')).toHaveStyle({ color: '#EDF2F7' });
});

test('Rate app asks the store, and the privacy policy opens', async () => {
  const phone = await openSettings();
  await press('Rate app');
  expect(phone.callsTo('review.request')).toHaveLength(1);
  await press('Privacy policy');
  expect(screen.getByText('What the lock does not do')).toBeVisible();
});
