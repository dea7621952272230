import type { Day, Instant } from '../time/days';
import { LIMITS } from './limits';
import * as is from './shape';
import type { Minor, Shape } from './shape';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export interface MoneyUnit {
  currency: string;
  /** Decimal places. Stored, so that a change to ISO 4217 rescales nobody's figures. */
  exponent: number;
}

export const moneyUnitShape: Shape<MoneyUnit> = {
  currency: is.matching(/^[A-Z]{3}$/),
  exponent: is.integer(0, 4),
};

export interface Settings extends MoneyUnit {
  id: 'settings';
  minBasicBalance: Minor;
  startDate: Day;
  pauseDays: number;
  remindersOn: boolean;
  reminderLeadDays: number;
  language: Language | 'system';
  theme: ThemeChoice;
}

export const settingsShape: Shape<Settings> = {
  id: is.oneOf(['settings']),
  ...moneyUnitShape,
  minBasicBalance: is.money,
  startDate: is.day,
  pauseDays: is.integer(1, LIMITS.pauseDays),
  remindersOn: is.flag,
  reminderLeadDays: is.integer(0, LIMITS.reminderLeadDays),
  language: is.oneOf(['system', ...LANGUAGES]),
  theme: is.oneOf(THEMES),
};

/** What belongs to this phone: a backup leaves it out, and a restore keeps the lock. */
export interface DeviceState {
  id: 'device';
  lockOn: boolean;
  biometricsOn: boolean;
  /** A hash of the recovery code, which can check it when the keychain is lost. */
  codeVerifier: string | null;
  wrongTries: number;
  lastWrongTryAt: Instant | null;
  /** When the last backup's contents were read. */
  lastBackupAt: Instant | null;
  /** The name that it was saved under. Version 1 only shared its backups, and kept neither this nor the next. */
  backupName: string | null;
  /** A hash of the code that opens it. */
  backupVerifier: string | null;
  /** The earliest change that no backup holds. */
  changedSince: Instant | null;
  nudgeDismissedAt: Instant | null;
}

export const deviceShape: Shape<DeviceState> = {
  id: is.oneOf(['device']),
  lockOn: is.flag,
  biometricsOn: is.flag,
  codeVerifier: is.optional(is.filledText),
  wrongTries: is.count,
  lastWrongTryAt: is.optional(is.instant),
  lastBackupAt: is.optional(is.instant),
  backupName: is.optional(is.text),
  backupVerifier: is.optional(is.filledText),
  changedSince: is.optional(is.instant),
  nudgeDismissedAt: is.optional(is.instant),
};

export const NEW_DEVICE: DeviceState = {
  id: 'device',
  lockOn: false,
  biometricsOn: false,
  codeVerifier: null,
  wrongTries: 0,
  lastWrongTryAt: null,
  lastBackupAt: null,
  backupName: null,
  backupVerifier: null,
  changedSince: null,
  nudgeDismissedAt: null,
};
