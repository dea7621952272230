import { screen } from '@testing-library/react-native';
import { CODE, OTHER_CODE, OTHER_PIN, PIN } from '../../dev/sample/secrets';
import { enterPins, openSetting } from './backup/screens';
import { aRecord, phoneWithCode, recordOn } from './backup/support';
import {
  comeBack,
  launch,
  launchWith,
  leave,
  press,
  pressBack,
  restart,
  settle,
  tapNotification,
  type,
  wait,
} from '../support/app';
import { createPhone } from '../support/phone';
import { NOW } from '../support/records';

const RECORD = aRecord('Alder Energy');
const [DEBT] = RECORD.debts;
const YEAR = 365 * 86_400_000;

const lockedPhone = (device, options) =>
  phoneWithCode(RECORD, { lockOn: true, ...device }, options);
const launchLocked = async (...how) => launch(await lockedPhone(...how));
const isLocked = () => screen.queryByText('Enter your PIN') !== null;
const showsRecord = options =>
  screen.queryAllByText(/Alder/, options).length > 0;

async function stayAway(ms) {
  await leave();
  await wait(ms);
  await comeBack();
}

async function giveCode(code) {
  await type('Recovery code', code);
  await press('Continue');
}

test('without the lock, nothing is asked and the switcher is still blanked', async () => {
  const phone = await launchWith(RECORD);
  await stayAway(60_000);
  expect(showsRecord()).toBe(true);
  expect(phone.callsTo('shell.hideFromSwitcher')).toHaveLength(1);
});

test('a start by a reminder draws nothing of the record until the PIN is tapped', async () => {
  await launch(await lockedPhone(), { tapping: DEBT.id });
  expect(showsRecord({ includeHiddenElements: true })).toBe(false);
  for (const key of ['9', 'Delete last digit', ...PIN]) {
    await press(key);
  }
  expect(screen.getByRole('heading', { name: 'Alder Energy' })).toBeVisible();
});

test('the record is covered on leaving, and locked after 30 seconds away', async () => {
  await launchLocked();
  await enterPins(PIN);
  await stayAway(29_000);
  expect(showsRecord()).toBe(true);

  await leave();
  expect(showsRecord()).toBe(false);
  await wait(30_000);
  await tapNotification(DEBT.id);
  await comeBack();
  expect([isLocked(), showsRecord()]).toEqual([true, false]);
});

test.each([-YEAR, 1000])(
  'a clock set to %d ms after leaving does not open it',
  async offset => {
    const phone = await launchLocked();
    await enterPins(PIN);
    await leave();
    await wait(60_000);
    phone.set({ now: NOW + offset });
    await comeBack();
    expect(isLocked()).toBe(true);
  },
);

test('a form and its dialog survive, out of reach of the back button', async () => {
  await launchLocked();
  await enterPins(PIN);
  await press('Add debt');
  await type('Creditor', 'Half typed');
  await pressBack();
  await stayAway(30_000);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(await pressBack()).toBe(true);

  await enterPins(PIN);
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half typed')).toBeVisible();
});

test('work that ends behind the lock is neither shown nor spoken', async () => {
  const phone = await launchLocked();
  await enterPins(PIN);
  await press('Add debt');
  await type('Creditor', 'Harbor Dental');
  const release = phone.holdNext('repository.write');
  await press('Save debt');
  await stayAway(30_000);
  await settle(release);
  expect(await phone.read('debts')).toHaveLength(2);
  expect(screen.queryByText(/Debt saved|Harbor/)).toBeNull();
  expect(phone.announced.at(-1)).toBe('Fernfold is locked');
});

test('the PIN opens at once while a backup is packing', async () => {
  const phone = await launchLocked();
  await enterPins(PIN);
  await openSetting(/^Backup/);
  phone.holdNext('archive.pack');
  await press('Create backup');
  await stayAway(30_000);
  await enterPins(OTHER_PIN);
  expect(screen.getByText(/Wrong PIN/)).toBeVisible();
  await enterPins(PIN);
  expect(isLocked()).toBe(false);
  expect(screen.getByRole('progressbar')).toBeVisible();
});

describe('a backup that is finished behind the lock', () => {
  async function finishBehindTheLock() {
    const phone = await launchLocked();
    await enterPins(PIN);
    await openSetting(/^Backup/);
    const release = phone.holdNext('archive.pack');
    await press('Create backup');
    await stayAway(30_000);
    await settle(release);
    expect(phone.callsTo('archive.unpack')).toHaveLength(1);
    return phone;
  }

  test('opens the save dialog only after the PIN', async () => {
    const phone = await finishBehindTheLock();
    expect(phone.callsTo('files.save')).toEqual([]);
    await enterPins(PIN);
    expect(phone.saved).toHaveLength(1);
  });

  test('is not offered to whoever resets the app', async () => {
    const phone = await finishBehindTheLock();
    await press('Forgot PIN?');
    await press('Reset data');
    await type(/RESET/, 'RESET');
    await press('Delete everything');
    expect(phone.callsTo('files.save')).toEqual([]);
    expect(await phone.fileNames()).toEqual([]);
  });
});

