import { readdirSync, readFileSync } from 'node:fs';
import { nativeError } from './platform';

const PATCH = readdirSync('patches')
  .filter(name => name.includes('keychain'))
  .map(name => readFileSync(`patches/${name}`, 'utf8'))
  .join('');
const ONE_MUTEX = !PATCH.includes('mutexFor(alias).withLock');
const HANGS_WHEN_LEFT = !PATCH.includes('Lifecycle.Event.ON_STOP');

/** The native side of react-native-keychain, as patched on Android. */
export function keychainDouble(os) {
  const android = os === 'android';
  const items = new Map();

  async function prompt({ authenticationPrompt }) {
    phone.prompts.push(authenticationPrompt.title);
    if (phone.promptStalls || (phone.leaves && android && HANGS_WHEN_LEFT)) {
      await new Promise(() => {});
    }
    if (phone.leaves || !phone.recognises) {
      throw nativeError('E_AUTH_CANCELED', 'User canceled the operation.');
    }
  }

  function isGuarded({ storage, accessControl }) {
    if (android && storage) {
      return storage === 'KeystoreAESGCM';
    }
    // With nothing enrolled, Android quietly picks storage that never prompts.
    return Boolean(accessControl) && (!android || phone.enrolled !== null);
  }

  const native = {
    getSupportedBiometryType: async () => phone.enrolled,

    async setGenericPasswordForOptions(options, username, password) {
      const { service, accessible = 'AccessibleAfterFirstUnlock' } = options;
      const guarded = isGuarded(options);
      if (guarded && phone.enrolled === null) {
        throw nativeError('E_BIOMETRIC_NOT_ENROLLED', 'Nothing is enrolled');
      }
      if (guarded && android) {
        await prompt(options);
      }
      const bound = android || options.accessControl === 'BiometryCurrentSet';
      items.set(service, { username, password, accessible, guarded, bound });
      return { service };
    },

    async getGenericPasswordForOptions(options) {
      const item = items.get(options.service);
      if (phone.unavailable) {
        throw nativeError('E_STORAGE_ACCESS_ERROR', 'No keychain is available');
      }
      if (item?.error) {
        throw item.error;
      }
      if (item?.guarded) {
        await prompt(options);
      }
      return item
        ? { username: item.username, password: item.password }
        : false;
    },

    async resetGenericPasswordForOptions({ service }) {
      items.delete(service);
      return true;
    },
  };

  // Android holds a mutex through each read and write, its prompt included.
  const turns = new Map();
  for (const verb of android ? ['get', 'set'] : []) {
    const name = `${verb}GenericPasswordForOptions`;
    const call = native[name];
    native[name] = (options, ...rest) => {
      const mutex = ONE_MUTEX || options.service;
      const turn = Promise.allSettled([turns.get(mutex)]).then(() =>
        call(options, ...rest),
      );
      turns.set(mutex, turn);
      return turn;
    };
  }

  // Android keeps an item that it can no longer decrypt. On iOS it is not found.
  function invalidate(affects, error) {
    for (const [service, item] of items) {
      if (affects(item) && android) {
        item.error = error;
      } else if (affects(item)) {
        items.delete(service);
      }
    }
  }

  const phone = {
    modules: { RNKeychainManager: native },
    items,
    prompts: [],
    enrolled: android ? 'Fingerprint' : 'FaceID',
    recognises: true,
    /** The user leaves the app during the prompt. */
    leaves: false,
    promptStalls: false,
    unavailable: false,
    enrolSomeoneElse: () =>
      invalidate(
        item => item.guarded && item.bound,
        nativeError('E_AUTH_INVALIDATED', 'Key permanently invalidated'),
      ),
    loseKeys: () =>
      invalidate(
        () => true,
        nativeError(
          'E_INTERNAL_ERROR',
          'Decryption failed: Authentication tag verification failed.',
        ),
      ),
  };
  return phone;
}
