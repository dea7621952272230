import { object, string, type ObjectSchema } from 'yup';
import type { Wording } from '../wording';

/** The same in every language. */
export const RESET_WORD = 'RESET';

export function resetSchema({ t }: Wording): ObjectSchema<{ word: string }> {
  const message = t('recovery.reset.mismatch', { word: RESET_WORD });
  return object({
    word: string().defined().trim().oneOf([RESET_WORD], message),
  });
}
