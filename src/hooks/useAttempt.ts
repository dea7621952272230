import { useRef } from 'react';
import { failureText } from '@/store/refusal';
import { useToast } from './useToast';
import { useWording } from './useWording';

/** Runs a button's action: a second tap is ignored while it runs, and a failure is shown. */
export function useAttempt(
  showFailure?: (message: string) => void,
): (action: () => Promise<unknown>) => Promise<void> {
  const wording = useWording();
  const toast = useToast();
  const running = useRef(false);
  const show = showFailure ?? (message => toast(message, 'error'));

  return async action => {
    if (running.current) {
      return;
    }
    running.current = true;
    try {
      await action();
    } catch (error) {
      show(failureText(error, wording));
    } finally {
      running.current = false;
    }
  };
}
