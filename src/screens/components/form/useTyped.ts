import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import type { AnyObject, ObjectSchema } from 'yup';
import type { FormContext } from '@/domain/forms/fields';
import { useSchema } from './useSchema';

/** A form's values as its schema reads them while they are typed, valid or not. Keep `makeSchema` stable. */
export function useTyped<Values extends FieldValues, Output extends AnyObject>(
  control: Control<Values, unknown, Output>,
  makeSchema: (context: FormContext) => ObjectSchema<Output>,
): Output {
  const schema = useSchema(makeSchema);
  return schema.cast(useWatch({ control }), { assert: false });
}
