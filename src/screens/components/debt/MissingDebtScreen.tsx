import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../layout/Screen';
import { UnreadableNotice } from '../Notice';

/** Where a reminder leads when its debt has gone. */
export function MissingDebtScreen(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const unreadable = useAppSelector(state => state.records.debts.unreadable);
  return (
    <Screen title={t('detail.missing.heading')}>
      <EmptyState
        title={t('detail.missing.title')}
        text={t('detail.missing.text')}
      >
        <Button
          label={t('detail.missing.action')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Debts' }, { pop: true })
          }
        />
      </EmptyState>
      <UnreadableNotice what="debts" count={unreadable} />
    </Screen>
  );
}
