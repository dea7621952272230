import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { ClosingStep } from '../../agreements/ClosingStep';
import { DueCard } from '../../agreements/DueCard';
import { Button } from '../../components/Button';
import { Later } from '../../components/layout/Later';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../components/screenProps';
import { WaitNotices } from '../../contacts/WaitNotices';
import { ReceiptOffer } from '../../ledger/ReceiptOffer';
import { ReminderOffer } from '../../schedule/ReminderOffer';
import { ClosingActions } from './ClosingActions';
import { FactsCard } from './FactsCard';
import { FiguresCard } from './FiguresCard';
import { HistorySections } from './HistorySections';
import { MissingDebtScreen } from '../../components/debt/MissingDebtScreen';
import { ResumeDraft } from './ResumeDraft';

export default function DebtDetailScreen({
  navigation,
  route,
}: ScreenProps<'DebtDetail'>): ReactNode {
  const { debtId, resume } = route.params;
  const { t } = useWording();
  const debt = useDebt(debtId);
  if (!debt) {
    return <MissingDebtScreen />;
  }

  return (
    <Screen
      title={debt.creditor}
      action={{
        icon: Pencil,
        label: t('common.edit'),
        onPress: () => navigation.navigate('DebtForm', { debtId }),
      }}
      footer={
        <Button
          icon={ListChecks}
          label={t('actions.runQuorum')}
          onPress={() => navigation.navigate('Quorum', { debtId })}
        />
      }
    >
      <FiguresCard debt={debt} />
      <Later>
        <WaitNotices debt={debt} />
        <DueCard debt={debt} />
        <ClosingStep debt={debt} />
        <ReceiptOffer debtId={debtId} />
        <ReminderOffer debt={debt} />
        <FactsCard debt={debt} />
        <HistorySections debt={debt} />
        <ClosingActions debt={debt} />
      </Later>
      {resume && <ResumeDraft debtId={debtId} {...resume} />}
    </Screen>
  );
}
