import { verifierOf } from '@/domain/safety/lock/verifier';
import { logFailure } from '@/helper/log';
import type { DeviceState } from '@/domain/records';
import { queued, type Job, type Thunk } from '../../job';
import { Refusal } from '../../refusal';
import { selectDevice } from '../../selectors';
import { writeDevice } from '../device';

async function isCurrent(job: Job, code: string): Promise<boolean> {
  return (await verifierOf(code)) === selectDevice(job.getState()).codeVerifier;
}

/** The code in force, or null if the keychain cannot give it. One that was replaced never counts. */
export const readCode = (): Thunk<string | null> =>
  queued(async job => {
    const { keychain } = job.services;
    const code = await keychain.read('recoveryCode').catch(() => null);
    return code && (await isCurrent(job, code)) ? code : null;
  });

/** The write decides. If the keychain then fails, the code still holds, and the next backup issues another. */
export async function putCodeInForce(
  job: Job,
  code: string,
  alongWith?: Partial<DeviceState>,
): Promise<void> {
  const codeVerifier = await verifierOf(code);
  await writeDevice(job, { ...alongWith, codeVerifier });
  await job.services.keychain
    .write('recoveryCode', code)
    .catch(logFailure('keychain.writeCode'));
}

export const keepCode = (code: string): Thunk =>
  queued(job => putCodeInForce(job, code));

export async function requireCurrentCode(
  job: Job,
  code: string,
): Promise<void> {
  if (!(await isCurrent(job, code))) {
    throw new Refusal(({ t }) => t('lock.forgot.wrongCode'));
  }
}

export const checkCode = (code: string): Thunk =>
  queued(job => requireCurrentCode(job, code));
