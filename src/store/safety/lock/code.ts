// The keychain holds the codes, and the device's row holds a hash of each. A code counts only while the two agree.
import { verifierOf } from '@/domain/safety/lock/verifier';
import { logFailure } from '@/helper/log';
import type { Secret } from '@/services/keychain';
import { DamagedFileError } from '@/services/repository';
import { queued, type Job, type Thunk } from '../../job';
import { heldInMemory } from '../../reducers/device';
import { Refusal } from '../../refusal';
import { selectDevice } from '../../selectors';
import { writeDevice } from '../device';

type Context = Pick<Job, 'services' | 'getState'>;

/** Each is null if the phone cannot show it. */
export interface Codes {
  /** Opens new backups, and replaces a forgotten PIN. */
  current: string | null;
  ofLastBackup: string | null;
}

export async function codesOn({ services, getState }: Context): Promise<Codes> {
  const { codeVerifier, backupVerifier } = selectDevice(getState());
  async function read(
    secret: Secret,
    verifier: string | null,
  ): Promise<string | null> {
    const code =
      verifier &&
      (await services.keychain
        .read(secret)
        .catch(logFailure('keychain.readCode')));
    return code && (await verifierOf(code)) === verifier ? code : null;
  }
  const current = await read('recoveryCode', codeVerifier);
  const same = backupVerifier === codeVerifier;
  return {
    current,
    ofLastBackup: same ? current : await read('backupCode', backupVerifier),
  };
}

export const readCodes =
  (): Thunk<Codes> =>
  (_dispatch, getState, { services }) =>
    codesOn({ services, getState });

/**
 * Puts a code in the keychain as whatever the device's row says it is. If that fails the code still
 * works from paper, and the next backup issues another.
 */
export async function storeCode(
  { services, getState }: Context,
  code: string,
): Promise<void> {
  const { keychain } = services;
  const { codeVerifier, backupVerifier } = selectDevice(getState());
  try {
    const verifier = await verifierOf(code);
    if (verifier === codeVerifier) {
      await keychain.write('recoveryCode', code);
    } else if (verifier === backupVerifier) {
      await keychain.write('backupCode', code);
    }
    if (codeVerifier === backupVerifier) {
      await keychain.remove('backupCode');
    }
  } catch (error) {
    logFailure('keychain.writeCode')(error);
  }
}

/** Makes `code` the recovery code. */
export const keepCode = (code: string): Thunk =>
  queued(async job => {
    const fields = { codeVerifier: await verifierOf(code) };
    try {
      await writeDevice(job, fields);
    } catch (error) {
      // A backup is the way out of a damaged file, so damage must not prevent one.
      if (!(error instanceof DamagedFileError)) {
        throw error;
      }
      logFailure('device.write')(error);
      job.dispatch(heldInMemory(fields));
    }
    await storeCode(job, code);
  });

export const checkCode =
  (code: string): Thunk =>
  async (_dispatch, getState) => {
    if ((await verifierOf(code)) !== selectDevice(getState()).codeVerifier) {
      throw new Refusal(({ t }) => t('lock.forgot.wrongCode'));
    }
  };
