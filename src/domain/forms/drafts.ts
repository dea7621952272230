import {
  fileName,
  remove,
  type Change,
  type Draft,
  type EntryTable,
} from '../records';

export type DraftForm = 'debt' | EntryTable;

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

/** A form lists its files by name in a field called `files`, so that they are kept with its draft. */
export function filesInDraft({ fields }: Draft): string[] {
  return [fields.files].flat().filter(fileName.accepts);
}
