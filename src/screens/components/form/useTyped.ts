import { useMemo } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import type { AnyObject, AnyObjectSchema, ObjectSchema } from 'yup';
import type { FormContext } from '@/domain/forms/fields';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';

/** A form's values as its schema reads them while they are typed, valid or not. Keep `makeSchema` stable. */
export function useTyped<Values extends FieldValues, Output extends AnyObject>(
  control: Control<Values, unknown, Output>,
  makeSchema: (context: FormContext) => ObjectSchema<Output>,
): Output {
  const wording = useWording();
  const { clock } = useServices();
  const schema = useMemo(
    () => makeSchema({ ...wording, now: () => clock.now() }) as AnyObjectSchema,
    [makeSchema, wording, clock],
  );
  return schema.cast(useWatch({ control }), { assert: false });
}
