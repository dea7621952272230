import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useAppSelector, useSettings, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectTotals } from '@/store/selectors';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { FigureCard } from '../components/FigureCard';
import { Columns } from '../components/layout/Columns';
import { Later } from '../components/layout/Later';
import { Screen } from '../components/layout/Screen';
import { UnreadableNotice } from '../components/Notice';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useAddDebt } from '../components/debt/useAddDebt';
import { useCallerPicker } from '../contacts/onCall/useCallerPicker';
import { Agenda } from './Agenda';
import { BackupNudge } from './BackupNudge';
import { TotalsCard } from './TotalsCard';
import { Unanswered } from './Unanswered';
import { UnfinishedEntries } from './UnfinishedEntries';
import { useOpenDebtsInTotal } from './useOpenDebtsInTotal';

function Figures(): ReactNode {
  const { t, format } = useWording();
  const totals = useAppSelector(selectTotals);
  const unreadable = useAppSelector(state => state.records.debts.unreadable);
  const doubtful = format.money(totals.disputedUnconfirmed);
  const show = useOpenDebtsInTotal();
  const showDisputed = () =>
    show(t('home.disputed'), debt => debt.disputedAmount > 0);
  const showFlagged = () =>
    show(t('terms.needsReview'), debt => debt.reviewFlags.length > 0);
  return (
    <>
      <TotalsCard totals={totals} />
      <UnreadableNotice what="debts" count={unreadable} />
      <Columns>
        <FigureCard
          icon={Scale}
          label={t('home.disputed')}
          figure={format.money(totals.disputed)}
          onPress={totals.disputed > 0 ? showDisputed : undefined}
          note={
            totals.disputedUnconfirmed > 0
              ? t('home.partNeedsReview', { amount: doubtful })
              : undefined
          }
        />
        <FigureCard
          icon={Search}
          label={t('terms.needsReview')}
          figure={t('common.debtCount', { count: totals.reviewCount })}
          onPress={totals.reviewCount > 0 ? showFlagged : undefined}
        />
      </Columns>
    </>
  );
}

function NextSteps({ since }: { since: string }): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const paid = useAppSelector(state => state.app.paid);
  return (
    <>
      <Button
        icon={ListChecks}
        label={t('actions.runQuorum')}
        onPress={() => navigation.navigate('Quorum')}
      />
      <Text size="caption" ink="neutral" center>
        {t('terms.quorumMeaning')}
      </Text>
      <Button kind="secondary" {...useAddDebt()} />
      <RowCard>
        <Row
          chevron
          icon={Calculator}
          title={t('actions.monthlyPlan')}
          detail={t('home.planHint')}
          onPress={() => navigation.navigate('Plan')}
        />
        <Row
          icon={HandCoins}
          tone="good"
          title={t('home.paidSince', { date: since })}
          figure={format.money(paid.total)}
        />
      </RowCard>
      <UnreadableNotice what="payments" count={paid.unreadable} />
      <BackupNudge />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const addDebt = useAddDebt();
  const pickCaller = useCallerPicker();
  const { records, unreadable } = useAppSelector(state => state.records.debts);
  const since = format.shortDay(useSettings().startDate, useToday());

  async function takeCall(): Promise<void> {
    const caller =
      records.length > 1 ? await pickCaller() : { debtId: records[0]?.id };
    if (caller) {
      navigation.navigate('OnCall', caller);
    }
  }

  return (
    <Screen
      root
      title={t('common.appName')}
      subtitle={t('terms.reviewingSince', { date: since })}
      action={{ icon: Phone, label: t('actions.onACall'), onPress: takeCall }}
    >
      <UnfinishedEntries />
      <Figures />
      {records.length + unreadable === 0 ? (
        <>
          <Text size="caption" ink="neutral" center>
            {t('home.disputedMeaning')}
          </Text>
          <EmptyState
            title={t('debts.empty.title')}
            text={t('debts.empty.text')}
          >
            <Button {...addDebt} />
          </EmptyState>
        </>
      ) : (
        <Later>
          <Unanswered />
          <Agenda />
          <NextSteps since={since} />
        </Later>
      )}
    </Screen>
  );
}
