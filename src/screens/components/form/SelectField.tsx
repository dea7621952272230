import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { PickerOption } from '../overlay/PickerSheet';
import { usePicker } from '../overlay/usePicker';
import { PickField } from './PickField';
import type { FieldProps } from './useField';

/** One of a few choices, picked in a sheet. It takes less room than segments. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  affects,
  label,
  options,
}: FieldProps<Values, Output> & {
  label: string;
  options: readonly PickerOption[];
}): ReactNode {
  const pick = usePicker();
  const { field } = useController({ control, name, rules: { deps: affects } });
  const chosen: string = field.value;
  return (
    <PickField
      label={label}
      text={options.find(({ value }) => value === chosen)?.label ?? ''}
      onPress={async () =>
        field.onChange(
          (await pick({ title: label, options, chosen })) ?? chosen,
        )
      }
    />
  );
}
