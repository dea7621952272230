import type { ReactNode } from 'react';
import type { CodeAnswer } from '@/domain/safety/lock/codeForm';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { TextField } from '../../components/form/TextField';
import type { EntryForm } from '../../components/form/useEntryForm';

interface Props {
  form: EntryForm<CodeAnswer, CodeAnswer>;
  hint?: string;
}

const ONE_LINE_WIDTH = 380;

export function CodeField({ form, hint }: Props): ReactNode {
  const { t } = useWording();
  const { cardRoom, scale } = useTheme();
  return (
    <TextField
      control={form.control}
      name="code"
      label={t('backup.code.label')}
      hint={hint}
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      // Android's keyboards learn no words from this kind of field.
      keyboardType="visible-password"
      // The whole code stays in sight, to be compared with the paper.
      multiline={cardRoom < ONE_LINE_WIDTH * scale}
      submitBehavior="blurAndSubmit"
      onSubmitEditing={form.submit}
    />
  );
}
