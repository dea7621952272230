import { array, boolean, object, type ObjectSchema } from 'yup';
import type { Formatter } from '../wording/formatter';
import { LIMITS } from '../records/limits';
import {
  REPEATS,
  REVIEW_FIELDS,
  type DebtDetails,
  type Minor,
  type ReviewField,
} from '../records';
import type { Wording } from '../wording';
import { amount, amountText, choice, day, text } from '../forms/fields';

/** A debt as it is typed: amounts and dates are text, and blank when absent. */
export type DebtValues = {
  [K in keyof DebtDetails]: K extends ReviewField | 'respondBy'
    ? string
    : DebtDetails[K];
};

export function debtSchema(wording: Wording): ObjectSchema<DebtDetails> {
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
    priority: boolean().defined(),
    respondBy: day(wording),
  });
}

export function debtValues(debt: DebtDetails, format: Formatter): DebtValues {
  return {
    creditor: debt.creditor,
    receivedDate: debt.receivedDate ?? '',
    dueDate: debt.dueDate ?? '',
    originalAmount: amountText(format, debt.originalAmount),
    confirmedBalance: amountText(format, debt.confirmedBalance),
    disputedAmount: amountText(format, debt.disputedAmount || null),
    desiredMinPayment: amountText(format, debt.desiredMinPayment),
    notes: debt.notes,
    reviewFlags: debt.reviewFlags,
    repeat: debt.repeat,
    collector: debt.collector,
    reference: debt.reference,
    priority: debt.priority,
    respondBy: debt.respondBy ?? '',
  };
}
