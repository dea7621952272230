// The three ways in: the PIN, a finger or face, and the recovery code.
import { NO_TRIES, waitLeft } from '@/domain/safety/lock/pin';
import { logFailure } from '@/helper/log';
import type { BiometricPrompt } from '@/services/keychain';
import { queued, type Job, type Thunk } from '../../job';
import { accessGranted } from '../../reducers/lock';
import { selectDevice } from '../../selectors';
import { requireCurrentCode } from './code';
import { keepTries } from './tries';

type PinResult = 'right' | 'wrong' | 'delayed' | 'lost' | 'unavailable';

async function admit(job: Job): Promise<void> {
  await keepTries(job, NO_TRIES);
  job.dispatch(accessGranted());
}

/** Right or wrong, a try is stored before it is answered, so killing the app gains nothing. */
export const tryPin = (pin: string): Thunk<PinResult> =>
  queued(async job => {
    const device = selectDevice(job.getState());
    if (waitLeft(device, job.now) > 0) {
      return 'delayed';
    }
    const kept = await job.services.keychain.read('pin').catch(() => undefined);
    if (!kept) {
      return kept === null ? 'lost' : 'unavailable';
    }
    if (pin === kept) {
      await admit(job);
      return 'right';
    }
    const tries = {
      wrongTries: device.wrongTries + 1,
      lastWrongTryAt: job.now,
    };
    await keepTries(job, tries);
    return waitLeft(tries, job.now) > 0 ? 'delayed' : 'wrong';
  });

/** After the clock is set back, the delay runs from now and not from a moment in the future. */
export const restartDelay = (): Thunk =>
  queued(job => {
    const { wrongTries } = selectDevice(job.getState());
    return keepTries(job, { wrongTries, lastWrongTryAt: job.now });
  });

export const tryBiometrics =
  (prompt: BiometricPrompt): Thunk =>
  async (dispatch, _getState, { services }) => {
    if (await services.keychain.confirmBiometrics(prompt).catch(() => false)) {
      await dispatch(queued(admit));
    }
  };

/** The code opens the app even if the keychain fails. Resolves with whether the PIN was kept. */
export const replaceForgottenPin = (
  code: string,
  pin: string,
): Thunk<boolean> =>
  queued(async job => {
    const { keychain } = job.services;
    await requireCurrentCode(job, code);
    await keychain
      .write('recoveryCode', code)
      .catch(logFailure('keychain.writeCode'));
    const kept = await keychain.write('pin', pin).then(
      () => true,
      () => false,
    );
    await admit(job);
    return kept;
  });
