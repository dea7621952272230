import type { TFunction } from 'i18next';
import type { Field } from '@/domain/import/fields';
import { CSV_HEADINGS } from '@/domain/export/csvColumns';

/** An imported balance is not called confirmed, since it may still need review. */
export function fieldLabel(t: TFunction, field: Field): string {
  return field === 'confirmedBalance'
    ? t('import.columns.balance')
    : t(CSV_HEADINGS[field]);
}
