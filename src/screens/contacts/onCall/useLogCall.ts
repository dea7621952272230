import type { DraftKey } from '@/domain/forms/drafts';
import { amountText } from '@/domain/forms/fields';
import { useAppStore } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDraft } from '@/store/selectors';
import { keepDraft } from '@/store/drafts';
import { acceptDraft } from '../../components/form/useDraftOffer';
import { useDialog } from '../../components/overlay/useDialog';
import { useContactSheet } from '../useContactSheet';
import type { CallForm } from './SaidCard';

/** Opens the contact sheet for this call. Resolves with the debt's id if it was logged. */
export function useLogCall(): (
  debtId: string | undefined,
  form: CallForm,
  missed: boolean,
) => Promise<string | undefined> {
  const { t, format } = useWording();
  const store = useAppStore();
  const dialog = useDialog();
  const openSheet = useContactSheet();

  /** An earlier draft would lay its own time and amount over this call's. */
  async function isClearOfDrafts(debtId?: string): Promise<boolean> {
    const key: DraftKey = { form: 'contacts', debtId };
    const draft = selectDraft(store.getState(), key);
    if (!draft) {
      return true;
    }
    const answer = await dialog.ask<'finish' | 'discard'>({
      title: t('call.unfinished.title'),
      text: t('call.unfinished.text'),
      answers: [
        {
          label: t('call.unfinished.finish'),
          value: 'finish',
          kind: 'primary',
        },
        { label: t('common.discard'), value: 'discard', kind: 'danger' },
      ],
    });
    if (answer === 'finish') {
      acceptDraft(draft);
      await openSheet({ debtId });
    } else if (answer === 'discard') {
      await store.dispatch(keepDraft(key, {}));
    }
    return answer === 'discard';
  }

  return async (debtId, form, missed) => {
    const {
      startedAt,
      amountMentioned: typedAmount,
      ...words
    } = form.getValues();
    // A call that came back from a draft may be days old.
    const at = form.discardDraft && startedAt;
    const parsed = format.amounts.parse(typedAmount);
    // Text that is no amount goes along as typed, and the sheet says what to change.
    const amountMentioned = parsed.ok
      ? amountText(format, parsed.amount)
      : typedAmount;
    const start = { ...words, amountMentioned, missed };
    const begun = form.hasUnsavedChanges();
    return (await isClearOfDrafts(debtId))
      ? form.handOver(() => openSheet({ debtId, start, begun, at }))
      : undefined;
  };
}
