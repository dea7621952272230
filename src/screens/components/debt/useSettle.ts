import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { setSettled } from '@/store/debtState';

/** Marks a debt settled, or reopens it. */
export function useSettle(debtId: string): (settled: boolean) => Promise<void> {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  return settled =>
    attempt(async () => {
      await dispatch(setSettled(debtId, settled));
      toast(t(settled ? 'detail.settled' : 'detail.reopened'));
    });
}
