import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { inOneLine } from '@/helper/text';
import { useDebt } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { Button } from '../../components/Button';
import { MissingDebtScreen } from '../../components/debt/MissingDebtScreen';
import { PausedNotice } from '../../components/debt/PausedNotice';
import { Later } from '../../components/layout/Later';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../components/screenProps';
import { FactsCard } from './FactsCard';
import { FiguresCard } from './FiguresCard';
import { HistorySections } from './HistorySections';
import { MainActions } from './MainActions';
import { NextSteps } from './NextSteps';
import { OtherActions } from './OtherActions';
import { ResumeDraft } from './ResumeDraft';

export default function DebtDetailScreen({
  navigation,
  route,
}: ScreenProps<'DebtDetail'>): ReactNode {
  const { debtId, resume } = route.params;
  const { t } = useWording();
  const toast = useToast();
  const debt = useDebt(debtId);
  if (!debt) {
    return <MissingDebtScreen />;
  }

  return (
    <Screen
      title={debt.creditor}
      subtitle={inOneLine([debt.collector, debt.reference])}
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
        <MainActions debt={debt} />
        <PausedNotice
          debt={debt}
          onResumed={() => toast(t('detail.resumed'))}
        />
        <NextSteps debt={debt} />
        <HistorySections debt={debt} />
        <FactsCard debt={debt} />
        <OtherActions debt={debt} />
      </Later>
      {resume && <ResumeDraft debtId={debtId} {...resume} />}
    </Screen>
  );
}
