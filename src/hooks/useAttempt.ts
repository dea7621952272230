import { useRef, useState } from 'react';
import { Cancelled } from '@/helper/progress';
import { useFailureText } from './useFailureText';
import { useToast } from './useToast';

type Attempt = (action: () => Promise<unknown>) => Promise<void>;

/** Runs a button's action: it cannot start again while it runs, and a failure is shown. */
export function useAttempt(showFailure?: (message: string) => void): Attempt {
  const failureText = useFailureText();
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
      if (!(error instanceof Cancelled)) {
        show(failureText(error));
      }
    } finally {
      running.current = false;
    }
  };
}

/** For a failure that is shown in place. It stays until the next attempt. */
export function useInlineAttempt(): {
  attempt: Attempt;
  failure: string | null;
} {
  const [failure, setFailure] = useState<string | null>(null);
  const run = useAttempt(setFailure);
  const attempt: Attempt = action =>
    run(() => {
      setFailure(null);
      return action();
    });
  return { attempt, failure };
}
