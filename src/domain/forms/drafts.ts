import { remove, type Change, type Draft } from '../records';

export type DraftForm = 'debt' | 'contact' | 'evidence' | 'payment';

/** Which form a draft belongs to. An id is absent while its record is new. */
export interface DraftKey {
  form: DraftForm;
  debtId?: string;
  entryId?: string;
}

export function draftId({ form, debtId, entryId }: DraftKey): string {
  return [form, debtId, entryId].join(':');
}

export function draftKeyOf({ id }: Draft): DraftKey {
  const [form, debtId, entryId] = id.split(':');
  return {
    form: form as DraftForm,
    debtId: debtId || undefined,
    entryId: entryId || undefined,
  };
}

/** Goes into the same write as the save, so that a saved entry is never offered back. */
export function dropDraft(key: DraftKey): Change {
  return remove('drafts', draftId(key));
}
