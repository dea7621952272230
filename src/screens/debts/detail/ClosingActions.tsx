import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { setSettled } from '@/store/debtState';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

export function ClosingActions({ debt }: { debt: Debt }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();

  const settle = (settled: boolean): Promise<void> =>
    attempt(async () => {
      await dispatch(setSettled(debt.id, settled));
      toast(t(settled ? 'detail.settled' : 'detail.reopened'));
    });

  return (
    <>
      <Button
        kind="secondary"
        icon={Share}
        label={t('actions.exportSummary')}
        onPress={() => navigation.navigate('Export', { debtId: debt.id })}
      />
      {debt.settled ? (
        <Notice
          tone="good"
          text={t('detail.settledMeaning')}
          actions={[
            { label: t('detail.reopen'), onPress: () => settle(false) },
          ]}
        />
      ) : (
        <Button
          kind="secondary"
          icon={CircleCheck}
          label={t('actions.markSettled')}
          onPress={() => settle(true)}
        />
      )}
    </>
  );
}