describe('wrong PINs', () => {
  test('bring a growing delay that outlasts a restart, and wipe nothing', async () => {
    const phone = await launchLocked({ wrongTries: 3 });
    await enterPins(OTHER_PIN);
    expect(phone.announced.at(-1)).toBe('Wrong PIN. Try again.');
    await enterPins(OTHER_PIN);
    await restart(phone);
    expect(screen.getByRole('button', { name: '4' })).toBeDisabled();
    await wait(30_000);
    await enterPins(OTHER_PIN);
    await wait(60_000);
    await enterPins(OTHER_PIN, PIN);
    expect(screen.getByText(/Try again in 5 minutes/)).toBeVisible();

    await wait(300_000);
    await enterPins(PIN);
    expect(showsRecord()).toBe(true);
    expect(await phone.read('device')).toMatchObject([{ wrongTries: 0 }]);
    expect(await recordOn(phone)).toEqual(RECORD);
  });

  test('are stored before they are answered, without waiting for the database', async () => {
    const phone = await launchLocked({ wrongTries: 4 });
    phone.holdNext('repository.write');
    await enterPins(OTHER_PIN);
    expect(screen.getByText(/Too many wrong PINs/)).toBeVisible();
    await restart(phone);
    expect(screen.getByText(/Too many wrong PINs/)).toBeVisible();
  });

  test('bring a delay that a clock set forward does not end, even with a restart', async () => {
    const phone = await launchLocked({
      wrongTries: 6,
      lastWrongTryAt: NOW - YEAR,
    });
    await enterPins(OTHER_PIN);
    phone.set({ now: NOW + YEAR });
    await wait(1000);
    expect(screen.getByText(/Try again in 5 minutes/)).toBeVisible();
    await restart(phone);
    await enterPins(PIN);
    expect(showsRecord()).toBe(false);
    await wait(300_000);
    await enterPins(PIN);
    expect(showsRecord()).toBe(true);
  });

  test('count on a full disk, which does not keep the owner out', async () => {
    const phone = await launchLocked({ wrongTries: 4 });
    phone.failNext('repository.write');
    await enterPins(OTHER_PIN);
    await restart(phone);
    expect(screen.getByText(/Too many wrong PINs/)).toBeVisible();

    await wait(30_000);
    phone.failNext('repository.write');
    phone.failNext('preferences.set');
    await enterPins(PIN);
    expect(showsRecord()).toBe(true);
  });

  test('made under a clock set years ahead cost one delay', async () => {
    await launchLocked({ wrongTries: 5, lastWrongTryAt: NOW + 9 * YEAR });
    await wait(30_000);
    await enterPins(PIN);
    expect(showsRecord()).toBe(true);
  });
});

describe('the recovery code', () => {
  test('lets the owner in on a phone that has lost its keychain', async () => {
    const phone = await lockedPhone();
    await phone.services.keychain.clear();
    await launch(phone);
    await enterPins(PIN);
    expect(screen.getByText(/no longer has your PIN/)).toBeVisible();

    await press('Forgot PIN?');
    await giveCode(OTHER_CODE);
    expect(screen.getByText(/wrong code/)).toBeVisible();
    await giveCode(CODE.toLowerCase());
    await enterPins(OTHER_PIN, OTHER_PIN);
    expect(showsRecord()).toBe(true);
    expect(await phone.services.keychain.read('recoveryCode')).toBe(CODE);

    await restart(phone);
    await enterPins(OTHER_PIN);
    expect(showsRecord()).toBe(true);
  });

  test('works during a delay, and when the keychain cannot be written', async () => {
    const phone = await launchLocked({ wrongTries: 9, lastWrongTryAt: NOW });
    await press('Forgot PIN?');
    await giveCode(CODE);
    phone.failNext('keychain.write');
    phone.failNext('keychain.write');
    await enterPins(OTHER_PIN, OTHER_PIN);
    expect(showsRecord()).toBe(true);
    expect(phone.announced.at(-1)).toMatch(/PIN could not be saved/);
  });

  test('is asked for again if the owner leaves before choosing a PIN', async () => {
    await launchLocked();
    await press('Forgot PIN?');
    await giveCode(CODE);
    await stayAway(30_000);
    expect(screen.queryByText('Choose a six-digit PIN')).toBeNull();
    expect(isLocked()).toBe(true);
  });

  test('can be done without only by the typed reset', async () => {
    const phone = await launchLocked();
    await press('Forgot PIN?');
    await press('Reset data');
    await type('Type RESET to confirm', 'RESET');
    await press('Delete everything');
    expect(screen.getByText('Welcome to Fernfold')).toBeVisible();
    expect(await phone.read('debts')).toEqual([]);
    expect(await phone.services.keychain.read('pin')).toBeNull();
  });
});

test.each(["UPDATE device SET lockOn = 'x'", 'DELETE FROM device'])(
  'a PIN in the keychain keeps it locked after %s',
  async sql => {
    const phone = await lockedPhone();
    await phone.sql(sql);
    await launch(phone);
    await enterPins(OTHER_PIN);
    await restart(phone);
    await press('Forgot PIN?');
    await giveCode(CODE);
    await enterPins(PIN, PIN);
    expect(showsRecord()).toBe(true);
  },
);

test('it stays shut while neither its row nor the keychain can be read', async () => {
  const phone = await lockedPhone();
  await phone.sql("UPDATE device SET lockOn = 'x'");
  phone.failNext('keychain.read');
  await launch(phone);
  expect(showsRecord()).toBe(false);
  await press('Try again');
  expect(isLocked()).toBe(true);
});

test('a fresh install is not locked by an earlier one’s keychain', async () => {
  const phone = createPhone();
  await phone.services.keychain.write('pin', PIN);
  await launch(phone);
  expect(screen.getByText('Welcome to Fernfold')).toBeVisible();
  expect(await phone.services.keychain.read('pin')).toBeNull();
});
