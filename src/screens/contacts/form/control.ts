import { useWatch, type Control } from 'react-hook-form';
import {
  HAS,
  type ContactAnswers,
  type ContactValues,
} from '@/domain/contacts/form';

export type ContactControl = Control<ContactValues, unknown, ContactAnswers>;

/** Whether the contact, as it stands in the form, has that part. */
export function useHas(
  control: ContactControl,
  part: keyof typeof HAS,
): boolean {
  return useWatch({
    control,
    compute: (values: ContactValues) => HAS[part](values),
  });
}
