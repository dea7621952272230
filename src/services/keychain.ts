export type Secret = 'pin' | 'recoveryCode';
export type Biometry = 'fingerprint' | 'face';

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

export interface Keychain {
  read(secret: Secret): Promise<string | null>;
  write(secret: Secret, value: string): Promise<void>;
  remove(secret: Secret): Promise<void>;
  /** Removes every secret and the biometric shortcut. */
  clear(): Promise<void>;

  /** What is enrolled on this phone, if anything. */
  biometry(): Promise<Biometry | null>;
  /** False when the user declines or nothing is enrolled. */
  enableBiometrics(prompt: BiometricPrompt): Promise<boolean>;
  /** True only when a finger or face enrolled at the time of enabling was shown. */
  confirmBiometrics(prompt: BiometricPrompt): Promise<boolean>;
  disableBiometrics(): Promise<void>;
}
