import { useEffect, useEffectEvent, useRef } from 'react';
import type { DraftKey } from '@/domain/forms/drafts';
import type { Draft } from '@/domain/records';
import { logFailure } from '@/helper/log';
import { useAppDispatch } from '@/hooks/store';
import { useForeground } from '@/hooks/useShellEvents';
import { keepDraft } from '@/store/drafts';

const KEEP_WITHIN_MS = 500;

/** The key may change while the form is open, as when another debt is picked. The draft then moves. */
export interface DraftOptions<Values> extends DraftKey {
  /** Fields whose starting value is worth keeping too, such as a time that defaults to now. */
  alsoKeep?: readonly (keyof Values)[];
  /** The form opens with something that the user typed on the screen before. */
  begun?: boolean;
}

interface Drafting {
  keep: () => Promise<void>;
  drop: (key?: DraftKey) => Promise<void>;
}

/**
 * Keeps what is typed: soon after each change, on leaving the foreground, and if the form is torn down.
 * `unsaved` gives the fields to keep, or null while the draft must be left alone.
 */
export function useDraft<Values>(
  draft: DraftOptions<Values> | null,
  unsaved: () => Draft['fields'] | null,
  onChange: (listener: () => void) => () => void,
): Drafting {
  const dispatch = useAppDispatch();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A draft is a safety net: failing to keep one must not disturb the typing.
  async function store(
    key: DraftKey | null,
    fields: Draft['fields'] | null,
  ): Promise<void> {
    if (key && fields) {
      await dispatch(keepDraft(key, fields)).catch(logFailure('draft.keep'));
    }
  }

  function keep(): Promise<void> {
    clearTimeout(timer.current);
    timer.current = undefined;
    return store(draft, draft && unsaved());
  }

  const keepLatest = useEffectEvent(keep);
  const begun = draft?.begun;
  useEffect(() => {
    if (begun) {
      keepLatest();
    }
    const stop = onChange(() => {
      timer.current ??= setTimeout(() => keepLatest(), KEEP_WITHIN_MS);
    });
    return () => {
      stop();
      keepLatest();
    };
  }, [onChange, begun]);

  useForeground(inForeground => inForeground || keep());

  return { keep, drop: key => store(key ?? draft, {}) };
}
