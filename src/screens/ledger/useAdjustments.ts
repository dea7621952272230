import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useWording } from '@/hooks/useWording';
import type { ButtonAction } from '../components/Button';
import { useLedgerSheet } from './useLedgerSheet';

const KINDS = [
  { form: 'charges', icon: CirclePlus },
  { form: 'credits', icon: CircleMinus },
] as const;

/** "Add charge" and "Add credit". */
export function useAdjustments(
  debtId: string,
  onSaved?: () => void,
): ButtonAction[] {
  const { t } = useWording();
  const open = useLedgerSheet();
  return KINDS.map(({ form, icon }) => ({
    icon,
    label: t(`ledger.${form}.add`),
    onPress: async () => (await open({ form, debtId })) && onSaved?.(),
  }));
}
