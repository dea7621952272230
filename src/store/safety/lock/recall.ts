import { verifierOf } from '@/domain/safety/lock/verifier';
import type { Job } from '../../job';
import { selectDevice } from '../../selectors';
import { holdDevice } from '../device';
import { recallTries } from './tries';

async function askKeychain(job: Job): Promise<void> {
  const { keychain } = job.services;
  if (await keychain.read('pin')) {
    holdDevice(job, { lockOn: true });
  }
  const code = await keychain.read('recoveryCode');
  if (code) {
    holdDevice(job, { codeVerifier: await verifierOf(code) });
  }
}

/** Where the database cannot say whether the lock is on, a PIN in the keychain says that it is. */
export async function recallLock(job: Job): Promise<void> {
  if (job.getState().records.device.records.length === 0) {
    await askKeychain(job);
  }
  if (selectDevice(job.getState()).lockOn) {
    recallTries(job);
  }
}
