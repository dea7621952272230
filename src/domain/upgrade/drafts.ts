import type { Step } from './step';

/** Version 1 called the forms `contact` and `payment`. */
export const withDraftsNamedByTable: Step = ({ drafts }) => ({
  drafts: drafts.map(draft => ({
    ...draft,
    id: String(draft.id).replace(/^(contact|payment):/, '$1s:'),
  })),
});
