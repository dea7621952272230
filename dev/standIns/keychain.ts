import type {
  BiometricPrompt,
  Biometry,
  Keychain,
  Secret,
} from '@/services/keychain';
import type { Cell } from './cell';

type Items = Partial<Record<Secret, string> & { shortcut: boolean }>;

interface Sensor {
  enrolled(): Biometry | null;
  /** Whether the right finger or face was shown. */
  ask(prompt: BiometricPrompt): Promise<boolean>;
}

export function createKeychain(items: Cell<Items>, sensor: Sensor): Keychain {
  const change = (fields: Items) => items.set({ ...items.get(), ...fields });
  const recognises = async (prompt: BiometricPrompt) =>
    sensor.enrolled() !== null && sensor.ask(prompt);

  return {
    read: async secret => items.get()[secret] ?? null,
    write: async (secret, value) => change({ [secret]: value }),
    remove: async secret => change({ [secret]: undefined }),
    clear: async () => items.set({}),
    biometry: async () => sensor.enrolled(),
    async enableBiometrics(prompt) {
      const shortcut = await recognises(prompt);
      change({ shortcut });
      return shortcut;
    },
    async confirmBiometrics(prompt) {
      if (!items.get().shortcut) {
        return 'lost';
      }
      return (await recognises(prompt)) ? 'confirmed' : 'declined';
    },
    disableBiometrics: async () => change({ shortcut: undefined }),
  };
}
