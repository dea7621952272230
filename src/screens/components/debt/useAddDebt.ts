import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { debtLimitText } from '@/domain/wording';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectIsFull } from '@/store/selectors';
import type { ButtonAction } from '../Button';
import { useDialog } from '../overlay/useDialog';

/** The "Add debt" action. At the limit it says so before anything is typed. */
export function useAddDebt(): ButtonAction {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const dialog = useDialog();
  const full = useAppSelector(selectIsFull);
  const label = t('actions.addDebt');
  return {
    label,
    icon: Plus,
    onPress: () =>
      full
        ? dialog.tell({
            title: label,
            text: debtLimitText(wording),
          })
        : navigation.navigate('DebtForm'),
  };
}
