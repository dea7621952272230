import { screen } from '@testing-library/react-native';
import { readCodes } from '@/store/safety/lock/code';
import { switchLockOff, switchLockOn } from '@/store/safety/lock/settings';
import { CODE, OTHER_CODE, OTHER_PIN, PIN } from '../../dev/sample/secrets';
import {
  enterPins,
  openSetting,
  shownCode,
  typeCodeBack,
} from './backup/screens';
import {
  aRecord,
  phoneWithCode,
  sha256,
  startStore,
  textsIn,
} from './backup/support';
import { launch, launchWith, press, restart, type } from '../support/app';
import { atEveryStep } from '../support/faults';

const RECORD = aRecord('Alder Energy');
const flipLock = () => press('App lock', { role: 'switch' });

async function openWithLockOn(options, setting = /^App lock/) {
  const phone = await phoneWithCode(RECORD, { lockOn: true }, options);
  await launch(phone);
  await enterPins(PIN);
  await openSetting(setting);
  return phone;
}

test('switching on takes a PIN twice, issues a new code and offers a backup', async () => {
  const phone = await launch(await phoneWithCode(RECORD));
  await openSetting(/^App lock/);
  await flipLock();
  await enterPins(PIN, OTHER_PIN);
  expect(screen.getByText(/two PINs did not match/)).toBeVisible();
  await enterPins(PIN, PIN);
  expect(screen.getByText(/comes with a new code/)).toBeVisible();
  const code = await typeCodeBack();
  expect(code).not.toBe(CODE);
  await press('Create backup');
  expect(await textsIn(phone.saved[0].bytes, code)).toHaveProperty(['a.jpg']);

  await restart(phone);
  await press('Forgot PIN?');
  await type('Recovery code', CODE);
  await press('Continue');
  expect(screen.getByText(/wrong code/)).toBeVisible();
});

test('the first set-up speaks of no earlier code or backup', async () => {
  await launchWith(RECORD);
  await openSetting(/^App lock/);
  await flipLock();
  await enterPins(PIN, PIN);
  expect(screen.queryByText(/earlier|old /i)).toBeNull();
  await typeCodeBack();
  expect(screen.getByText(/no backup yet/)).toBeVisible();
});

test('"Forgot PIN?" inside "Change PIN" asks for one new PIN', async () => {
  const phone = await openWithLockOn();
  await press('Change PIN');
  await press('Forgot PIN?');
  await type('Recovery code', CODE);
  await press('Continue');
  await enterPins(OTHER_PIN, OTHER_PIN);
  expect(screen.queryByText('Choose a six-digit PIN')).toBeNull();
  expect(await phone.services.keychain.read('pin')).toBe(OTHER_PIN);
});

test.each([
  ['Set up again', true],
  ['Not now', false],
])(
  'a lost fingerprint shortcut is named, and "%s" is followed',
  async (answer, biometricsOn) => {
    const phone = await launch(
      await phoneWithCode(
        RECORD,
        { lockOn: true, biometricsOn: true },
        { biometry: 'fingerprint' },
      ),
    );
    expect(
      screen.getByText('Fingerprint unlock has stopped working'),
    ).toBeVisible();
    await press(answer);
    expect(screen.queryByLabelText('Unlock with fingerprint')).toBeNull();
    await enterPins(PIN);
    expect(await phone.read('device')).toMatchObject([{ biometricsOn }]);
    await restart(phone);
    expect(screen.queryByText(/Alder Energy$/) !== null).toBe(biometricsOn);
  },
);

test('giving up at the new code changes nothing', async () => {
  await launch(await phoneWithCode(RECORD));
  await openSetting(/^App lock/);
  await flipLock();
  await enterPins(PIN, PIN);
  await press('Close');
  await press('Discard');
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  await press('Back');
  await press(/^Backup/);
  await press('View recovery code');
  expect(shownCode()).toBe(CODE);
});

test('changing and removing the lock each ask for the PIN', async () => {
  const phone = await openWithLockOn();
  await press('Change PIN');
  await enterPins(PIN, OTHER_PIN, OTHER_PIN);
  await flipLock();
  await enterPins(PIN);
  await press('Close');
  expect(await phone.read('device')).toMatchObject([
    { lockOn: true, wrongTries: 1 },
  ]);

  await flipLock();
  await enterPins(OTHER_PIN);
  await restart(phone);
  expect(screen.getByText(/Alder Energy$/)).toBeVisible();
});

test('a PIN that cannot be saved is reported, and the old one stays', async () => {
  const phone = await openWithLockOn();
  await press('Change PIN');
  phone.failNext('keychain.write');
  await enterPins(PIN, OTHER_PIN, OTHER_PIN);
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(await phone.services.keychain.read('pin')).toBe(PIN);
});

test('a backup that needs a new code asks for the PIN first', async () => {
  const phone = await openWithLockOn({}, /^Backup/);
  await phone.services.keychain.remove('recoveryCode');
  await press('Create backup');
  await enterPins(PIN);
  const code = await typeCodeBack();
  expect(await phone.read('device')).toMatchObject([
    { codeVerifier: sha256(code) },
  ]);
});

test('a fingerprint is a shortcut once it is switched on, and only if recognised', async () => {
  const phone = await openWithLockOn({ biometry: 'fingerprint' });
  await press('Unlock with fingerprint');
  await enterPins(PIN);
  await restart(phone);
  expect(screen.getByText(/Alder Energy$/)).toBeVisible();

  phone.set({ recognised: false });
  await restart(phone);
  expect(screen.queryByText(/Alder Energy$/)).toBeNull();
  phone.set({ recognised: true });
  await press('Unlock with fingerprint');

  await openSetting(/^App lock/);
  await press('Unlock with fingerprint');
  await enterPins(PIN);
  await restart(phone);
  expect(screen.getByText('Enter your PIN')).toBeVisible();
  expect(screen.queryByLabelText('Unlock with fingerprint')).toBeNull();
});

test.each([
  ['on', false, switchLockOn(PIN, OTHER_CODE), OTHER_CODE],
  ['off', true, switchLockOff(), CODE],
])(
  'switching %s is whole or undone at every step',
  (_, wasOn, change, lockCode) =>
    atEveryStep(async withFault => {
      const phone = await phoneWithCode(RECORD, { lockOn: wasOn });
      const { dispatch, refusalOf } = await startStore(phone);
      await withFault(phone, () => {
        refusalOf(dispatch(change));
      });

      const { run } = await startStore(phone);
      const [{ lockOn, codeVerifier }] = await phone.read('device');
      const code = lockOn ? lockCode : CODE;
      expect(await phone.services.keychain.read('pin')).toBe(
        lockOn ? PIN : null,
      );
      expect(codeVerifier).toBe(sha256(code));
      expect([code, null]).toContain((await run(readCodes())).current);
    }),
);
