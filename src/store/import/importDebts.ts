import { v4 as uuid } from 'uuid';
import { newDebt } from '@/domain/records/debtState';
import type { ImportedDebt } from '@/domain/import/entries';
import { addingDebts } from '@/domain/ledger/stating';
import { queued, type Thunk } from '../job';
import { requireRoomForDebts } from '../debtState';

/** Adds all of the debts or none. */
export const importDebts = (debts: readonly ImportedDebt[]): Thunk =>
  queued(async job => {
    requireRoomForDebts(job, debts.length);
    const added = debts.map(({ asOf, ...details }) => {
      const debt = newDebt(uuid(), details, job.now);
      const dueDayOfMonth = details.dueDayOfMonth ?? debt.dueDayOfMonth;
      return { debt: { ...debt, dueDayOfMonth }, asOf };
    });
    await job.write(addingDebts(added, uuid));
  });
