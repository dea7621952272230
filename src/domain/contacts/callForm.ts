import { number, object, type ObjectSchema } from 'yup';
import { amount } from '../forms/fields';
import type { Minor } from '../records';
import type { Instant } from '../time/days';
import type { Wording } from '../wording';

interface CallFields<Amount> {
  startedAt: Instant;
  amountMentioned: Amount;
}

/** What is noted during a call. The contact form takes it over, and saves it. */
export type CallValues = CallFields<string>;
export type CallAnswers = CallFields<Minor | null>;

export function callSchema(wording: Wording): ObjectSchema<CallAnswers> {
  return object({
    startedAt: number().defined(),
    amountMentioned: amount(wording),
  });
}
