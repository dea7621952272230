import type { TFunction } from 'i18next';
import type { Field } from '@/domain/import/fields';
import { CSV_HEADINGS } from '@/domain/export/csvColumns';

const LABELS = {
  ...CSV_HEADINGS,
  // It is not called confirmed, since it may still need review.
  confirmedBalance: 'import.columns.balance',
  asOf: 'import.columns.asOf',
} as const;

export const fieldLabel = (t: TFunction, field: Field): string =>
  t(LABELS[field]);
