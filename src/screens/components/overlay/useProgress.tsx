import type { Progress } from '@/helper/progress';
import {
  NOT_BEGUN,
  ProgressDialog,
  type ShowProgress,
  type ProgressState,
} from './ProgressDialog';
import { useOverlay } from './useOverlay';

interface Options {
  title: string;
  whenFull?: string;
  /** For work that is usually over in a moment. The dialog waits until it has been under way for a while. */
  onlyIfSlow?: boolean;
}

type RunWithProgress = <R>(
  options: Options,
  work: (progress: Progress) => Promise<R>,
) => Promise<R>;

const SLOW_MS = 300;

/** Runs long work under a dialog, which can cancel it and keeps the record from being changed meanwhile. */
export function useProgress(): RunWithProgress {
  const { present } = useOverlay();

  return async ({ onlyIfSlow, ...words }, work) => {
    const stop = new AbortController();
    let state = NOT_BEGUN;
    let show: ShowProgress | null = null;
    let closeDialog: (() => void) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    // The work may have got far before the dialog is drawn.
    function attach(drawn: ShowProgress | null): void {
      show = drawn;
      show?.(state);
    }

    function cancel(): void {
      if (!state.committed) {
        stop.abort();
        closeDialog?.();
      }
    }

    function openDialog(): void {
      present(close => {
        closeDialog = close;
        return <ProgressDialog {...words} ref={attach} onCancel={cancel} />;
      });
    }

    function report(change: Partial<ProgressState>): void {
      state = { ...state, ...change };
      show?.(state);
      if (onlyIfSlow) {
        timer ??= setTimeout(openDialog, SLOW_MS);
      }
    }

    if (!onlyIfSlow) {
      openDialog();
    }
    try {
      return await work({
        signal: stop.signal,
        onProgress: done => report({ percent: Math.round(done * 100) }),
        onCommitted: () => report({ committed: true }),
      });
    } finally {
      clearTimeout(timer);
      closeDialog?.();
    }
  };
}
