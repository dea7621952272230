import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { DraftKey } from '@/domain/forms/drafts';
import { logFailure } from '@/helper/log';
import { changedFields } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useForeground } from '@/hooks/useShellEvents';
import { keepDraft } from '@/store/drafts';

const KEEP_WITHIN_MS = 500;

export interface DraftOptions<Values> extends DraftKey {
  /** Fields whose starting value is worth keeping too, such as a time that defaults to now. */
  alsoKeep?: (keyof Values)[];
  /** The form opens with something that the user typed on the screen before. */
  begun?: boolean;
}

interface Drafting {
  keep: () => Promise<void>;
  drop: () => Promise<void>;
}

/** Keeps what is typed: soon after each change, on leaving the foreground, and if the form is torn down. */
export function useDraft<Values extends FieldValues, Output>(
  draft: DraftOptions<Values> | null,
  { getValues, subscribe }: UseFormReturn<Values, unknown, Output>,
  initial: Values,
  editing: RefObject<boolean>,
): Drafting {
  const dispatch = useAppDispatch();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A draft is a safety net: failing to keep one must not disturb the typing.
  async function store(fields: Partial<Values>): Promise<void> {
    if (draft) {
      await dispatch(keepDraft(draft, fields)).catch(logFailure('draft.keep'));
    }
  }

  async function keep(): Promise<void> {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (editing.current) {
      const values = getValues();
      const fields = changedFields(initial, values);
      if (draft?.begun || Object.keys(fields).length > 0) {
        draft?.alsoKeep?.forEach(name => (fields[name] = values[name]));
      }
      await store(fields);
    }
  }

  const keepLatest = useEffectEvent(keep);
  useEffect(() => {
    const stop = subscribe({
      formState: { values: true },
      callback: () => {
        timer.current ??= setTimeout(() => keepLatest(), KEEP_WITHIN_MS);
      },
    });
    return () => {
      stop();
      keepLatest();
    };
  }, [subscribe]);

  useForeground(inForeground => inForeground || keep());

  return { keep, drop: () => store({}) };
}
