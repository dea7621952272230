import {
  boolean,
  mixed,
  object,
  string,
  ValidationError,
  type MixedSchema,
  type ObjectSchema,
  type StringSchema,
} from 'yup';
import {
  amount,
  amountText,
  day,
  positiveAmount,
  pastDay,
  text,
  type FormContext,
} from '../forms/fields';
import type { Minor, StatedTable } from '../records';
import { LIMITS } from '../records/limits';
import { isDay, type Day } from '../time/days';
import type { Formatter } from '../wording/formatter';
import { dateOf, type Item } from './items';
import {
  answersOf,
  openQuestions,
  propose,
  type Answer,
  type MovementDetails,
  type MovementSubject,
} from './movement';

/** A form as it is typed: amounts and days are text, and blank when absent. */
type Typed<Details> = {
  [K in keyof Details]: K extends 'amount' | 'stillDisputed' | 'day'
    ? string
    : Details[K];
};

export type MovementValues = Typed<MovementDetails>;

const optionalId = (): StringSchema<string | null> =>
  string().defined().nullable();

/** For a field that can go away again: what was left in it must not block the save. */
function uncheckedAmount(context: FormContext): MixedSchema<Minor | null> {
  const checked = amount(context);
  return mixed<Minor>()
    .defined()
    .nullable()
    .meta({ ...checked.meta() })
    .transform(typed => checked.cast(typed));
}

/** Whether enough has been typed to work anything out. Text that is no amount reads as NaN. */
export const isProposable = (details: MovementDetails): boolean =>
  details.amount > 0 && isDay(details.day);

export function movementFields(
  context: FormContext,
  savedDay?: Day,
): ObjectSchema<MovementDetails> {
  return object({
    amount: positiveAmount(context),
    day: pastDay(context, savedDay).required(context.t('fields.dayRequired')),
    note: text(context, LIMITS.notes),
    evidenceId: optionalId(),
    decisionId: optionalId(),
    countsUntil: day(context),
    paidFor: day(context),
    disputed: boolean().defined(),
    inBalance: mixed<Answer>().defined(),
    inDispute: mixed<Answer>().defined(),
    stillDisputed: uncheckedAmount(context),
  });
}

/** The fields, and an answer to each question that they raise. */
export function movementSchema(
  context: FormContext,
  subject: MovementSubject,
): ObjectSchema<MovementDetails> {
  const { t, format } = context;
  const fields = movementFields(context, dateOf(subject.item));
  return fields.test((details, { createError }) => {
    if (!isProposable(details)) {
      return true;
    }
    const { questions } = propose(subject, details);
    const disputed = format.money(questions.stillDisputed?.disputed ?? 0);
    const errors = openQuestions(questions, details).map(path => {
      const message =
        path === 'stillDisputed'
          ? t('ledger.still.range', { disputed })
          : t('ledger.included.required');
      return createError({ path, message });
    });
    return errors.length === 0 || new ValidationError(errors);
  });
}

export function movementValues(
  subject: MovementSubject,
  format: Formatter,
): MovementValues {
  const { item } = subject;
  return {
    ...answersOf(subject),
    amount: amountText(format, item.entry.amount || null),
    day: dateOf(item),
    note: item.entry.note,
    evidenceId: item.entry.evidenceId,
    decisionId: item.table === 'payments' ? item.entry.decisionId : null,
    countsUntil: item.table === 'payments' ? item.entry.countsUntil : null,
    paidFor: null,
    disputed: item.table === 'charges' && item.entry.disputed,
    stillDisputed: '',
  };
}

export interface StatedDetails {
  amount: Minor | null;
  day: Day | null;
  needsReview: boolean;
  note: string;
  evidenceId: string | null;
}

export type StatedValues = Typed<StatedDetails>;

export function statedSchema(
  context: FormContext,
  { table, entry }: Item<StatedTable>,
  originalAmount: Minor | null,
): ObjectSchema<StatedDetails> {
  const { t } = context;
  const date = pastDay(context, entry.day);
  const disputed = amount(context)
    .transform((value: Minor | null) => value ?? 0)
    .test({
      message: t('fields.disputedAboveOriginal'),
      // The original amount may have been lowered since this was stated.
      test: value =>
        value === entry.amount ||
        !(Number(value) > (originalAmount ?? Infinity)),
    });
  return object({
    amount: table === 'statedDisputes' ? disputed : amount(context),
    day: entry.day ? date.required(t('fields.dayRequired')) : date,
    needsReview: boolean().defined(),
    note: text(context, LIMITS.notes),
    evidenceId: optionalId(),
  });
}

export function statedValues(
  { entry }: Item<StatedTable>,
  format: Formatter,
): StatedValues {
  return {
    amount: amountText(format, entry.amount),
    day: entry.day ?? '',
    needsReview: entry.needsReview,
    note: entry.note,
    evidenceId: entry.evidenceId,
  };
}

export const restated = (
  { table, entry }: Item<StatedTable>,
  details: Partial<StatedDetails>,
): Item => ({ table, entry: { ...entry, ...details } }) as Item;
