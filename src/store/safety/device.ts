import { put, type Change, type DeviceState } from '@/domain/records';
import { logFailure } from '@/helper/log';
import { queued, type Job, type Thunk } from '../job';
import { heldInMemory } from '../reducers/device';
import { selectDevice } from '../selectors';

export function deviceChange(job: Job, fields: Partial<DeviceState>): Change {
  return put('device', { ...selectDevice(job.getState()), ...fields });
}

export function writeDevice(
  job: Job,
  fields: Partial<DeviceState>,
): Promise<void> {
  return job.write([deviceChange(job, fields)]);
}

/** For what is true whether or not the database can store it. Never fails. */
export async function noteOnDevice(
  job: Job,
  fields: Partial<DeviceState>,
): Promise<void> {
  job.dispatch(heldInMemory(fields));
  if (job.getState().app.phase === 'ready') {
    await writeDevice(job, fields).catch(logFailure('device.write'));
  }
}

export const dismissBackupNudge = (): Thunk =>
  queued(job => writeDevice(job, { nudgeDismissedAt: job.now }));
