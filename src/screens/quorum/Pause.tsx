import type { ReactNode } from 'react';
import { plusDays } from '@/domain/time/days';
import { pauseEnd, statusOf } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { useAppDispatch, useSettings, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { pauseDebt } from '@/store/debtState';
import { Button } from '../components/Button';
import { useDialog } from '../components/overlay/useDialog';
import { Text } from '../components/Text';

interface Props {
  debt: Debt;
}

export function PauseButton({ debt }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const dialog = useDialog();
  const today = useToday();
  const newEnd = plusDays(today, useSettings().pauseDays);

  /** The period may have been shortened since the running pause began. */
  async function mayPause(): Promise<boolean> {
    const oldEnd = pauseEnd(debt, today) ?? today;
    const date = format.shortDay(newEnd, today);
    const old = format.shortDay(oldEnd, today);
    return (
      oldEnd <= newEnd ||
      dialog.confirm({
        title: t('quorum.pause.shorten.title'),
        text: t('quorum.pause.shorten.text', { old, date }),
        yes: t('quorum.pause.shorten.yes', { date }),
      })
    );
  }

  async function pause(): Promise<void> {
    if (await mayPause()) {
      const lastDay = await dispatch(pauseDebt(debt.id));
      toast(t('quorum.pause.done', { date: format.shortDay(lastDay, today) }));
    }
  }

  return (
    <Button
      paired
      kind="secondary"
      label={t('quorum.pause.action')}
      onPress={() => attempt(pause)}
    />
  );
}

/** Says what the Pause button would do, before it is pressed. */
export function PauseHint({ debt }: Props): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const date = format.shortDay(plusDays(today, useSettings().pauseDays), today);
  return (
    ['active', 'review'].includes(statusOf(debt, today)) && (
      <Text size="caption" ink="neutral" center>
        {`${t('quorum.pause.offer', { date })} ${t('terms.pauseMeaning')}`}
      </Text>
    )
  );
}
