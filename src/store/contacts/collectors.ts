import { v4 as uuid } from 'uuid';
import type { CollectorDetails } from '@/domain/contacts/collectorForm';
import { keepingCollector } from '@/domain/contacts/collectors';
import { dropDraft } from '@/domain/forms/drafts';
import {
  update,
  type Change,
  type Debt,
  type EarlierCollector,
} from '@/domain/records';
import { dayOf, type Instant } from '@/domain/time/days';
import { removing } from '../entries';
import { currentDebt, queued, type Job, type Thunk } from '../job';
import { historyOf } from '../loadHistory';
import { writeContacts } from './writeContacts';

/** Makes someone the debt's collector, and keeps the one before. A first collector leaves the creditor's own details in place. */
export async function takingOver(
  job: Job,
  debtId: string,
  {
    collector,
    reference,
    phone,
  }: Pick<Debt, 'collector' | 'reference' | 'phone'>,
  at: Instant,
): Promise<Change[]> {
  const { collectors } = await historyOf(job, debtId);
  const debt = currentDebt(job, debtId);
  const fields =
    debt.collector || reference
      ? { collector, reference, phone }
      : { collector, phone: debt.phone || phone };
  return [
    ...keepingCollector(debt, collectors.records, fields, {
      id: uuid(),
      until: dayOf(at),
    }),
    update('debts', debtId, { ...fields, updatedAt: job.now }),
  ];
}

export const editCollector = (
  { id, debtId }: EarlierCollector,
  changed: Partial<CollectorDetails>,
): Thunk =>
  queued(job =>
    writeContacts(
      job,
      [debtId],
      [
        update('collectors', id, changed),
        dropDraft({ form: 'collectors', debtId, entryId: id }),
      ],
    ),
  );

export const deleteCollector = (entry: EarlierCollector): Thunk =>
  queued(async job =>
    writeContacts(
      job,
      [entry.debtId],
      await removing(job, 'collectors', entry),
    ),
  );
