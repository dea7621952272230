import { screen } from '@testing-library/react-native';
import { restoreBackup } from '@/store/safety/backup/restore';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { phoneWithCode, startStore } from './backup/support';
import { openSetting, typeCodeBack } from './backup/screens';
import { launch, press, type } from '../support/app';
import { aDebt, aDecision, aPayment } from '../support/records';
import { expectLogged } from '../support/log';

const PAGE = 4096;

async function spoilPageAt(phone, offsetIn) {
  const bytes = Buffer.from(await phone.disk.get(DATABASE_FILE));
  bytes[Math.floor(offsetIn(bytes) / PAGE) * PAGE] = 0x77;
  await phone.disk.set(DATABASE_FILE, new Uint8Array(bytes));
}

async function phoneWithDamaged(name) {
  const debt = aDebt({ dueDate: '2027-04-01' });
  const phone = await phoneWithCode({
    debts: [debt],
    payments: [aPayment(debt)],
    decisions: [aDecision(debt)],
  });
  const [{ rootpage }] = await phone.sql(
    'SELECT rootpage FROM sqlite_master WHERE name = ?',
    [name],
  );
  await spoilPageAt(phone, () => (rootpage - 1) * PAGE);
  return phone;
}

test.each(['drafts', 'reminders', 'rules', 'paymentsOfDay'])(
  'a damaged page of %s leaves the debts in sight',
  async name => {
    await launch(await phoneWithDamaged(name));
    expect(screen.getByText(/Alder Energy$/)).toBeVisible();
  },
);

test('the debts on other pages are read, and the rest are counted', async () => {
  const debts = ['First', 'Second', 'Third'].map(creditor =>
    aDebt({ creditor, dueDate: '2027-04-01', notes: 'n'.repeat(3000) }),
  );
  const phone = await phoneWithCode({ debts });
  await spoilPageAt(phone, bytes => bytes.indexOf('Second'));
  await launch(phone);
  expect(screen.getAllByText(/(First|Third)$/)).toHaveLength(2);
  expect(screen.getByText(/1 debt can’t be read/)).toBeVisible();
});

test('a save that meets the damage says so, and names the way out', async () => {
  await launch(await phoneWithDamaged('debts'));
  expectLogged('form.debt');
  await press('Add debt');
  await type('Creditor', 'Harbor Dental');
  await press('Save debt');
  expect(screen.getByText(/file is damaged.*backup/)).toBeVisible();
});

test.each([
  ['decisions', 0],
  ['paymentsOfDay', 1],
])('backing up and restoring mends damage in %s', async (name, decisions) => {
  const phone = await launch(await phoneWithDamaged(name));
  await press('Settings');
  await press(/^Backup/);
  await press('Create backup');
  screen.unmount();

  const store = await startStore(phone);
  await store.run(restoreBackup(await store.check(phone.saved[0].bytes), {}));
  expect(await phone.services.repository.isSound()).toBe(true);
  expect(await phone.read('payments')).toHaveLength(1);
  expect(await phone.read('decisions')).toHaveLength(decisions);
});

test('damage to the device’s row, with no code in the keychain, still gives a backup', async () => {
  const phone = await phoneWithDamaged('device');
  await phone.services.keychain.clear();
  expectLogged('device.write');
  await launch(phone);
  await openSetting(/^Backup/);
  await press('Create backup');
  const code = await typeCodeBack();
  expect(screen.getByText(phone.saved[0].name)).toBeVisible();
  screen.unmount();

  const store = await startStore(phone);
  await store.run(
    restoreBackup(await store.check(phone.saved[0].bytes, code), {}),
  );
  expect(await phone.services.repository.isSound()).toBe(true);
  expect(await phone.services.keychain.read('recoveryCode')).toBe(code);
});
