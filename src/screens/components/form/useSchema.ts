import { useMemo } from 'react';
import type { AnyObject, AnyObjectSchema, ObjectSchema } from 'yup';
import type { FormContext } from '@/domain/forms/fields';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';

/** A form's rules in the app's language and currency. Keep `makeSchema` stable. */
export function useSchema<Output extends AnyObject>(
  makeSchema: (context: FormContext) => ObjectSchema<Output>,
): AnyObjectSchema {
  const wording = useWording();
  const { clock } = useServices();
  return useMemo(
    () => makeSchema({ ...wording, now: () => clock.now() }) as AnyObjectSchema,
    [makeSchema, wording, clock],
  );
}
