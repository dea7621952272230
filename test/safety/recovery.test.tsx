import { screen } from '@testing-library/react-native';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { launchWith, press, restart, type, wait } from '../support/app';
import { atEveryStep } from '../support/faults';
import { expectLogged } from '../support/log';
import { PHOTO } from '../support/phone';
import { aDebt, evidenceWithFiles, someSettings } from '../support/records';

function launchWithPhoto() {
  const debt = aDebt({ dueDate: '2027-03-25' });
  return launchWith({
    settings: [someSettings({ remindersOn: true })],
    debts: [debt],
    ...evidenceWithFiles(debt, ['a.jpg']),
    drafts: [{ id: 'debt::', debtId: null, fields: { creditor: 'Half' } }],
    photos: { 'a.jpg': PHOTO },
  });
}

async function prepareReset() {
  await press('Reset data');
  await type('Type RESET to confirm', 'RESET');
}

const rewrite = change => async phone =>
  phone.disk.set(DATABASE_FILE, change(await phone.disk.get(DATABASE_FILE)));

test.each([
  ['cut short', rewrite(bytes => bytes.slice(0, 9000)), /seems to be damaged/],
  ['no database', rewrite(() => Buffer.alloc(900, 'x')), /seems to be damaged/],
  ['newer', phone => phone.sql('PRAGMA user_version = 99'), /later version/],
])('a file that is %s is named and left alone', async (_kind, spoil, why) => {
  const phone = await launchWithPhoto();
  const good = await phone.disk.get(DATABASE_FILE);
  expectLogged('start');
  await spoil(phone);
  const bad = await phone.disk.get(DATABASE_FILE);
  await restart(phone);
  await press('Try again');
  expect(screen.getByText(why)).toBeVisible();
  expect(Buffer.compare(await phone.disk.get(DATABASE_FILE), bad)).toBe(0);
  expect(await phone.fileNames()).toEqual(['photos/a.jpg']);
  expect(await phone.reminders()).toHaveLength(1);

  await phone.disk.set(DATABASE_FILE, good);
  await press('Try again');
  expect(screen.getByText(/Alder Energy$/)).toBeVisible();
});

test('only the typed word resets a record that will not open', async () => {
  const phone = await launchWithPhoto();
  await phone.sql('PRAGMA user_version = 99');
  expectLogged('start');
  await restart(phone);
  await press('Reset data');
  await type('Type RESET to confirm', 'rest');
  await press('Delete everything');
  expect(await phone.fileNames()).toEqual(['photos/a.jpg']);
  await type('Type RESET to confirm', 'RESET ');
  await press('Delete everything');
  expect(screen.getByText('Welcome to Fernfold')).toBeVisible();
  expect(await phone.fileNames()).toEqual([]);
});

test('a reset is wholly done or not begun, wherever it stops', async () => {
  await atEveryStep(async withFault => {
    const phone = await launchWithPhoto();
    await phone.services.keychain.write('recoveryCode', 'code');
    await press('Settings');
    await prepareReset();
    const step = await withFault(phone, () => press('Delete everything'));
    await restart(phone);
    const left = [
      await phone.read('debts'),
      await phone.read('drafts'),
      await phone.fileNames(),
      await phone.reminders(),
      [await phone.services.keychain.read('recoveryCode')].filter(Boolean),
      screen.queryAllByText(/Alder Energy$/),
    ].map(list => list.length);
    expect(left).toEqual(left.map(() => Number(step === 'preferences.set')));
  });
});

test('a reset on a full disk says that the data is gone, until there is room to start again', async () => {
  const phone = await launchWithPhoto();
  const fillDisk = () =>
    phone.failNext('repository.open', new Error('database or disk is full'));
  await press('Settings');
  await prepareReset();
  for (const step of [() => press('Delete everything'), () => restart(phone)]) {
    fillDisk();
    await step();
    expect(screen.getByText('Your data has been deleted')).toBeVisible();
    expect(screen.getByText(/out of space/)).toBeVisible();
  }
  await press('Try again');
  expect(screen.getByText('Welcome to Fernfold')).toBeVisible();
});

test('Setup works straight after a reset', async () => {
  const phone = await launchWithPhoto();
  await press('Settings');
  await prepareReset();
  await press('Delete everything');
  await type('Minimum balance', '0');
  await press('Get started');
  await press('Add debt');
  await type('Creditor', 'Harbor Dental');
  await press('Save debt');
  expect(await phone.read('debts')).toHaveLength(1);
  expect(await phone.read('rules')).toHaveLength(4);
});

test('lost preferences do not lead to Setup', async () => {
  const phone = await launchWithPhoto();
  phone.services.preferences.clear();
  await restart(phone);
  expect(screen.getByText(/Alder Energy$/)).toBeVisible();
  expect(await phone.fileNames()).toEqual(['photos/a.jpg']);
});

test.each([false, true])(
  'photos are kept when their database has gone (preferences too: %s)',
  async both => {
    const phone = await launchWithPhoto();
    if (both) {
      phone.services.preferences.clear();
    }
    await phone.disk.remove(DATABASE_FILE);
    await restart(phone);
    expect(await phone.fileNames()).toEqual([
      expect.stringMatching(/^setAside\/.*a\.jpg$/),
    ]);
  },
);

test('unreadable settings fall back on their copy, and without it on Setup', async () => {
  const phone = await launchWithPhoto();
  await phone.sql("UPDATE settings SET theme = 'x'");
  await restart(phone);
  await press('Settings');
  expect(screen.getByText(/a copy of them is in use/)).toBeVisible();

  phone.services.preferences.clear();
  await restart(phone);
  expect(screen.getByText(/your debts are still here/)).toBeVisible();
  await press(/^Currency/);
  await press(/^USD/);
  await type('Minimum balance', '300');
  await press('Get started');
  expect(screen.getByText(/Alder Energy$/)).toBeVisible();
});

test('a crash while drawing shows a way back, and keeps what was typed', async () => {
  expectLogged('draw');
  await launchWith({});
  await press('Add debt');
  await type('Creditor', 'Harbor Dental');
  jest.spyOn(console, 'error').mockImplementation();
  const broken = jest
    .spyOn(
      require('@/screens/contacts/form/ReferenceFields'),
      'ReferenceFields',
    )
    .mockImplementation(() => {
      throw new Error('Cannot draw');
    });
  await press(/More details/);
  expect(screen.getByText('This screen could not be shown')).toBeVisible();

  broken.mockRestore();
  await wait(100);
  await press('Back to Home');
  await press('Continue');
  expect(screen.getByDisplayValue('Harbor Dental')).toBeVisible();
});

test('an emptied database is named on Setup', async () => {
  const phone = await launchWithPhoto();
  await phone.disk.set(DATABASE_FILE, new Uint8Array(0));
  await restart(phone);
  expect(screen.getByText(/its file is missing or empty/)).toBeVisible();
});

test('lost settings never relabel amounts with the phone’s currency', async () => {
  const phone = await launchWith({
    settings: [someSettings({ currency: 'JPY', exponent: 0 })],
    debts: [aDebt({ confirmedBalance: 500000, disputedAmount: 1 })],
  });
  await phone.sql('DELETE FROM settings');
  await restart(phone);
  expect(screen.getByText('¥500,000')).toBeVisible();

  phone.services.preferences.clear();
  await restart(phone);
  await type('Minimum balance', '0');
  await press('Get started');
  expect(screen.getByText(/Choose the currency that your debts/)).toBeVisible();
  expect(await phone.read('settings')).toEqual([]);
});
