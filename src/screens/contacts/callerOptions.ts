import type { Debt } from '@/domain/records';
import type { Wording } from '@/domain/wording';
import { inOneLine } from '@/helper/text';
import { debtOptions } from '../components/debt/debtOptions';
import type { PickerOption } from '../components/overlay/PickerSheet';

/** Debts with all that a caller could be known by: a phone number, and whoever was collecting before. */
export function callerOptions(
  debts: readonly Debt[],
  wording: Wording,
): PickerOption[] {
  const byId = new Map(debts.map(debt => [debt.id, debt]));
  return debtOptions(debts, wording).map(option => {
    const { phone, earlierCollectors: names } = byId.get(option.value) as Debt;
    const lines = [
      inOneLine([option.detail ?? '', phone]),
      names && wording.t('collector.before', { names }),
    ];
    return { ...option, detail: lines.filter(Boolean).join('\n') };
  });
}
