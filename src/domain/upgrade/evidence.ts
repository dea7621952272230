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
