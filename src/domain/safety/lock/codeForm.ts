import { object, string, type ObjectSchema } from 'yup';
import { CODE_LENGTH, codeCharacters, inGroups, strayIn } from './recoveryCode';
import type { Wording } from '../../wording';

export interface CodeAnswer {
  code: string;
}

/** Turns what was typed into the code as it was shown. */
export function codeSchema({ t }: Wording): ObjectSchema<CodeAnswer> {
  return object({
    code: string()
      .required(t('backup.code.required'))
      .transform((typed: string) => inGroups(codeCharacters(typed)))
      .test((code, { createError }) => {
        const characters = codeCharacters(code);
        const character = strayIn(characters);
        const { length } = characters;
        const message = character
          ? t('backup.code.stray', { character })
          : t('backup.code.length', { total: CODE_LENGTH, length });
        return (
          (!character && length === CODE_LENGTH) || createError({ message })
        );
      }),
  });
}
