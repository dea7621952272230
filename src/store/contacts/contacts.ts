import { v4 as uuid } from 'uuid';
import { debtsKnownAs } from '@/domain/contacts/callers';
import type { ContactDetails } from '@/domain/contacts/contacts';
import { NEW_DEBT, type Caller } from '@/domain/contacts/form';
import { dropDraft, type DraftKey } from '@/domain/forms/drafts';
import {
  BLANK_CONTACT,
  insert,
  update,
  type Change,
  type Contact,
  type Debt,
} from '@/domain/records';
import { BLANK_DEBT, newDebt } from '@/domain/records/debtState';
import type { Day } from '@/domain/time/days';
import { requireRoomForDebts } from '../debtState';
import { removing } from '../entries';
import { currentDebt, queued, type Job, type Thunk } from '../job';
import { takingOver } from './collectors';
import { writeContacts } from './writeContacts';

const newContact = (debtId: string, details: ContactDetails): Contact => ({
  ...details,
  id: uuid(),
  debtId,
  waitDismissed: false,
});

/** A reply takes the debt's respond-by date with it, and gives it back when it is no reply any more. */
export function passingRespondBy(
  debt: Debt,
  before: Day | null,
  after: Day | null,
): Change[] {
  const taken = after !== before && after !== null && after === debt.respondBy;
  const returned = before !== null && after === null && debt.respondBy === null;
  return taken || returned
    ? [update('debts', debt.id, { respondBy: taken ? null : before })]
    : [];
}

function save(job: Job, contact: Contact, others: Change[]): Promise<void> {
  const debt = currentDebt(job, contact.debtId);
  const changes = [
    insert('contacts', contact),
    ...passingRespondBy(debt, null, contact.respondBy),
    ...others,
  ];
  const changesFacts =
    contact.checkOn !== null ||
    contact.answerTo.length > 0 ||
    others.some(({ table }) => table === 'collectors');
  // An ordinary call must be saved even when the debt's history cannot be read.
  return writeContacts(job, changesFacts ? [debt.id] : [], changes);
}

export const addContact = (
  debtId: string,
  details: ContactDetails,
  draft: DraftKey,
): Thunk =>
  queued(job => save(job, newContact(debtId, details), [dropDraft(draft)]));

export const logMissedCall = (debtId: string): Thunk<Contact> =>
  queued(async job => {
    const contact = newContact(debtId, {
      ...BLANK_CONTACT,
      at: job.now,
      missed: true,
    });
    await save(job, contact, []);
    return contact;
  });

/** Logs a contact from "Someone else", on the debt that it is about or on a new one. Resolves with the debt's id. */
export const addCaller = (
  { creditor, about, collectsNow }: Caller,
  details: ContactDetails,
  draft: DraftKey,
): Thunk<string> =>
  queued(async job => {
    if (about === '' || about === NEW_DEBT) {
      requireRoomForDebts(job, 1);
      const debt = newDebt(uuid(), { ...BLANK_DEBT, creditor }, job.now);
      await job.write([
        insert('debts', debt),
        insert('contacts', newContact(debt.id, details)),
        dropDraft(draft),
      ]);
      return debt.id;
    }
    const known = debtsKnownAs([currentDebt(job, about)], creditor).length > 0;
    const stranger = known ? '' : creditor;
    // A name that the debt does not have, and does not get, stays with the contact.
    const person = [details.person, !collectsNow && stranger]
      .filter(Boolean)
      .join(', ');
    const collector = { collector: stranger, reference: '', phone: '' };
    await save(job, newContact(about, { ...details, person }), [
      ...(stranger && collectsNow
        ? await takingOver(job, about, collector, details.at)
        : []),
      dropDraft(draft),
    ]);
    return about;
  });

export const editContact = (
  { id, debtId, respondBy, missed }: Contact,
  changed: Partial<ContactDetails>,
): Thunk =>
  queued(job => {
    const fields: Partial<Contact> = { ...changed };
    if ('checkOn' in changed) {
      // A new day to check starts the wait again.
      fields.waitDismissed = false;
    }
    if (missed && changed.missed !== false) {
      // The form of a missed call has no field for the name that "Someone else" gave it.
      delete fields.person;
    }
    const after = { respondBy, ...changed }.respondBy;
    return writeContacts(
      job,
      [debtId],
      [
        ...(Object.keys(fields).length > 0
          ? [update('contacts', id, fields)]
          : []),
        ...passingRespondBy(currentDebt(job, debtId), respondBy, after),
        dropDraft({ form: 'contacts', debtId, entryId: id }),
      ],
    );
  });

export const dismissWait = (debtId: string, contactId: string): Thunk =>
  queued(job =>
    writeContacts(
      job,
      [debtId],
      [update('contacts', contactId, { waitDismissed: true })],
    ),
  );

export const deleteContact = (contact: Contact): Thunk =>
  queued(async job => {
    const debt = currentDebt(job, contact.debtId);
    await writeContacts(
      job,
      [debt.id],
      [
        ...(await removing(job, 'contacts', contact)),
        ...passingRespondBy(debt, contact.respondBy, null),
      ],
    );
  });
