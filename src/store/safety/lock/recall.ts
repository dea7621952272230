import { verifierOf } from '@/domain/safety/lock/verifier';
import type { Job } from '../../job';
import { heldInMemory } from '../../reducers/device';
import { recallTries } from './tries';

async function askKeychain(job: Job): Promise<void> {
  const { keychain } = job.services;
  if (await keychain.read('pin')) {
    job.dispatch(heldInMemory({ lockOn: true }));
  }
  const code = await keychain.read('recoveryCode');
  if (code) {
    job.dispatch(heldInMemory({ codeVerifier: await verifierOf(code) }));
  }
}

/** Where the database cannot say whether the lock is on, a PIN in the keychain says that it is. */
export async function recallLock(job: Job): Promise<void> {
  recallTries(job);
  if (job.getState().records.device.records.length === 0) {
    await askKeychain(job);
  }
}
