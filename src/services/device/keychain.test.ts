import { keychainDouble } from '../../../test/doubles/keychain';
import { PLATFORMS, startRuntime } from '../../../test/doubles/platform';

const PROMPT = { title: 'Unlock', cancel: 'Use PIN' };

describe.each(PLATFORMS)('the keychain on %s', os => {
  let phone, keychain;

  beforeEach(() => {
    phone = keychainDouble(os);
    startRuntime(os, phone.modules);
    ({ keychain } = require('./keychain'));
  });

  test('keeps secrets apart, and never prompts for them', async () => {
    await keychain.write('pin', 'first');
    await keychain.write('recoveryCode', 'code');
    await keychain.write('pin', 'second');
    expect(await keychain.read('pin')).toBe('second');
    await keychain.remove('pin');
    expect(await keychain.read('pin')).toBeNull();
    expect(await keychain.read('recoveryCode')).toBe('code');
    expect(phone.prompts).toEqual([]);
  });

  test('every item stays on this phone, and clearing removes them all', async () => {
    await keychain.write('pin', 'a');
    await keychain.write('recoveryCode', 'b');
    await keychain.enableBiometrics(PROMPT);
    expect([...phone.items.values()].map(item => item.accessible)).toEqual(
      Array(3).fill(expect.stringMatching(/ThisDeviceOnly$/)),
    );
    await keychain.clear();
    expect(phone.items.size).toBe(0);
  });

  test('a secret whose key is lost reads as absent', async () => {
    await keychain.write('pin', 'a');
    phone.loseKeys();
    expect(await keychain.read('pin')).toBeNull();
  });

  test('a keychain that cannot be reached is an error, not an absent secret', async () => {
    phone.unavailable = true;
    await expect(keychain.read('pin')).rejects.toThrow('No keychain');
  });

  test.each([
    [os === 'ios' ? 'TouchID' : 'Fingerprint', 'fingerprint'],
    [os === 'ios' ? 'FaceID' : 'Face', 'face'],
    [null, null],
  ])('%s is reported as %s', async (enrolled, expected) => {
    phone.enrolled = enrolled;
    expect(await keychain.biometry()).toBe(expected);
  });

  test('enabling and confirming each prompt once', async () => {
    expect(await keychain.enableBiometrics(PROMPT)).toBe(true);
    expect(phone.prompts).toEqual(['Unlock']);
    expect(await keychain.confirmBiometrics(PROMPT)).toBe('confirmed');
    expect(phone.prompts).toEqual(['Unlock', 'Unlock']);
  });

  test.each([
    ['nothing is enrolled', { enrolled: null }],
    ['the user declines', { recognises: false }],
  ])('there is no shortcut when %s', async (_, state) => {
    Object.assign(phone, state);
    expect(await keychain.enableBiometrics(PROMPT)).toBe(false);
    expect(phone.items.size).toBe(0);
  });

  test.each([
    ['a cancelled prompt', () => (phone.recognises = false), 'declined'],
    ['leaving the app', () => (phone.leaves = true), 'declined'],
    ['a new finger or face', () => phone.enrolSomeoneElse(), 'lost'],
    ['switching it off', () => keychain.disableBiometrics(), 'lost'],
  ])('the shortcut does not confirm after %s', async (_, change, result) => {
    await keychain.enableBiometrics(PROMPT);
    await change();
    expect(await keychain.confirmBiometrics(PROMPT)).toBe(result);
  });
});

test('on Android, a prompt that never ends does not hold up the PIN', async () => {
  const phone = keychainDouble('android');
  startRuntime('android', phone.modules);
  const { keychain } = require('./keychain');
  await keychain.enableBiometrics(PROMPT);
  phone.promptStalls = true;
  keychain.confirmBiometrics(PROMPT);
  await keychain.write('pin', 'new');
  expect(await keychain.read('pin')).toBe('new');
}, 10_000);
