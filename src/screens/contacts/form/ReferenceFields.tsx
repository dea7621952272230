import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useWording } from '@/hooks/useWording';
import { TextField } from '../../components/form/TextField';

/** A collector's reference and phone number, for the present one and for an earlier one. */
export function ReferenceFields<
  Values extends Record<'reference' | 'phone', string>,
  Output,
>({ control }: { control: Control<Values, unknown, Output> }): ReactNode {
  const { t } = useWording();
  return (
    <>
      <TextField
        control={control}
        name={'reference' as Path<Values>}
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('terms.field.reference')}
      />
      <TextField
        control={control}
        name={'phone' as Path<Values>}
        inputMode="tel"
        label={t('collector.phone')}
      />
    </>
  );
}
