// Rules for the text that a form holds. Each turns it into the value that is stored.
import { mixed, string, type MixedSchema, type StringSchema } from 'yup';
import {
  dayOf,
  isDay,
  isWithinDayLimits,
  type Day,
  type Instant,
} from '../time/days';
import type { Formatter } from '../wording/formatter';
import { LIMITS } from '../records/limits';
import { parseAmount, type AmountProblem } from '../money/parse';
import type { Minor } from '../records';
import { characterCount, cleanText } from '@/helper/text';
import type { Wording } from '../wording';

export interface FormContext extends Wording {
  now: () => Instant;
}

export function text(
  { t, format }: Wording,
  limit: number,
): StringSchema<string> {
  return string()
    .defined()
    .transform((typed: string) => typed && cleanText(typed))
    .trim()
    .test((value, { createError }) => {
      const length = characterCount(value);
      return (
        length <= limit ||
        createError({
          message: t('fields.tooLong', {
            limit: format.count(limit),
            length: format.count(length),
          }),
        })
      );
    });
}

export function amountProblemText(
  { t, format }: Wording,
  problem: AmountProblem,
): string {
  const { currency, exponent } = format.amounts.unit;
  return t(`fields.amount.${problem}`, {
    currency,
    example: format.money(1250 * 10 ** exponent),
    limit: format.money(LIMITS.amount),
  });
}

/** Blank is null, which differs from 0. Unreadable text is NaN, so no comparison holds for it. */
export function amount(wording: Wording): MixedSchema<Minor | null> {
  const { parse } = wording.format.amounts;
  return mixed<Minor>()
    .meta({ isAmount: true })
    .defined()
    .nullable()
    .transform((typed: string) => {
      const parsed = parse(typed);
      return parsed.ok ? parsed.amount : NaN;
    })
    .test((value, { originalValue, createError }) => {
      const parsed = Number.isNaN(value) ? parse(originalValue) : null;
      return (
        !parsed ||
        parsed.ok ||
        createError({ message: amountProblemText(wording, parsed.problem) })
      );
    });
}

export function requiredAmount(wording: Wording): MixedSchema<Minor> {
  return amount(wording).required(wording.t('fields.amount.required'));
}

export function positiveAmount(wording: Wording): MixedSchema<Minor> {
  const message = wording.t('fields.amount.positive');
  return amount(wording).required(message).notOneOf([0], message);
}

export function day({ t }: Wording): StringSchema<Day | null> {
  return string()
    .defined()
    .nullable()
    .transform((value: string) => value || null)
    .test({
      message: t('fields.dayRange', {
        first: LIMITS.firstYear,
        last: LIMITS.lastYear,
      }),
      test: value => !value || (isDay(value) && isWithinDayLimits(value)),
    });
}

export function requiredDay(wording: Wording): StringSchema<Day> {
  return day(wording).required(wording.t('fields.dayRequired'));
}

/** A day that is not after today, unless `isExempt` says that it need not be checked. */
export function pastDayUnless<Answers>(
  context: FormContext,
  isExempt: (typed: Day, answers: Answers) => boolean,
): StringSchema<Day | null> {
  return day(context).test({
    message: context.t('ledger.inFuture'),
    test: (typed, { parent }) =>
      !typed || isExempt(typed, parent) || typed <= dayOf(context.now()),
  });
}

/** `saved` is never refused: after a flight west it can lie ahead of today. */
export function pastDay(
  context: FormContext,
  saved?: Day | null,
): StringSchema<Day | null> {
  return pastDayUnless(context, typed => typed === saved);
}

/** Read by the amount parser, so that digits of any script count. Blank is null. */
export function optionalWholeNumber(
  { t, format }: Wording,
  min: number,
  max: number,
): MixedSchema<number | null> {
  const rules = { ...format.amounts.rules, exponent: 0 };
  return mixed<number>()
    .defined()
    .nullable()
    .transform((typed: string) => {
      const parsed = parseAmount(typed, rules);
      return parsed.ok ? parsed.amount : NaN;
    })
    .test({
      message: t('fields.wholeNumber', { min, max }),
      test: value => value === null || (value >= min && value <= max),
    });
}

export function wholeNumber(
  wording: Wording,
  min: number,
  max: number,
): MixedSchema<number> {
  const message = wording.t('fields.wholeNumber', { min, max });
  return optionalWholeNumber(wording, min, max).required(message);
}

/** For segments. The form holds '' until the user has chosen. */
export function choice<T extends string | number>(
  choices: readonly T[],
  message?: string,
): MixedSchema<T> {
  return mixed<T>().oneOf(choices, message).defined() as MixedSchema<T>;
}

/** What an amount field holds for a stored value. */
export function amountText(format: Formatter, value: Minor | null): string {
  return value === null ? '' : format.money(value);
}
