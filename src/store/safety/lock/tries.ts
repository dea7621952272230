// The preferences hold a copy of the count, for when the database is full or will not open.
import type { Tries } from '@/domain/safety/lock/pin';
import { logFailure } from '@/helper/log';
import { deviceShape, faultIn } from '@/domain/records';
import type { Job } from '../../job';
import { selectDevice } from '../../selectors';
import { holdDevice, writeDevice } from '../device';

async function copyTries({ services }: Job, tries: Tries): Promise<void> {
  const copy = [tries.wrongTries, tries.lastWrongTryAt].join();
  services.preferences.set('wrongTries', copy);
}

/** Never fails: storage that cannot be written must neither stop the count nor keep the owner out. */
export async function keepTries(job: Job, tries: Tries): Promise<void> {
  await copyTries(job, tries).catch(logFailure('lock.copyTries'));
  if (job.getState().app.phase === 'ready') {
    await writeDevice(job, tries).catch(logFailure('lock.writeTries'));
  }
  holdDevice(job, tries);
}

export function recallTries(job: Job): void {
  const device = selectDevice(job.getState());
  const copy = job.services.preferences.get('wrongTries') ?? '';
  const [wrongTries, lastWrongTryAt] = copy.split(',').map(Number);
  const recalled = { ...device, wrongTries, lastWrongTryAt };
  if (wrongTries > device.wrongTries && !faultIn(deviceShape, recalled)) {
    holdDevice(job, recalled);
  }
}
