import type { LooseRow, Step } from './step';

/** Version 1 did not ask who spoke, so its contacts get no direction. Not taken from `BLANK_CONTACT`, which a later version may change. */
const NOT_ASKED = {
  direction: null,
  missed: false,
  theirWords: '',
  checkOn: null,
  waitDismissed: false,
  answerTo: [],
  respondBy: null,
};

/** The words in an unsaved contact may be either side's too, so the form opens with no direction chosen. */
function withNoDirection(draft: LooseRow): LooseRow {
  const fields = Object(draft.fields);
  return 'confirmedResponse' in fields
    ? { ...draft, fields: { ...fields, direction: null } }
    : draft;
}

export const withDirections: Step = ({ contacts, debts, drafts }) => ({
  contacts: contacts.map(row => ({ ...row, ...NOT_ASKED })),
  collectors: [],
  debts: debts.map(row => ({
    ...row,
    phone: '',
    waits: [],
    earlierCollectors: '',
  })),
  drafts: drafts.map(withNoDirection),
});
