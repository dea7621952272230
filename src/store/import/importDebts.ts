import { v4 as uuid } from 'uuid';
import type { ImportedDebt } from '@/domain/import/entries';
import { addingImported } from '@/domain/import/saving';
import { inSlices, partOfProgress, type Progress } from '@/helper/progress';
import { queued, type Thunk } from '../job';
import { requireRoomForDebts } from '../debtState';

/** Adds all of the debts or none. */
export const importDebts = (
  debts: readonly ImportedDebt[],
  progress: Progress = {},
): Thunk =>
  queued(async job => {
    requireRoomForDebts(job, debts.length);
    progress.onProgress?.(0);
    const changes = await inSlices(
      addingImported(debts, { now: job.now, newId: uuid }),
      partOfProgress(progress, 0, 0.4),
    );
    await job.write(changes, partOfProgress(progress, 0.4, 1));
  });
