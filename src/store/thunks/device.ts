import { put, type Change, type DeviceState } from '@/domain/records';
import { queued, type Job, type Thunk } from '../job';
import { selectDevice } from '../selectors';

export function deviceChange(job: Job, fields: Partial<DeviceState>): Change {
  return put('device', { ...selectDevice(job.getState()), ...fields });
}

export const dismissBackupNudge = (): Thunk =>
  queued(job => job.write([deviceChange(job, { nudgeDismissedAt: job.now })]));
