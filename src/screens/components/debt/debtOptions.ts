import Wallet from 'lucide-react-native/icons/wallet';
import { sortDebts } from '@/domain/records/debtList';
import { trustedBalance } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import type { Wording } from '@/domain/wording';
import type { PickerOption } from '../overlay/PickerSheet';

/** Debts as a picker lists them: by name, with whoever is collecting. */
export function debtOptions(
  debts: readonly Debt[],
  { t, format }: Wording,
): PickerOption[] {
  const settled = t('terms.status.settled');
  return sortDebts(debts, 'name').map(debt => {
    const balance = debt.settled ? null : trustedBalance(debt);
    return {
      value: debt.id,
      icon: Wallet,
      label: debt.creditor,
      detail: inOneLine([
        debt.collector,
        debt.reference,
        debt.settled && settled,
      ]),
      figure: balance === null ? undefined : format.money(balance),
    };
  });
}
