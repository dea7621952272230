import { number, object, string, type ObjectSchema } from 'yup';
import { amount } from '../forms/fields';
import type { Minor } from '../records';
import type { Instant } from '../time/days';
import type { Wording } from '../wording';

interface CallFields<Amount> {
  startedAt: Instant;
  person: string;
  amountMentioned: Amount;
  theirWords: string;
  confirmedResponse: string;
}

/** What is noted during a call. The contact form takes it over, checks it and saves it. */
export type CallValues = CallFields<string>;
export type CallAnswers = CallFields<Minor | null>;

export const blankCall = (startedAt: Instant): CallValues => ({
  startedAt,
  person: '',
  amountMentioned: '',
  theirWords: '',
  confirmedResponse: '',
});

export function callSchema(wording: Wording): ObjectSchema<CallAnswers> {
  return object({
    startedAt: number().defined(),
    person: string().defined(),
    amountMentioned: amount(wording),
    theirWords: string().defined(),
    confirmedResponse: string().defined(),
  });
}
