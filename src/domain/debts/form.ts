import { array, boolean, number, object, type ObjectSchema } from 'yup';
import type { Formatter } from '../wording/formatter';
import { LIMITS } from '../records/limits';
import {
  REPEATS,
  REVIEW_FIELDS,
  type Debt,
  type DebtDetails,
  type Minor,
  type ReviewField,
} from '../records';
import type { Wording } from '../wording';
import {
  amount,
  amountText,
  choice,
  day,
  pastDayUnless,
  text,
  type FormContext,
} from '../forms/fields';
import { BLANK_DEBT } from '../records/debtState';
import type { Day } from '../time/days';
import { replacesCollector } from '../contacts/collectors';

export interface DebtAnswers extends DebtDetails {
  /** The day of a changed balance. */
  asOf: Day;
  /** The present balance, once the user has said that a statement shows that very figure. */
  restatedBalance: Minor | null;
  /** The day on which a new collector took over. Null when the old one is only corrected. */
  changedOn: Day | null;
}

/** A debt as it is typed: amounts and dates are text, and blank when absent. */
export type DebtValues = {
  [K in keyof DebtAnswers]: K extends ReviewField | 'respondBy'
    ? string
    : DebtAnswers[K];
};

function debtSchema(wording: Wording): ObjectSchema<DebtDetails> {
  const { t } = wording;
  return object({
    creditor: text(wording, LIMITS.name).required(t('fields.creditorRequired')),
    receivedDate: day(wording),
    dueDate: day(wording).test({
      message: t('fields.dueBeforeReceived'),
      test: (due, { parent }) =>
        !due || !parent.receivedDate || due >= parent.receivedDate,
    }),
    originalAmount: amount(wording),
    confirmedBalance: amount(wording),
    disputedAmount: amount(wording)
      .transform((value: Minor | null) => value ?? 0)
      .required()
      .test({
        message: t('fields.disputedAboveOriginal'),
        test: (disputed, { parent }) =>
          !(disputed > (parent.originalAmount ?? Infinity)),
      }),
    desiredMinPayment: amount(wording),
    notes: text(wording, LIMITS.notes),
    reviewFlags: array(choice(REVIEW_FIELDS)).defined(),
    repeat: choice(REPEATS),
    collector: text(wording, LIMITS.name),
    reference: text(wording, LIMITS.name),
    phone: text(wording, LIMITS.name),
    priority: boolean().defined(),
    respondBy: day(wording),
  });
}

/** `stored` is the debt that is being edited. */
export function debtFormSchema(
  context: FormContext,
  stored?: Debt,
): ObjectSchema<DebtAnswers> {
  // A day that the form hides is not used, and its error could not be seen.
  const pastIfShown = (
    isShown: (debt: Debt, answers: DebtAnswers) => boolean,
  ) =>
    pastDayUnless<DebtAnswers>(
      context,
      (_day, answers) => !stored || !isShown(stored, answers),
    );
  return debtSchema(context).shape({
    asOf: pastIfShown(statesBalance).required(context.t('fields.dayRequired')),
    restatedBalance: number().defined().nullable(),
    changedOn: pastIfShown(replacesCollector).test({
      message: context.t('fields.dayRequired'),
      test: (_day, { originalValue }) => originalValue !== '',
    }),
  });
}

export const statesBalance = (debt: Debt, answers: DebtAnswers): boolean =>
  answers.confirmedBalance !== debt.confirmedBalance || isRestated(answers);

/** Whether the balance is to be recorded as a statement, although it was not changed. */
export const isRestated = ({
  restatedBalance,
  confirmedBalance,
}: Pick<DebtAnswers, 'restatedBalance' | 'confirmedBalance'>): boolean =>
  restatedBalance !== null && restatedBalance === confirmedBalance;

/** The disputed portion is the stated one alone, since only that is held to the original amount. */
export function debtValues(
  stored: Debt | undefined,
  today: Day,
  format: Formatter,
): DebtValues {
  const debt = stored ?? BLANK_DEBT;
  const portion = stored?.settled
    ? 0
    : debt.disputedAmount - (stored?.disputedCharges ?? 0);
  return {
    asOf: today,
    restatedBalance: null,
    changedOn: today,
    creditor: debt.creditor,
    receivedDate: debt.receivedDate ?? '',
    // An agreement's date is not typed here, so it must not be checked here either.
    dueDate: (!stored?.agreed && debt.dueDate) || '',
    originalAmount: amountText(format, debt.originalAmount),
    confirmedBalance: amountText(format, debt.confirmedBalance),
    disputedAmount: amountText(format, portion || null),
    desiredMinPayment: amountText(format, debt.desiredMinPayment),
    notes: debt.notes,
    reviewFlags: debt.reviewFlags,
    repeat: debt.repeat,
    collector: debt.collector,
    reference: debt.reference,
    phone: debt.phone,
    priority: debt.priority,
    respondBy: debt.respondBy ?? '',
  };
}
