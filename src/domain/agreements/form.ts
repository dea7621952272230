import { boolean, object, string, type ObjectSchema } from 'yup';
import {
  amount,
  amountText,
  choice,
  optionalWholeNumber,
  positiveAmount,
  requiredDay,
  text,
} from '../forms/fields';
import { FREQUENCIES, STANDINGS } from '../records';
import { LIMITS } from '../records/limits';
import { dateCount } from '../schedule/calendar';
import { countOf, totalOf } from '../schedule/schedules';
import { isDay, isWithinDayLimits, partsOf } from '../time/days';
import type { Wording } from '../wording';
import type { Formatter } from '../wording/formatter';
import type { AgreementDetails } from './agreement';

/** An agreement as it is typed: figures and days are text, and blank when absent. */
export type AgreementValues = {
  [K in keyof AgreementDetails]: K extends
    'settles' | 'evidenceId' | 'frequency'
    ? AgreementDetails[K]
    : string;
};

/** Where it stands has no default, since an offer taken for agreed would make payments due. */
export const BLANK_AGREEMENT: AgreementValues = {
  standing: '',
  amount: '',
  frequency: 'monthly',
  firstDate: '',
  count: '',
  total: '',
  settles: false,
  evidenceId: null,
  note: '',
};

export function agreementValues(
  details: AgreementDetails,
  format: Formatter,
): AgreementValues {
  const { standing, frequency, firstDate, settles, evidenceId, note } = details;
  return {
    standing,
    amount: amountText(format, details.amount),
    frequency,
    firstDate,
    count: String(details.count ?? ''),
    total: amountText(format, details.total),
    settles,
    evidenceId,
    note,
  };
}

export function agreementFields(
  wording: Wording,
): ObjectSchema<AgreementDetails> {
  return object({
    standing: choice(STANDINGS, wording.t('agreement.standingRequired')),
    amount: positiveAmount(wording),
    frequency: choice(FREQUENCIES),
    firstDate: requiredDay(wording),
    count: optionalWholeNumber(wording, 1, LIMITS.agreedPayments),
    total: amount(wording),
    settles: boolean().defined(),
    evidenceId: string().defined().nullable(),
    note: text(wording, LIMITS.notes),
    // A single payment hides these two fields, so what they hold must not count.
  }).transform((typed: AgreementValues) =>
    typed.frequency === 'once' ? { ...typed, count: '', total: '' } : typed,
  );
}

/** Whether each figure could be read. Text that is no number reads as NaN. */
export const isWorkable = (details: AgreementDetails): boolean =>
  details.amount > 0 &&
  isDay(details.firstDate) &&
  isWithinDayLimits(details.firstDate) &&
  (details.count ?? 1) > 0 &&
  !Number.isNaN(details.total);

interface Contradiction {
  path: 'count' | 'total';
  message: string;
}

/** The last payment may be smaller than the others, or larger by what rounding them down left over. */
export function contradictionIn(
  details: AgreementDetails,
  { t, format }: Wording,
): Contradiction | null {
  const { amount: each, firstDate, settles } = details;
  const count = countOf(details);
  const total = totalOf(details);
  if (count === null || total === null) {
    const message = t('agreement.refused.settlesWithoutTotal');
    return settles ? { path: 'total', message } : null;
  }
  const path = details.total === null ? 'count' : 'total';
  const wholeUnit = 10 ** format.amounts.unit.exponent;
  const rounding = each % wholeUnit === 0 ? wholeUnit : 1;
  const calendar = {
    ...details,
    dayOfMonth: partsOf(firstDate)[2],
    skipped: [],
  };
  if (total < each) {
    return { path, message: t('agreement.refused.belowOnePayment') };
  }
  if (details.count !== null && count * each > LIMITS.amount) {
    const limit = format.money(LIMITS.amount);
    return {
      path: 'count',
      message: t('agreement.refused.tooLarge', { limit }),
    };
  }
  if (total <= (count - 1) * each || total >= count * (each + rounding)) {
    const message = t('agreement.refused.otherTotal', {
      number: format.count(count),
      each: format.money(each),
      sum: format.money(count * each),
    });
    return { path, message };
  }
  return count > dateCount(calendar)
    ? {
        path,
        message: t('agreement.refused.tooLong', { year: LIMITS.lastYear }),
      }
    : null;
}

export function agreementSchema(
  wording: Wording,
): ObjectSchema<AgreementDetails> {
  return agreementFields(wording).test((details, { createError }) => {
    const found = isWorkable(details) && contradictionIn(details, wording);
    return !found || createError(found);
  });
}
