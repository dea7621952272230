import { object, type ObjectSchema } from 'yup';
import { dayOf, type Day } from '../time/days';
import { LIMITS } from '../records/limits';
import type { PaymentDetails } from './effect';
import type { Minor } from '../records';
import type { Wording } from '../wording';
import {
  positiveAmount,
  requiredAmount,
  requiredDay,
  text,
  type FormContext,
} from '../forms/fields';

/** `savedDay` is never refused: after a flight west it can lie ahead of today. */
export function paymentSchema(
  context: FormContext,
  savedDay?: Day,
): ObjectSchema<PaymentDetails> {
  return object({
    amount: positiveAmount(context),
    paidOn: requiredDay(context).test({
      message: context.t('payment.inFuture'),
      test: day => !day || day === savedDay || day <= dayOf(context.now()),
    }),
    note: text(context, LIMITS.notes),
  });
}

export function disputeSchema(
  wording: Wording,
  disputed: Minor,
): ObjectSchema<{ still: Minor }> {
  const { t, format } = wording;
  return object({
    still: requiredAmount(wording).test({
      message: t('payment.dispute.tooMuch', {
        disputed: format.money(disputed),
      }),
      test: still => !(still > disputed),
    }),
  });
}
