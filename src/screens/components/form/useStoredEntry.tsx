import { useState, type ReactNode } from 'react';
import type { DraftKey } from '@/domain/forms/drafts';
import type { History, Rows } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { selectDraft } from '@/store/selectors';
import { keepDraft } from '@/store/drafts';
import { Loading } from '../Loading';
import { Notice } from '../Notice';

/** Reached through a draft whose row has since been damaged. */
function UnreadableEntry({ draft }: { draft: DraftKey }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const kept = useAppSelector(state => selectDraft(state, draft));
  const discard = () => attempt(() => dispatch(keepDraft(draft, {})));
  return (
    <Notice
      tone="caution"
      text={t('common.unreadable.entries', { count: 1 })}
      actions={kept && [{ label: t('fields.discardEdit'), onPress: discard }]}
    />
  );
}

/** The entry that a form edits, or what to show in the form's place. A new entry has neither. */
export function useStoredEntry<Entry extends { id: string }>(
  key: DraftKey,
  rowsOf: (history: History) => Rows<Entry>,
): { entry?: Entry; placeholder?: ReactNode } {
  const { history, ...reading } = useHistory(key.entryId && key.debtId);
  // Held, so that the form stays whole while it closes after a deletion.
  const [held, hold] = useState<Entry>();
  const entry =
    held ??
    (history && rowsOf(history).records.find(({ id }) => id === key.entryId));
  if (entry !== held) {
    hold(entry);
  }
  if (entry || !key.entryId) {
    return { entry };
  }
  return {
    placeholder: history ? (
      <UnreadableEntry draft={key} />
    ) : (
      <Loading {...reading} />
    ),
  };
}
