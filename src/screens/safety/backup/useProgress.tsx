import type { Progress } from '@/helper/progress';
import { useOverlay } from '../../components/overlay/useOverlay';
import { ProgressDialog, type ProgressBar } from './ProgressDialog';

type RunWithProgress = <R>(
  options: { title: string; whenFull?: string; cancellable: boolean },
  work: (progress: Progress) => Promise<R>,
) => Promise<R>;

/** Runs long work under a dialog, which keeps the record from being changed meanwhile. */
export function useProgress(): RunWithProgress {
  const { present } = useOverlay();

  return ({ title, whenFull, cancellable }, work) => {
    let bar: ProgressBar | null = null;
    let done = 0;
    // The work may have got far before the dialog is drawn.
    function attach(drawn: ProgressBar | null): void {
      bar = drawn;
      bar?.show(done);
    }
    const stop = new AbortController();
    const result = work({
      signal: stop.signal,
      onProgress(now) {
        done = now;
        bar?.show(done);
      },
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
          ref={attach}
          title={title}
          whenFull={whenFull}
          onCancel={cancellable ? cancel : undefined}
        />
      );
    });
    return result;
  };
}
