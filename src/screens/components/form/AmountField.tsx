import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { amountProblemText, amountText } from '@/domain/forms/fields';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { TextField, type TextFieldProps } from './TextField';

/** Every amount is typed here. On leaving, it shows the amount as it was understood. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const wording = useWording();
  const { cardRoom } = useTheme();
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      room={cardRoom}
      review={text => {
        const parsed = wording.format.amounts.parse(text);
        return parsed.ok
          ? { text: amountText(wording.format, parsed.amount) }
          : { text, problem: amountProblemText(wording, parsed.problem) };
      }}
      {...props}
    />
  );
}
