import { v4 as uuid } from 'uuid';
import type { ImportedDebt } from '@/domain/import/entries';
import { addingImported } from '@/domain/import/saving';
import { queued, type Thunk } from '../job';
import { requireRoomForDebts } from '../debtState';

/** Adds all of the debts or none. */
export const importDebts = (debts: readonly ImportedDebt[]): Thunk =>
  queued(async job => {
    requireRoomForDebts(job, debts.length);
    await job.write(addingImported(debts, { now: job.now, newId: uuid }));
  });
