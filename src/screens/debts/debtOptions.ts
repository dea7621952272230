import Wallet from 'lucide-react-native/icons/wallet';
import { sortDebts } from '@/domain/debtList';
import { trustedBalance } from '@/domain/debts';
import type { Debt } from '@/domain/records';
import { inOneLine } from '@/domain/text';
import type { Wording } from '@/domain/wording';
import type { PickerOption } from '../components/overlay/PickerSheet';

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
