import {
  draftId,
  draftKeyOf,
  type DraftForm,
  type DraftKey,
  type StandaloneForm,
} from '@/domain/forms/drafts';
import type { Draft } from '@/domain/records';
import type { Routes } from '../components/screenProps';

type Route = { [Name in keyof Routes]: [Name, Routes[Name]] }[keyof Routes];

const ROUTES: Record<StandaloneForm, (key: DraftKey) => Route> = {
  debt: ({ debtId }) => ['DebtForm', { debtId }],
  call: ({ debtId }) => ['OnCall', { debtId }],
  decisions: ({ debtId }) => ['Quorum', { debtId }],
  plan: () => ['Plan', { edit: true }],
  income: () => ['Plan', { edit: true, add: 'income' }],
  cost: () => ['Plan', { edit: true, add: 'cost' }],
  rule: ({ entryId: ruleId }) => [
    'Tabs',
    { screen: 'Rules', params: { resume: { ruleId } } },
  ],
};

const standsAlone = (form: DraftForm): form is StandaloneForm => form in ROUTES;

/** Debt detail opens an entry's editor, through `ENTRY_VIEWS`. */
export function routeToDraft(key: DraftKey): Route {
  const { form, debtId, entryId } = key;
  if (standsAlone(form)) {
    return ROUTES[form](key);
  }
  // Only a caller's first contact has no debt yet.
  return debtId
    ? ['DebtDetail', { debtId, resume: { table: form, entryId } }]
    : ['OnCall', { resume: true }];
}

/** A sheet that adds to another form is offered back together with that form. */
export function draftIdUnder(draft: Draft): string | undefined {
  return ['income', 'cost'].includes(draftKeyOf(draft).form)
    ? draftId({ form: 'plan' })
    : undefined;
}
