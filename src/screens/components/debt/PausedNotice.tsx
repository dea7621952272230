import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { pauseEnd } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { resumeDebt } from '@/store/debtState';
import { Notice } from '../Notice';

interface Props {
  debt: Debt;
  onResumed?: () => void;
}

/** Draws nothing unless the debt is paused. */
export function PausedNotice({ debt, onResumed }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const today = useToday();
  const lastDay = pauseEnd(debt, today);

  async function resume(): Promise<void> {
    await dispatch(resumeDebt(debt.id));
    onResumed?.();
  }

  return (
    lastDay !== null && (
      <Notice
        tone="neutral"
        icon={CirclePause}
        title={t('terms.pausedUntil', {
          date: format.shortDay(lastDay, today),
        })}
        text={t('terms.pauseMeaning')}
        actions={[
          { label: t('detail.resume'), onPress: () => attempt(resume) },
        ]}
      />
    )
  );
}
