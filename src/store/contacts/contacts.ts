import { v4 as uuid } from 'uuid';
import type { ContactDetails } from '@/domain/contacts/contacts';
import { BLANK_DEBT, newDebt } from '@/domain/records/debtState';
import { dropDraft, type DraftKey } from '@/domain/forms/drafts';
import { insert, remove, update } from '@/domain/records';
import { queued, type Thunk } from '../job';
import { requireRoomForDebts } from '../debtState';

export const addContact = (
  debtId: string,
  details: ContactDetails,
  draft: DraftKey,
): Thunk =>
  queued(({ write }) =>
    write([
      insert('contacts', { ...details, id: uuid(), debtId }),
      dropDraft(draft),
    ]),
  );

/** Makes a debt from a name alone, with its first contact. Resolves with the debt's id. */
export const addCaller = (
  creditor: string,
  details: ContactDetails,
  draft: DraftKey,
): Thunk<string> =>
  queued(async job => {
    requireRoomForDebts(job, 1);
    const debt = newDebt(uuid(), { ...BLANK_DEBT, creditor }, job.now);
    await job.write([
      insert('debts', debt),
      insert('contacts', { ...details, id: uuid(), debtId: debt.id }),
      dropDraft(draft),
    ]);
    return debt.id;
  });

export const editContact = (
  id: string,
  changed: Partial<ContactDetails>,
  draft: DraftKey,
): Thunk =>
  queued(({ write }) => {
    const changes = [dropDraft(draft)];
    if (Object.keys(changed).length > 0) {
      changes.push(update('contacts', id, changed));
    }
    return write(changes);
  });

export const deleteContact = (id: string, draft: DraftKey): Thunk =>
  queued(({ write }) => write([remove('contacts', id), dropDraft(draft)]));
