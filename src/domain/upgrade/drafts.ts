import { fromEarlierCurrency } from '../forms/drafts';
import { draftShape } from '../records';
import type { Step } from './step';

/** Version 1 called the forms `contact` and `payment`. */
export const withDraftsNamedByTable: Step = ({ drafts }) => ({
  drafts: drafts.map(draft => ({
    ...draft,
    id: String(draft.id).replace(/^(contact|payment):/, '$1s:'),
  })),
});

/** The currency may have been changed while a draft was waiting. */
export const withDraftsInAnyCurrency: Step = ({ drafts }) => ({
  drafts: drafts.map(draft =>
    draftShape.fields.accepts(draft.fields)
      ? { ...draft, fields: fromEarlierCurrency(draft.fields, 'unknown') }
      : draft,
  ),
});
