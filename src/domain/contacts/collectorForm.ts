import { object, type ObjectSchema } from 'yup';
import { day, pastDay, text, type FormContext } from '../forms/fields';
import type { EarlierCollector } from '../records';
import { LIMITS } from '../records/limits';

export type CollectorDetails = Omit<EarlierCollector, 'id' | 'debtId'>;
export type CollectorValues = Record<keyof CollectorDetails, string>;

export function collectorSchema(
  context: FormContext,
): ObjectSchema<CollectorDetails> {
  const { t } = context;
  return object({
    name: text(context, LIMITS.name).required(t('collector.nameRequired')),
    reference: text(context, LIMITS.name),
    phone: text(context, LIMITS.name),
    since: day(context).test({
      message: t('collector.sinceAfterUntil'),
      test: (since, { parent }) =>
        !since || !parent.until || since <= parent.until,
    }),
    until: pastDay(context).required(t('fields.dayRequired')),
  });
}

export function collectorValues(entry: EarlierCollector): CollectorValues {
  const { name, reference, phone, since, until } = entry;
  return { name, reference, phone, since: since ?? '', until };
}
