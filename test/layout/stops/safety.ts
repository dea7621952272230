import { NEW_DEVICE } from '@/domain/records';
import { open, press, see } from '../steps';

export const backup = {
  stops: [
    ['Restore: empty', open('Restore')],
    ['Backup: none yet', open('Backup'), see('backup.never')],
    [
      'NewCodeSheet: empty',
      press('backup.create'),
      see('backup.code.newTitle'),
    ],
  ],
};

export const lockOff = {
  stops: [
    ['AppLock: off', open('AppLock'), see('lock.about.title')],
    ['NewPinSheet: empty', press('actions.appLock'), see('lock.choose')],
  ],
};

export const locked = {
  record: { device: [{ ...NEW_DEVICE, lockOn: true }] },
  stops: [
    ['LockScreen: empty', see('lock.enter')],
    [
      'ForgotPinSheet: empty',
      press('lock.forgot.title'),
      see('common.continue'),
    ],
  ],
};
