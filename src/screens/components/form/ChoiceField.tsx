import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { SPACE, themedStyles } from '@/theme';
import { Segments, type Option } from '../Segments';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { FieldMessage, type FieldWords } from './Outline';
import { useField, type FieldProps } from './useField';

/** Pill segments with a label above and an error below. */
export function ChoiceField<Values extends FieldValues, Output>({
  label,
  options,
  room,
  flowing,
  children,
  ...binding
}: FieldProps<Values, Output> & {
  label: string;
  options: readonly Option<unknown>[];
  room?: number;
  flowing?: boolean;
  /** Goes between the pills and the error. */
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { field, error, frame } = useField(binding);
  return (
    <View ref={frame} collapsable={false}>
      <Text
        size="caption"
        ink={error ? 'danger' : 'neutral'}
        style={styles.label}
      >
        {label}
      </Text>
      <Segments
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        room={room}
        flowing={flowing}
      />
      {children}
      <FieldMessage error={error} />
    </View>
  );
}

export function CheckField<Values extends FieldValues, Output>({
  label,
  hint,
  ...binding
}: FieldProps<Values, Output> & FieldWords): ReactNode {
  const { field } = useField(binding);
  return (
    <Toggle
      kind="checkbox"
      label={label}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  label: { marginBottom: SPACE.xs, paddingHorizontal: stacked ? 0 : SPACE.xs },
}));
