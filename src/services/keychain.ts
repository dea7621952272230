export type Secret =
  | 'pin'
  | 'recoveryCode'
  /** The last backup's code, kept only while that is not the recovery code. */
  | 'backupCode'
  /** The code that was typed for a restore, kept only until that has ended. */
  | 'restoreCode';

export type Biometry = 'fingerprint' | 'face';

/** `lost` means that the shortcut must be set up again, as after a finger or face is added. */
export type BiometricResult = 'confirmed' | 'declined' | 'lost';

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
  /** Confirms only a finger or face that was enrolled at the time of enabling. */
  confirmBiometrics(prompt: BiometricPrompt): Promise<BiometricResult>;
  disableBiometrics(): Promise<void>;
}
