// A restore can be cut short, so what the next start needs to know of it is stored first.
import { logFailure } from '@/helper/log';
import type { Job } from '../../job';
import { selectIsSetUp } from '../../selectors';
import { storeCode } from '../lock/code';

/** The typed code waits in a place of its own, because the phone's codes must outlast a restore that fails. */
export async function beginRestore(
  { services }: Job,
  code: string,
): Promise<void> {
  services.preferences.set('restoreBegun', 'yes');
  await services.keychain
    .write('restoreCode', code)
    .catch(logFailure('keychain.writeCode'));
}

/** Once a record is open, old or new, its device row says whether the typed code is kept. Never fails. */
export async function endRestore(job: Job): Promise<void> {
  const { keychain, preferences } = job.services;
  try {
    if (preferences.get('restoreBegun') && selectIsSetUp(job.getState())) {
      const code = await keychain.read('restoreCode');
      if (code) {
        await storeCode(job, code);
        await keychain.remove('restoreCode');
      }
      preferences.set('restoreBegun', '');
    }
  } catch (error) {
    logFailure('restore.end')(error);
  }
}
