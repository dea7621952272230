import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Decision } from '@/domain/records';
import { dayOf } from '@/domain/time/days';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { deleteDecision } from '@/store/quorum/decisions';
import { Notice } from '../components/Notice';
import { useDialog } from '../components/overlay/useDialog';

/** A decision's date cannot be edited, so one that was saved under a wrong clock can be deleted. */
export function DatedAhead({ decision }: { decision: Decision }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const dialog = useDialog();
  const toast = useToast();
  const today = useToday();

  async function askToDelete(): Promise<void> {
    const sure = await dialog.confirm({
      title: t('quorum.decision.delete.title'),
      text: t('quorum.decision.delete.text'),
      yes: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      await dispatch(deleteDecision(decision));
      toast(t('quorum.decision.delete.done'));
      navigation.goBack();
    }
  }

  const label = t('quorum.decision.delete.action');
  return (
    dayOf(decision.createdAt) > today && (
      <Notice
        tone="caution"
        text={t('quorum.decision.delete.why')}
        actions={[{ label, onPress: () => attempt(askToDelete) }]}
      />
    )
  );
}
