import type { CollectorDetails } from '@/domain/contacts/collectorForm';
import { dropDraft } from '@/domain/forms/drafts';
import { update, type EarlierCollector } from '@/domain/records';
import { removing } from '../entries';
import { queued, type Thunk } from '../job';
import { writeContacts } from './writeContacts';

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
