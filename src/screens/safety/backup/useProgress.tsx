import { createRef } from 'react';
import type { Progress } from '@/helper/progress';
import { useOverlay } from '../../components/overlay/useOverlay';
import { ProgressDialog, type ProgressBar } from './ProgressDialog';

type RunWithProgress = <R>(
  options: { title: string; cancellable: boolean },
  work: (progress: Progress) => Promise<R>,
) => Promise<R>;

/** Runs long work under a dialog, which keeps the record from being changed meanwhile. */
export function useProgress(): RunWithProgress {
  const { present } = useOverlay();

  return ({ title, cancellable }, work) => {
    const bar = createRef<ProgressBar>();
    const stop = new AbortController();
    const result = work({
      signal: stop.signal,
      onProgress: done => bar.current?.show(done),
    });
    present(close => {
      const end = (): void => close();
      const cancel = (): void => {
        stop.abort();
        end();
      };
      result.then(end, end);
      return (
        <ProgressDialog
          ref={bar}
          title={title}
          onCancel={cancellable ? cancel : undefined}
        />
      );
    });
    return result;
  };
}
