import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useAppSelector, useSettings, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Button } from '../components/Button';
import { useAddDebt } from '../components/debt/useAddDebt';
import { EmptyState } from '../components/EmptyState';
import { Later } from '../components/layout/Later';
import { Screen } from '../components/layout/Screen';
import { UnreadableNotice } from '../components/Notice';
import { useCallerPicker } from '../contacts/onCall/useCallerPicker';
import { Attention } from './Attention';
import { NextDates } from './NextDates';
import { Progress } from './Progress';
import { TotalsCard } from './TotalsCard';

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
      <TotalsCard />
      <UnreadableNotice what="debts" count={unreadable} />
      {records.length + unreadable === 0 ? (
        <>
          <Attention />
          <EmptyState
            title={t('debts.empty.title')}
            text={t('debts.empty.text')}
          >
            <Button {...addDebt} />
          </EmptyState>
        </>
      ) : (
        <Later>
          <Attention />
          <NextDates />
          <Button
            icon={ListChecks}
            label={t('actions.runQuorum')}
            detail={t('terms.quorumMeaning')}
            onPress={() => navigation.navigate('Quorum')}
          />
          <Progress since={since} />
        </Later>
      )}
    </Screen>
  );
}
