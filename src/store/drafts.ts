import { draftId, dropDraft, type DraftKey } from '@/domain/forms/drafts';
import { put, type Draft } from '@/domain/records';
import { queued, type Thunk } from './job';
import { selectDraft, selectIsSetUp } from './selectors';

/** Keeps a form's changed fields. With none, the draft goes. */
export const keepDraft = (key: DraftKey, fields: Draft['fields']): Thunk =>
  queued(({ getState, write }) => {
    // A form that a reset tore down must not carry its text into the new database.
    if (Object.keys(fields).length === 0 || !selectIsSetUp(getState())) {
      return write(selectDraft(getState(), key) ? [dropDraft(key)] : []);
    }
    const debtId = key.debtId ?? null;
    return write([put('drafts', { id: draftId(key), debtId, fields })]);
  });
