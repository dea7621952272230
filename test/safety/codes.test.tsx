// The code on show opens the backup on show, and the backup's status is true.
import { screen } from '@testing-library/react-native';
import { pauseDebt } from '@/store/debtState';
import { createBackup } from '@/store/safety/backup/create';
import { restoreBackup } from '@/store/safety/backup/restore';
import { readCodes } from '@/store/safety/lock/code';
import { CODE, OTHER_CODE, PIN } from '../../dev/sample/secrets';
import { launch, press, restart } from '../support/app';
import { createPhone } from '../support/phone';
import { NOW } from '../support/records';
import { enterPins, openSetting, typeCodeBack } from './backup/screens';
import {
  aRecord,
  backupFiles,
  phoneWithCode,
  startStore,
  textsIn,
  zipOf,
} from './backup/support';

const RECORD = aRecord('Alder Energy');

async function viewCodes() {
  await press('View recovery code');
  await enterPins(PIN);
  const lines = screen
    .getAllByRole('listitem')
    .map(line => line.props.children);
  return lines.join('').match(/.{29}/g);
}

test('the last backup’s code stays on show until a newer backup is saved', async () => {
  const phone = await launch(await phoneWithCode(RECORD));
  await openSetting(/^Backup/);
  await press('Create backup');
  await press('Back');
  await press(/^App lock/);
  let code;
  for (const round of [1, 2]) {
    if (round === 2) {
      await press('App lock', { role: 'switch' });
      await enterPins(PIN);
    }
    await press('App lock', { role: 'switch' });
    await enterPins(PIN, PIN);
    code = await typeCodeBack();
    await press('Not now');
  }

  await restart(phone);
  await enterPins(PIN);
  await openSetting(/^Backup/);
  phone.nextSave({ type: 'cancelled' });
  await press('Create backup');
  expect(await viewCodes()).toEqual([code, CODE]);
  expect(screen.getByText(/1200\.zip opens only with this code/)).toBeVisible();
  await press('Done');

  await press('Create backup');
  expect(await viewCodes()).toEqual([code]);
  expect(screen.getByText(/It opens your last backup/)).toBeVisible();
  expect(await textsIn(phone.saved[1].bytes, code)).toHaveProperty(['a.jpg']);
  expect(await phone.services.keychain.read('backupCode')).toBeNull();
});

test('a backup whose code the keychain has lost is named', async () => {
  const phone = await launch(await phoneWithCode(RECORD));
  await openSetting(/^Backup/);
  await press('Create backup');
  await phone.services.keychain.clear();
  await press('View recovery code');
  expect(
    screen.getByText(/no longer has the code of your last backup/),
  ).toBeVisible();
});

test.each([
  ['a new phone keeps it as its own', createPhone, OTHER_CODE],
  [
    'a locked phone keeps it beside its own',
    () => phoneWithCode(RECORD, { lockOn: true }),
    CODE,
  ],
])('the code typed for a restore: %s', async (_, makePhone, current) => {
  const phone = await makePhone();
  const { run, check } = await startStore(phone);
  const zip = await zipOf(backupFiles(RECORD), () => OTHER_CODE);
  await run(restoreBackup(await check(zip, OTHER_CODE), {}));
  expect(await (await startStore(phone)).run(readCodes())).toEqual({
    current,
    ofLastBackup: OTHER_CODE,
  });
});

test('after a restore, the record counts as changed only if it differs from the last backup', async () => {
  const phone = await phoneWithCode(RECORD);
  const { run, check } = await startStore(phone);
  const LATER = NOW + 60_000;
  await run(createBackup(CODE, {}));
  phone.set({ now: LATER });
  await run(pauseDebt(RECORD.debts[0].id));
  await run(createBackup(CODE, {}));
  const [older, latest] = phone.saved;

  for (const [{ bytes, name }, changedSince] of [
    [older, LATER],
    [latest, null],
  ]) {
    await run(restoreBackup(await check(bytes, CODE, name), {}));
    expect(await phone.read('device')).toMatchObject([
      { lastBackupAt: LATER, backupName: latest.name, changedSince },
    ]);
  }
});

test('a change is dated once a backup has mended the device’s row', async () => {
  const phone = await phoneWithCode(RECORD);
  await phone.sql("UPDATE device SET lockOn = 'x'");
  const { run } = await startStore(phone);
  await run(createBackup(CODE, {}));
  await run(pauseDebt(RECORD.debts[0].id));
  expect(await phone.read('device')).toMatchObject([{ changedSince: NOW }]);
});

test('Reset says to write the code down only where there is a backup, and it can be shown', async () => {
  const phone = await launch(await phoneWithCode(RECORD, { lockOn: true }));
  await enterPins(PIN);
  await openSetting('Reset data');
  expect(screen.queryByText(/Your backups/)).toBeNull();
  await press('Close');
  await press(/^Backup/);
  await press('Create backup');
  await press('Back');
  await press('Reset data');
  expect(screen.getByText(/write it down first/)).toBeVisible();
  expect(await viewCodes()).toEqual([CODE]);

  await restart(phone);
  await press('Forgot PIN?');
  await press('Reset data');
  expect(screen.getByText(/Your backups are not deleted/)).toBeVisible();
  expect(screen.queryByText(/write it down|View recovery code/)).toBeNull();
});
