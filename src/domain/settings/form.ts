import { object, type ObjectSchema } from 'yup';
import { LIMITS } from '../records/limits';
import type { Settings } from '../records';
import type { Wording } from '../wording';
import { requiredAmount, requiredDay, wholeNumber } from '../forms/fields';

export const DEFAULT_PAUSE_DAYS = 14;

export type SetupAnswers = Pick<
  Settings,
  'minBasicBalance' | 'startDate' | 'pauseDays'
>;

export function setupSchema(wording: Wording): ObjectSchema<SetupAnswers> {
  return object({
    minBasicBalance: requiredAmount(wording),
    startDate: requiredDay(wording),
    pauseDays: wholeNumber(wording, 1, LIMITS.pauseDays),
  });
}

export type TypedSettings = SetupAnswers & Pick<Settings, 'reminderLeadDays'>;

export function settingsSchema(wording: Wording): ObjectSchema<TypedSettings> {
  return setupSchema(wording).shape({
    reminderLeadDays: wholeNumber(wording, 0, LIMITS.reminderLeadDays),
  });
}
