import { useNavigation } from '@react-navigation/native';
import type { Debt } from '@/domain/records';
import { useAppStore } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectUnsettledDebts } from '@/store/selectors';
import { usePicker } from '../components/overlay/usePicker';
import { debtOptions } from '../components/debt/debtOptions';

/** Leads from a total to the debts in it: straight to the only one, or to a list of them. */
export function useOpenDebtsInTotal(): (
  title: string,
  counts: (debt: Debt) => boolean,
) => Promise<void> {
  const wording = useWording();
  const navigation = useNavigation();
  const store = useAppStore();
  const pick = usePicker();

  return async (title, counts) => {
    const debts = selectUnsettledDebts(store.getState()).filter(counts);
    // A balance beside each name would be taken for its part of the total.
    const options = debtOptions(debts, wording).map(option => ({
      ...option,
      figure: undefined,
    }));
    const debtId =
      debts.length === 1 ? debts[0].id : await pick({ title, options });
    if (debtId) {
      navigation.navigate('DebtDetail', { debtId });
    }
  };
}
