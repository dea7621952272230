import Phone from 'lucide-react-native/icons/phone';
import { useAppStore } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDebts } from '@/store/selectors';
import { usePicker } from '../../components/overlay/usePicker';
import { callerOptions } from '../callerOptions';

const SOMEONE_ELSE = '';

/** Asks which debt a call is about. Settled ones are listed too, since collectors still ring. */
export function useCallerPicker(): () => Promise<
  { debtId: string | undefined } | undefined
> {
  const wording = useWording();
  const store = useAppStore();
  const pick = usePicker();
  return async () => {
    const picked = await pick({
      title: wording.t('home.whoIsCalling'),
      options: [
        {
          value: SOMEONE_ELSE,
          icon: Phone,
          label: wording.t('actions.someoneElse'),
        },
        ...callerOptions(selectDebts(store.getState()), wording),
      ],
    });
    return picked === undefined ? undefined : { debtId: picked || undefined };
  };
}
