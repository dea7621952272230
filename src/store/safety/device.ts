import { put, type Change, type DeviceState } from '@/domain/records';
import { written } from '../actions';
import { queued, type Job, type Thunk } from '../job';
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

/** Changes the store's copy alone, for what the lock must know even without a database. */
export function holdDevice(job: Job, fields: Partial<DeviceState>): void {
  job.dispatch(written([deviceChange(job, fields)]));
}

export const dismissBackupNudge = (): Thunk =>
  queued(job => writeDevice(job, { nudgeDismissedAt: job.now }));
