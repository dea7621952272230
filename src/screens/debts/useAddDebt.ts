import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { LIMITS } from '@/domain/limits';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectRoomForDebts } from '@/store/selectors';
import type { ButtonAction } from '../components/Button';
import { useDialog } from '../components/overlay/useDialog';

/** The "Add debt" action. At the limit it says so before anything is typed. */
export function useAddDebt(): ButtonAction {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const dialog = useDialog();
  const full = useAppSelector(state => selectRoomForDebts(state) <= 0);
  const label = t('actions.addDebt');
  return {
    label,
    icon: Plus,
    onPress: () =>
      full
        ? dialog.tell({
            title: label,
            text: t('debts.limit', { limit: format.count(LIMITS.debts) }),
          })
        : navigation.navigate('DebtForm'),
  };
}
