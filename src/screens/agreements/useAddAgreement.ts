import Handshake from 'lucide-react-native/icons/handshake';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import type { ButtonAction } from '../components/Button';
import { useAgreementSheet } from './useAgreementSheet';

export function useAddAgreement(
  { id: debtId }: Debt,
  onSaved?: () => void,
): ButtonAction {
  const { t } = useWording();
  const open = useAgreementSheet();
  return {
    icon: Handshake,
    label: t('agreement.add'),
    onPress: async () => (await open({ debtId })) && onSaved?.(),
  };
}
