import {
  draftId,
  dropDraft,
  fittingFields,
  fromEarlierCurrency,
  type DraftKey,
} from '@/domain/forms/drafts';
import { put, type Change, type Draft } from '@/domain/records';
import { queued, type Thunk } from './job';
import type { State } from './reducers';
import {
  selectDebt,
  selectDraft,
  selectIsSetUp,
  selectSettings,
} from './selectors';

/** Keeps a form's changed fields. With none, the draft goes. */
export const keepDraft = (key: DraftKey, typed: Draft['fields']): Thunk =>
  queued(({ getState, write }) => {
    const state = getState();
    const before = selectDraft(state, key);
    const fields = fittingFields(typed, before?.fields);
    const debtId = key.debtId ?? null;
    // A form that a reset or its debt's deletion tore down must leave no text behind.
    const orphaned =
      !selectIsSetUp(state) || (debtId && !selectDebt(state, debtId));
    if (Object.keys(fields).length === 0 || orphaned) {
      return write(before ? [dropDraft(key)] : []);
    }
    return write([put('drafts', { id: draftId(key), debtId, fields })]);
  });

/** Goes with a change of currency, so that each draft's amounts are later read at face value. */
export function markingDrafts(state: State): Change[] {
  const { exponent } = selectSettings(state);
  return state.records.drafts.records.map(draft =>
    put('drafts', {
      ...draft,
      fields: fromEarlierCurrency(draft.fields, exponent),
    }),
  );
}
