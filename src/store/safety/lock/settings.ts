// The lock is on when the device's row says so. A PIN left in the keychain with the lock off is removed at the next start.
import { verifierOf } from '@/domain/safety/lock/verifier';
import { logFailure } from '@/helper/log';
import type { BiometricPrompt } from '@/services/keychain';
import { queued, type Thunk } from '../../job';
import { accessGranted } from '../../reducers/lock';
import { Refusal } from '../../refusal';
import { writeDevice } from '../device';
import { codesOn, storeCode } from './code';
import { countTries } from './tries';

/** Replaces the recovery code. The last backup keeps its own, so that one stays in the keychain too. */
export const switchLockOn = (pin: string, code: string): Thunk =>
  queued(async job => {
    const { keychain } = job.services;
    const { ofLastBackup } = await codesOn(job);
    if (ofLastBackup) {
      await keychain.write('backupCode', ofLastBackup);
    }
    await keychain.write('pin', pin);
    job.dispatch(accessGranted());
    await writeDevice(job, {
      lockOn: true,
      codeVerifier: await verifierOf(code),
    });
    await storeCode(job, code);
    await job.dispatch(countTries(0));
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
