import * as is from '../records/shape';
import { dayOf } from '../time/days';
import type { LooseRow, Step } from './step';

/** Version 1 kept no draft's new photo past a restart, so only a removal carries over. */
function withFiles(draft: LooseRow): LooseRow {
  const { photoPath, ...others } = Object(draft.fields);
  if (photoPath === undefined) {
    return draft;
  }
  return { ...draft, fields: photoPath ? others : { ...others, files: [] } };
}

/** An evidence item's `photoPath` becomes its one attachment. */
export const withAttachments: Step = ({ evidence, drafts }) => ({
  attachments: evidence
    .filter(({ photoPath = null }) => photoPath !== null)
    .map(({ id, debtId, photoPath }) => ({
      id,
      debtId,
      entryId: id,
      name: photoPath,
      position: 0,
    })),
  drafts: drafts.map(withFiles),
});

/** A draft holds only what was changed, and version 1's form started on "Other". */
function withType(draft: LooseRow): LooseRow {
  const { id, fields } = draft;
  const isNew = /^evidence:.*:$/.test(String(id));
  return isNew && fields instanceof Object
    ? { ...draft, fields: { type: 'other', ...fields } }
    : draft;
}

/** Each debt's evidence is numbered in the order it was added, and dated the day it was added. */
export const withEvidenceNumbers: Step = ({
  debts,
  evidence,
  contacts,
  drafts,
}) => {
  const addedAt = ({ createdAt }: LooseRow): number =>
    is.instant.accepts(createdAt) ? createdAt : 0;
  const lastOfDebt = new Map<unknown, number>();
  const numbers = new Map<LooseRow, number>();
  for (const row of [...evidence].sort((a, b) => addedAt(a) - addedAt(b))) {
    const number = (lastOfDebt.get(row.debtId) ?? 0) + 1;
    lastOfDebt.set(row.debtId, number);
    numbers.set(row, number);
  }
  return {
    evidence: evidence.map(row => ({
      ...row,
      number: numbers.get(row),
      datedOn: dayOf(addedAt(row)),
    })),
    debts: debts.map(row => ({
      ...row,
      lastEvidenceNumber: lastOfDebt.get(row.id) ?? 0,
    })),
    contacts: contacts.map(row => ({ ...row, evidenceId: null })),
    drafts: drafts.map(withType),
  };
};
