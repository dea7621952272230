import { screen } from '@testing-library/react-native';
import { CODE, OTHER_CODE, PIN } from '../../dev/sample/secrets';
import {
  enterPins,
  openSetting,
  shownCode,
  typeCodeBack,
} from './backup/screens';
import {
  aRecord,
  backupOf,
  filesIn,
  phoneWithCode,
  recordOn,
  textsIn,
} from './backup/support';
import {
  launch,
  launchWith,
  press,
  pressTwice,
  settle,
  type,
} from '../support/app';
import { expectLogged } from '../support/log';

const OLD = aRecord('Alder Energy');
const NEW = aRecord('Harbor Dental', ['b.jpg', 'c.jpg']);

async function checkFile(phone, code = CODE) {
  phone.nextPick(await backupOf(NEW), 'March.zip');
  await press('Choose file');
  expect(screen.getByText('March.zip')).toBeVisible();
  await type('Recovery code', code);
  await press('Check backup');
}

async function expectRestored(phone) {
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Home' })).toBeSelected();
  expect(screen.getByText(/Harbor Dental$/)).toBeVisible();
  expect(await recordOn(phone)).toEqual(NEW);
  expect(await filesIn(phone, /^scratch/)).toEqual([]);
}

describe('backup', () => {
  test('the first one has its code typed back, and later ones take one tap', async () => {
    const phone = await launchWith(OLD);
    await openSetting(/^Backup/);
    await press('Create backup');
    const code = shownCode();
    for (const [typed, message] of [
      ['', /Enter the recovery code/],
      [code.slice(1), /24 letters and digits, and this has 23/],
      [`U${code.slice(1)}`, /never has “U”/],
      [OTHER_CODE, /differs from the code shown/],
    ]) {
      await type('Recovery code', typed);
      await press('Continue');
      expect(screen.getByText(message)).toBeVisible();
    }
    await type('Recovery code', code.toLowerCase().replaceAll('-', ' '));
    await press('Continue');
    expect(screen.getByText(/^Last made Mar 8, 2027.*12:00/)).toBeVisible();
    expect(screen.getByText('fernfold-2027-03-08-1200.zip')).toBeVisible();

    await pressTwice('Create backup');
    expect(phone.saved).toHaveLength(2);
    expect(await textsIn(phone.saved[1].bytes, code)).toHaveProperty(['a.jpg']);
    await press('View recovery code');
    expect(shownCode()).toBe(code);
  });

  test('a code that cannot be saved makes no backup, and stays on screen', async () => {
    const phone = await launchWith(OLD);
    await openSetting(/^Backup/);
    await press('Create backup');
    phone.failNext('repository.write');
    const code = await typeCodeBack();
    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect([shownCode(), phone.saved]).toEqual([code, []]);
  });

  test('a code left in the keychain by an earlier install is never used', async () => {
    const phone = await launchWith(OLD);
    await phone.services.keychain.write('recoveryCode', CODE);
    await openSetting(/^Backup/);
    await press('Create backup');
    expect(shownCode()).not.toBe(CODE);
  });

  test('unreadable rows and missing photos are counted', async () => {
    const phone = await phoneWithCode({ ...OLD, photos: {} });
    await phone.sql("UPDATE contacts SET tone = '?'");
    await launch(phone);
    await openSetting(/^Backup/);
    await press('Create backup');
    expect(
      screen.getByText(/1 entry is not .* 1 evidence file was missing/),
    ).toBeVisible();
  });

  test('it shows progress, can be cancelled, and says when it fails', async () => {
    const phone = await launch(await phoneWithCode(OLD));
    await openSetting(/^Backup/);
    const pack = phone.holdNext('archive.pack');
    const release = phone.holdNext('archive.unpack');
    await press('Create backup');
    await settle(pack);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 60,
    });
    await press('Cancel');
    await settle(release);
    expect(phone.announced.at(-1)).toMatch(/Nothing was saved/);

    phone.failNext('files.save');
    await press('Create backup');
    expect(screen.getByText(/could not be saved there/)).toBeVisible();
    expect(phone.saved).toEqual([]);
  });

  test('a save dialog that never answers can be left, and claims nothing', async () => {
    const phone = await launch(await phoneWithCode(OLD));
    await openSetting(/^Backup/);
    phone.holdNext('files.save');
    await press('Create backup');
    expect(screen.getByText(/Waiting for your phone/)).toBeVisible();
    await press('Cancel');
    expect(phone.announced.at(-1)).toMatch(
      /has not said that the file was saved/,
    );
    expect(screen.getByText(/No backup made/)).toBeVisible();

    phone.nextSave({ type: 'saved', name: 'mine.zip' });
    await press('Create backup');
    expect(screen.getByText('mine.zip')).toBeVisible();
  });

  test('sending a copy comes after saving, and neither waits nor counts', async () => {
    const phone = await launch(await phoneWithCode(OLD));
    await openSetting(/^Backup/);
    expect(screen.queryByText('Send a copy')).toBeNull();
    await press('Create backup');
    const device = await phone.read('device');

    phone.holdNext('sharing.share');
    await press('Send a copy');
    phone.failNext('sharing.share');
    await press('Send a copy');
    expect(phone.announced.at(-1)).toMatch(/could not be sent/);
    await press('Send a copy');
    expect(phone.shared).toMatchObject(phone.saved);
    expect(await phone.read('device')).toEqual(device);

    await press('Back');
    expect(await filesIn(phone, /^outbox/)).toHaveLength(1);
  });

  test('the app’s own copy goes on leaving, unless it was sent', async () => {
    const phone = await launch(await phoneWithCode(OLD));
    await openSetting(/^Backup/);
    await press('Create backup');
    await press('Back');
    expect(await filesIn(phone, /^outbox/)).toEqual([]);
  });

  test('one that version 1 only shared is not vouched for', async () => {
    await launch(await phoneWithCode(OLD, { lastBackupAt: Date.UTC(2027, 0) }));
    await openSetting(/^Backup/);
    expect(
      screen.getByText(/can’t tell whether that file was kept/),
    ).toBeVisible();
  });
});

