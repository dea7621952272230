import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
} from 'react-native-keychain';
import { logFailure } from '@/helper/log';
import type {
  BiometricPrompt,
  BiometricResult,
  Biometry,
  Keychain,
  Secret,
} from '@/services/keychain';

/** An item that holds no secret: being able to read it is the proof. */
const SHORTCUT = 'biometrics';
type Item = Secret | typeof SHORTCUT;

const SERVICES: Record<Item, string> = {
  pin: 'fernfold.pin',
  recoveryCode: 'fernfold.recoveryCode',
  backupCode: 'fernfold.backupCode',
  restoreCode: 'fernfold.restoreCode',
  biometrics: 'fernfold.biometrics',
};

/** Android's error for an item whose key the keystore has lost. It has no code of its own. */
const KEY_LOST = /Authentication tag verification failed/;

async function remove(item: Item): Promise<void> {
  await resetGenericPassword({ service: SERVICES[item] });
}

async function biometry(): Promise<Biometry | null> {
  const kind = await getSupportedBiometryType();
  if (!kind) {
    return null;
  }
  const touch = [BIOMETRY_TYPE.TOUCH_ID, BIOMETRY_TYPE.FINGERPRINT];
  return touch.includes(kind) ? 'fingerprint' : 'face';
}

/** On Android, it takes our patch to always prompt and to notice a new finger. */
function shortcutOptions(prompt: BiometricPrompt): GetOptions {
  return {
    service: SERVICES[SHORTCUT],
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: prompt,
  };
}

function whyUnconfirmed(error: Error & { code?: string }): BiometricResult {
  if (error.code === 'E_AUTH_INVALIDATED' || KEY_LOST.test(error.message)) {
    return 'lost';
  }
  if (error.code !== 'E_AUTH_CANCELED') {
    logFailure('keychain.biometrics')(error);
  }
  return 'declined';
}

function confirmBiometrics(prompt: BiometricPrompt): Promise<BiometricResult> {
  return getGenericPassword(shortcutOptions(prompt)).then(
    item => (item ? 'confirmed' : 'lost'),
    whyUnconfirmed,
  );
}

async function enableBiometrics(prompt: BiometricPrompt): Promise<boolean> {
  // Android would reuse the old key, which may no longer work.
  await remove(SHORTCUT);
  if (!(await biometry())) {
    return false;
  }
  const stored = await setGenericPassword(SHORTCUT, SHORTCUT, {
    ...shortcutOptions(prompt),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Left to choose, Android can fall back to storage that never prompts.
    storage: STORAGE_TYPE.AES_GCM,
  }).then(Boolean, whyUnconfirmed);

  // Android prompts to write, and iOS only to read.
  const enabled =
    stored === true &&
    (Platform.OS === 'android' ||
      (await confirmBiometrics(prompt)) === 'confirmed');
  if (!enabled) {
    await remove(SHORTCUT);
  }
  return enabled;
}

export const keychain: Keychain = {
  async read(secret) {
    try {
      const item = await getGenericPassword({ service: SERVICES[secret] });
      return item ? item.password : null;
    } catch (error) {
      if (KEY_LOST.test((error as Error).message)) {
        return null;
      }
      throw error;
    }
  },

  async write(secret, value) {
    await setGenericPassword(secret, value, {
      service: SERVICES[secret],
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  remove,

  async clear() {
    for (const service of Object.values(SERVICES)) {
      await resetGenericPassword({ service });
    }
  },

  biometry,
  enableBiometrics,
  confirmBiometrics,
  disableBiometrics: () => remove(SHORTCUT),
};
