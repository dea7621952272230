import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TypedSettings } from '@/domain/settings/form';
import { useWording } from '@/hooks/useWording';
import { AmountField } from '../components/form/AmountField';
import { DateField } from '../components/form/DateField';
import { TextField } from '../components/form/TextField';
import type { FieldProps } from '../components/form/useField';

/** A setting's field with its label and explanation, as Setup and Settings both show it. */
export function SettingField<Values extends FieldValues, Output>(
  binding: FieldProps<Values, Output> & { name: keyof TypedSettings },
): ReactNode {
  const { t } = useWording();
  const name: keyof TypedSettings = binding.name;
  const field = {
    ...binding,
    label: t(`terms.setting.${name}`),
    hint: name === 'startDate' ? undefined : t(`settings.hint.${name}`),
  };
  switch (name) {
    case 'minBasicBalance':
      return <AmountField {...field} />;
    case 'startDate':
      return <DateField {...field} />;
    default:
      return <TextField {...field} inputMode="numeric" selectTextOnFocus />;
  }
}
