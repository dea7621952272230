import { boolean, object, type ObjectSchema } from 'yup';
import type { Formatter } from '../wording/formatter';
import type { PartialProposal, Proposal } from './quorum';
import { SOURCES, type Source } from '../records';
import type { Wording } from '../wording';
import { amount, choice, positiveAmount } from '../forms/fields';

export interface QuorumValues {
  proposedAmount: string;
  availableFunds: string;
  source: Source | '';
  agreedInWriting: boolean;
}

/** A preselected source would hide the very thing that two of the rules look for. */
export const BLANK_QUORUM: QuorumValues = {
  proposedAmount: '',
  availableFunds: '',
  source: '',
  agreedInWriting: false,
};

export function quorumSchema(wording: Wording): ObjectSchema<Proposal> {
  return object({
    proposedAmount: positiveAmount(wording),
    availableFunds: amount(wording),
    source: choice(SOURCES, wording.t('quorum.sourceRequired')),
    agreedInWriting: boolean().defined(),
  });
}

/** Reads the form as it stands, complete or not. */
export function readProposal(
  values: QuorumValues,
  { amounts }: Formatter,
): PartialProposal {
  const payment = amounts.parse(values.proposedAmount);
  const funds = amounts.parse(values.availableFunds);
  return {
    proposedAmount: (payment.ok && payment.amount) || null,
    availableFunds: funds.ok ? funds.amount : 'unreadable',
    source: values.source || null,
    agreedInWriting: values.agreedInWriting,
  };
}