describe('restore', () => {
  test('from Setup, after a missing file and a wrong code', async () => {
    const phone = await launch();
    await press('Restore from backup');
    await type('Recovery code', CODE);
    await press('Check backup');
    expect(screen.getByText('Choose a backup file first.')).toBeVisible();
    await checkFile(phone, OTHER_CODE);
    expect(screen.getByText(/wrong code/)).toBeVisible();

    await type('Recovery code', CODE.replace('0', 'o'));
    await press('Check backup');
    expect(screen.getByText('This backup can be restored')).toBeVisible();
    expect(screen.queryByText(/replace|On this phone now/)).toBeNull();
    await press('Restore');
    await expectRestored(phone);
  });

  test('from Settings, after a failed write', async () => {
    const phone = await launchWith(OLD);
    await openSetting('Restore from backup');
    await checkFile(phone);
    expect(screen.getByText('On this phone now')).toBeVisible();
    phone.failNext('repository.write');
    await press('Restore');
    expect(screen.getByText('The backup was not restored')).toBeVisible();
    expect(await recordOn(phone)).toEqual(OLD);

    await press('OK');
    await press('Check backup');
    await pressTwice('Restore');
    await expectRestored(phone);
  });

  test('from a locked database that will not open, with the code that the phone kept', async () => {
    const phone = await phoneWithCode(OLD, { lockOn: true });
    await phone.sql('PRAGMA user_version = 99');
    expectLogged('start');
    await launch(phone);
    await enterPins(PIN);
    await press('Restore from backup');
    await press('View recovery code');
    await enterPins(PIN);
    const code = shownCode();
    await press('Done');
    await checkFile(phone, code);
    expect(screen.getByText(/set aside/)).toBeVisible();
    await press('Restore');
    await expectRestored(phone);
    expect(await phone.read('device')).toMatchObject([{ lockOn: true }]);
  });

  test('from Settings, over a history that cannot be read', async () => {
    const phone = await launchWith(OLD);
    await phone.sql('DROP TABLE contacts');
    expectLogged('restore.readCurrent');
    await openSetting('Restore from backup');
    await checkFile(phone);
    await press('Restore');
    await expectRestored(phone);
  });

  test('leaving after the check removes the file and all that was unpacked', async () => {
    const phone = await launchWith(OLD);
    await openSetting('Restore from backup');
    await checkFile(phone);
    await press('Back');
    expect(await phone.fileNames()).toEqual(['photos/a.jpg']);
  });

  test('a picker that throws is reported', async () => {
    const phone = await launch();
    await press('Restore from backup');
    phone.failNext('files.pick');
    await press('Choose file');
    expect(screen.getByText(/file could not be read/)).toBeVisible();
  });
});
