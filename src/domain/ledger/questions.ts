import type { Day } from '../time/days';
import type { Minor } from '../records';

/** What only the user can know about a payment, with the figures that they are shown. */
export type PaymentQuestion =
  | { about: 'included'; balance: Minor; typedOn: Day }
  | { about: 'excess'; balance: Minor; amount: Minor }
  | DisputeQuestion;

export interface DisputeQuestion {
  about: 'dispute';
  /** After the payment. */
  balance: Minor;
  /** Before the payment. */
  disputed: Minor;
}

export interface Answer {
  question: PaymentQuestion;
  /** What is still disputed, or yes or no to another question. */
  value: Minor | boolean;
}

/** An answer holds only for the figures that it was given for. */
export function answerTo(
  question: PaymentQuestion,
  answers: readonly Answer[],
): Answer['value'] | undefined {
  const asked = JSON.stringify(question);
  return answers.find(answer => JSON.stringify(answer.question) === asked)
    ?.value;
}
