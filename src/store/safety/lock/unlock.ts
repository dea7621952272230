// The three ways in: the PIN, a finger or face, and the recovery code.
// None waits in the database's queue, which a backup can hold for minutes.
import { waitLeft } from '@/domain/safety/lock/pin';
import { logFailure } from '@/helper/log';
import { uptime } from '@/helper/uptime';
import type { BiometricPrompt, BiometricResult } from '@/services/keychain';
import { queued, type Dispatch, type Thunk } from '../../job';
import { accessGranted } from '../../reducers/lock';
import { noteOnDevice } from '../device';
import { checkCode } from './code';
import { countTries } from './tries';

type PinResult = 'right' | 'wrong' | 'delayed' | 'lost' | 'unavailable';

async function admit(dispatch: Dispatch): Promise<void> {
  await dispatch(countTries(0));
  dispatch(accessGranted());
}

/** A wrong try is stored before it is answered, so killing the app gains nothing. */
export const tryPin =
  (pin: string): Thunk<PinResult> =>
  async (dispatch, getState, { services }) => {
    const mustWait = (): boolean =>
      waitLeft(getState().device.tries, uptime()) > 0;
    const kept = await services.keychain
      .read('pin')
      .catch(logFailure('keychain.readPin'));
    // Asked after the read, so that tries which overlap are each held to the wait.
    if (mustWait()) {
      return 'delayed';
    }
    if (!kept) {
      return kept === null ? 'lost' : 'unavailable';
    }
    if (pin === kept) {
      await admit(dispatch);
      return 'right';
    }
    await dispatch(countTries(getState().device.tries.wrong + 1));
    return mustWait() ? 'delayed' : 'wrong';
  };

/** A shortcut that is lost is switched off, so that Settings shows what is so. */
export const tryBiometrics =
  (prompt: BiometricPrompt): Thunk<BiometricResult> =>
  async (dispatch, _getState, { services }) => {
    const result = await services.keychain.confirmBiometrics(prompt);
    if (result === 'confirmed') {
      await admit(dispatch);
    } else if (result === 'lost') {
      dispatch(queued(job => noteOnDevice(job, { biometricsOn: false })));
    }
    return result;
  };

/** The code opens the app even if the keychain fails. Resolves with whether the PIN was kept. */
export const replaceForgottenPin =
  (code: string, pin: string): Thunk<boolean> =>
  async (dispatch, _getState, { services: { keychain } }) => {
    await dispatch(checkCode(code));
    await keychain
      .write('recoveryCode', code)
      .catch(logFailure('keychain.writeCode'));
    const kept = await keychain
      .write('pin', pin)
      .then(() => true, logFailure('keychain.writePin'));
    await admit(dispatch);
    return kept === true;
  };
