import {
  fileName,
  remove,
  type Change,
  type Draft,
  type EntryTable,
} from '../records';

/** Forms that Debt detail does not open. Add one here, and the compiler asks for its route and its sentence on Home. */
export type StandaloneForm =
  'debt' | 'call' | 'decisions' | 'plan' | 'income' | 'cost' | 'rule';

export type DraftForm = StandaloneForm | EntryTable;

/** The forms that can also change something that was saved before. */
type EditForm = Exclude<
  DraftForm,
  'call' | 'decisions' | 'plan' | 'income' | 'cost'
>;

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

/** The draft's form, if the draft changes something that was saved before. */
export function editedIn({ form, debtId, entryId }: DraftKey): EditForm | null {
  return (form === 'debt' ? debtId : entryId) ? (form as EditForm) : null;
}

/** Goes into the same write as the save, so that a saved entry is never offered back. */
export function dropDraft(key: DraftKey): Change {
  return remove('drafts', draftId(key));
}

/** A form lists its files by name in a field called `files`, so that they are kept with its draft. */
export function filesInDraft({ fields }: Draft): string[] {
  return [fields.files].flat().filter(fileName.accepts);
}

/** How many decimals the currency had when a draft was typed. Version 1 did not note a change of currency. */
export type EarlierDecimals = number | 'unknown';

/** Marks fields as typed in an earlier currency, unless they are from an even earlier one. */
export function fromEarlierCurrency(
  fields: Draft['fields'],
  earlierDecimals: EarlierDecimals,
): Draft['fields'] {
  return { earlierDecimals, ...fields };
}

/** Several times what any form can save, and within what a row can hold however its text is escaped. */
const MOST_TEXT_IN_DRAFT = 140_000;

const sizeOf = (value: unknown): number => JSON.stringify(value ?? null).length;

/** A field with a giant paste in it goes back to what it held `before`, so that the others are still kept. */
export function fittingFields(
  fields: Draft['fields'],
  before: Draft['fields'] = {},
): Draft['fields'] {
  const growth = (name: string): number =>
    sizeOf(fields[name]) - sizeOf(before[name]);
  const fitting = { ...fields };
  for (const name of Object.keys(fields).sort(
    (a, b) => growth(b) - growth(a),
  )) {
    if (sizeOf(fitting) <= MOST_TEXT_IN_DRAFT) {
      break;
    }
    if (name in before) {
      fitting[name] = before[name];
    } else {
      delete fitting[name];
    }
  }
  return fitting;
}
