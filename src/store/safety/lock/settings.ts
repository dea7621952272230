// The database's row decides each change. A PIN left behind with the lock off goes at the next start.
import { NO_TRIES } from '@/domain/safety/lock/pin';
import { logFailure } from '@/helper/log';
import type { BiometricPrompt } from '@/services/keychain';
import { queued, type Thunk } from '../../job';
import { accessGranted } from '../../reducers/lock';
import { Refusal } from '../../refusal';
import { writeDevice } from '../device';
import { putCodeInForce } from './code';

export const switchLockOn = (pin: string, code: string): Thunk =>
  queued(async job => {
    await job.services.keychain.write('pin', pin);
    job.dispatch(accessGranted());
    await putCodeInForce(job, code, { ...NO_TRIES, lockOn: true });
  });

export const switchLockOff = (): Thunk =>
  queued(async job => {
    const { keychain } = job.services;
    const off = { lockOn: false, biometricsOn: false };
    await writeDevice(job, off);
    await keychain.remove('pin').catch(logFailure('keychain.removePin'));
    await keychain
      .disableBiometrics()
      .catch(logFailure('keychain.disableBiometrics'));
  });

export const changePin = (pin: string): Thunk =>
  queued(({ services }) => services.keychain.write('pin', pin));

export const switchBiometricsOn =
  (prompt: BiometricPrompt): Thunk =>
  async (dispatch, _getState, { services }) => {
    if (!(await services.keychain.enableBiometrics(prompt))) {
      throw new Refusal(({ t }) => t('lock.biometricsDeclined'));
    }
    await dispatch(queued(job => writeDevice(job, { biometricsOn: true })));
  };

export const switchBiometricsOff = (): Thunk =>
  queued(async job => {
    await writeDevice(job, { biometricsOn: false });
    await job.services.keychain
      .disableBiometrics()
      .catch(logFailure('keychain.disableBiometrics'));
  });
