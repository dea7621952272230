import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { useAddAgreement } from '../../agreements/useAddAgreement';
import { useSkipDate } from '../../agreements/useSkipDate';
import { useScroller } from '../../components/layout/Scroll';
import { Links } from '../../components/Links';
import { useAdjustments } from '../../ledger/useAdjustments';

/** What is needed less often, as links at the foot of the page. */
export function OtherActions({ debt }: { debt: Debt }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  // What these save shows in the figures, at the top of the page.
  const showResult = useScroller()?.toTop;
  const addAgreement = useAddAgreement(debt, showResult);
  return (
    <Links
      actions={[
        ...useAdjustments(debt.id, showResult),
        !debt.settled && addAgreement,
        useSkipDate(debt),
        {
          icon: Share,
          label: t('actions.exportSummary'),
          onPress: () => navigation.navigate('Export', { debtId: debt.id }),
        },
      ]}
    />
  );
}
