import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  BLANK_QUORUM,
  quorumSchema,
  type QuorumValues,
} from '@/domain/quorum/form';
import type { Proposal } from '@/domain/quorum/quorum';
import type { Decision } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { saveDecision } from '@/store/quorum/decisions';
import { useEntryForm, type EntryForm } from '../components/form/useEntryForm';
import { useLeaveGuard } from '../components/form/useLeaveGuard';

export type QuorumForm = EntryForm<QuorumValues, Proposal> & {
  /** The decision saved last in this run. */
  saved: Decision | undefined;
  startAfresh: () => void;
};

/** The quorum's inputs. They stay after a save, and leaving asks only about what is not saved. */
export function useQuorumForm(debtId: string): QuorumForm {
  const { t } = useWording();
  const { screenReader } = useServices();
  const dispatch = useAppDispatch();
  const [saved, setSaved] = useState<Decision>();
  // A second tap can come before the screen has been redrawn.
  const last = useRef<Decision>(undefined);

  const form = useEntryForm({
    schema: quorumSchema,
    initial: BLANK_QUORUM,
    staysOpen: true,
    leaveQuestion: {
      title: t('quorum.leave.title'),
      text: t('quorum.leave.text'),
    },
    draft: null,
    async save(proposal) {
      last.current = await dispatch(
        saveDecision(debtId, proposal, last.current),
      );
      return last.current;
    },
    onSaved(decision) {
      Keyboard.dismiss();
      setSaved(decision);
      screenReader.announce(t('quorum.saved'));
    },
  });

  // A covered quorum is removed only when its debt is deleted, which leaves nothing to ask about.
  const inFront = useIsFocused();
  const isBlank = (): boolean => shallowEqual(form.getValues(), BLANK_QUORUM);
  useLeaveGuard({
    ...form,
    hasUnsavedChanges: () => inFront && form.hasUnsavedChanges() && !isBlank(),
  });

  function startAfresh(): void {
    last.current = undefined;
    setSaved(undefined);
    form.reset(BLANK_QUORUM);
  }

  return { ...form, saved, startAfresh };
}
