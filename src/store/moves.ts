// Entries that were put on the wrong debt. Each move is one write: a file's place is only its attachment's row.
import { unlinking } from '@/domain/evidence/links';
import { draftId, draftKeyOf, dropDraft } from '@/domain/forms/drafts';
import { canMerge, MOVABLE_TABLES } from '@/domain/history/merge';
import {
  put,
  remove,
  update,
  type Change,
  type Contact,
  type Debt,
  type Evidence,
  type History,
} from '@/domain/records';
import { LIMITS } from '@/domain/records/limits';
import { characterCount } from '@/helper/text';
import { takingOver } from './contacts/collectors';
import { passingRespondBy } from './contacts/contacts';
import { writeContacts } from './contacts/writeContacts';
import { currentDebt, queued, type Job, type Thunk } from './job';
import { historyOf } from './loadHistory';
import { Refusal } from './refusal';
import { selectDraft } from './selectors';

/** The items take the debt's next numbers, in the order of their old ones. */
function movingEvidence(
  items: readonly Evidence[],
  { attachments }: History,
  to: Debt,
): Change[] {
  const { id: debtId, lastEvidenceNumber: last } = to;
  const ids = new Set(items.map(({ id }) => id));
  return [
    ...[...items]
      .sort((a, b) => a.number - b.number)
      .map(({ id }, index) =>
        update('evidence', id, { debtId, number: last + index + 1 }),
      ),
    ...attachments.records
      .filter(({ entryId }) => ids.has(entryId))
      .map(({ id }) => update('attachments', id, { debtId })),
    update('debts', debtId, { lastEvidenceNumber: last + items.length }),
  ];
}

/** Its evidence and the respond-by date that it met belong to the old debt, and stay there. */
export const moveContact = (
  { id, debtId, respondBy }: Contact,
  to: string,
): Thunk =>
  queued(job =>
    writeContacts(
      job,
      [debtId, to],
      [
        update('contacts', id, {
          debtId: to,
          evidenceId: null,
          respondBy: null,
        }),
        ...passingRespondBy(currentDebt(job, debtId), respondBy, null),
        dropDraft({ form: 'contacts', debtId, entryId: id }),
      ],
    ),
  );

export const moveEvidence = (evidence: Evidence, to: string): Thunk =>
  queued(async job => {
    const { id, debtId } = evidence;
    const history = await historyOf(job, debtId);
    await job.write([
      ...unlinking(id, history, job.getState().records.drafts.records),
      ...movingEvidence([evidence], history, currentDebt(job, to)),
      dropDraft({ form: 'evidence', debtId, entryId: id }),
    ]);
  });

/** Unsaved entries follow too. A debt holds one draft for each form, so two of a kind stop the move. */
function movingDrafts(
  { getState }: Job,
  from: string,
  debtId: string,
): Change[] {
  return getState().records.drafts.records.flatMap(draft => {
    const key = { ...draftKeyOf(draft), debtId };
    const follows = key.entryId
      ? MOVABLE_TABLES.some(table => table === key.form)
      : key.form !== 'debt';
    if (draft.debtId !== from || !follows) {
      return [];
    }
    if (selectDraft(getState(), key)) {
      throw new Refusal(({ t }) => t('move.debt.twoDrafts'));
    }
    return put('drafts', { ...draft, id: draftId(key), debtId });
  });
}

/** Both debts' notes, and the nearer respond-by date. */
function joined(from: Debt, to: Debt): Partial<Debt> {
  const notes = [to.notes, from.notes].filter(Boolean).join('\n\n');
  if (characterCount(notes) > LIMITS.notes) {
    throw new Refusal(({ t, format }) =>
      t('move.debt.notesTooLong', { limit: format.count(LIMITS.notes) }),
    );
  }
  const [respondBy = null] = [to.respondBy, from.respondBy]
    .filter(Boolean)
    .sort();
  return { notes, respondBy };
}

/** A debt that was made by mistake gives all its entries to the real one, and goes. */
export const mergeDebt = (
  fromId: string,
  debtId: string,
  collectsNow: boolean,
): Thunk =>
  queued(async job => {
    const history = await historyOf(job, fromId);
    const [from, to] = [currentDebt(job, fromId), currentDebt(job, debtId)];
    if (!canMerge(from, history)) {
      throw new Error('The debt has figures of its own');
    }
    const caller = { ...from, collector: from.collector || from.creditor };
    const firstHeard = history.contacts.records.reduce(
      (first, { at }) => Math.min(first, at),
      from.createdAt,
    );
    await writeContacts(
      job,
      [fromId, debtId],
      [
        ...MOVABLE_TABLES.filter(table => table !== 'evidence').flatMap(table =>
          history[table].records.map(({ id }) => update(table, id, { debtId })),
        ),
        ...movingEvidence(history.evidence.records, history, to),
        ...movingDrafts(job, fromId, debtId),
        ...(collectsNow
          ? await takingOver(job, debtId, caller, firstHeard)
          : []),
        update('debts', debtId, joined(from, to)),
        remove('debts', fromId),
      ],
    );
  });
