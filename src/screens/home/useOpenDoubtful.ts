import { useNavigation } from '@react-navigation/native';
import { sortDebts } from '@/domain/records/debtList';
import { inOneLine } from '@/helper/text';
import { useAppStore } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectUnsettledDebts } from '@/store/selectors';
import { usePicker } from '../components/overlay/usePicker';

/** Leads to the debts that are disputed or need review: straight to the only one, or to a list of them. */
export function useOpenDoubtful(): () => Promise<void> {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const store = useAppStore();
  const pick = usePicker();

  return async () => {
    const debts = selectUnsettledDebts(store.getState()).filter(
      debt => debt.disputedAmount > 0 || debt.reviewFlags.length > 0,
    );
    const options = sortDebts(debts, 'name').map(debt => ({
      value: debt.id,
      label: debt.creditor,
      detail: inOneLine([
        debt.collector,
        debt.disputedAmount > 0 &&
          t('home.partDisputed', { amount: format.money(debt.disputedAmount) }),
        debt.reviewFlags.length > 0 && t('terms.needsReview'),
      ]),
    }));
    const debtId =
      debts.length === 1
        ? debts[0].id
        : await pick({ title: t('home.doubtful'), options });
    if (debtId) {
      navigation.navigate('DebtDetail', { debtId });
    }
  };
}
