import { object, type ObjectSchema } from 'yup';
import { LIMITS } from '../records/limits';
import type { Wording } from '../wording';
import { text } from '../forms/fields';

export function ruleSchema(wording: Wording): ObjectSchema<{ text: string }> {
  return object({
    text: text(wording, LIMITS.rule).required(wording.t('rules.textRequired')),
  });
}
