import { useEffect, useEffectEvent } from 'react';
import type { Draft } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { useDialog } from '../overlay/useDialog';

const accepted = new WeakSet<Draft>();

/** The user has chosen to go on with this draft, so its form need not ask. */
export function acceptDraft(draft: Draft): void {
  accepted.add(draft);
}

/** Asks about a draft that a form opened with, so that its old date or amount never passes for a new entry's. */
export function useDraftOffer(
  draft: Draft | undefined,
  discard: () => void,
): void {
  const { t } = useWording();
  const dialog = useDialog();
  const offer = useEffectEvent(async () => {
    const discarding = await dialog.ask({
      title: t('fields.draftOffer.title'),
      text: t('fields.draftOffer.text'),
      answers: [
        { label: t('common.continue'), value: false, kind: 'primary' },
        { label: t('common.discard'), value: true, kind: 'danger' },
      ],
    });
    if (discarding) {
      discard();
    }
  });

  useEffect(() => {
    if (draft && !accepted.has(draft)) {
      offer();
    }
  }, [draft]);
}
