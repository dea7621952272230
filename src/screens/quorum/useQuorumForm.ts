import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { amountText } from '@/domain/forms/fields';
import {
  BLANK_QUORUM,
  quorumSchema,
  type QuorumValues,
} from '@/domain/quorum/form';
import type { Proposal } from '@/domain/quorum/quorum';
import type { Decision } from '@/domain/records';
import { agreedPayment } from '@/domain/schedule/due';
import { useAppDispatch, useDebt } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { saveDecision } from '@/store/quorum/decisions';
import { useEntryForm, type EntryForm } from '../components/form/useEntryForm';
import { useLeaveGuard } from '../components/form/useLeaveGuard';

const FIELDS = Object.keys(BLANK_QUORUM) as (keyof QuorumValues)[];

export type QuorumForm = EntryForm<QuorumValues, Proposal> & {
  /** The decision saved last in this run. */
  saved: Decision | undefined;
};

/** The quorum's inputs. They stay after a save, and leaving asks only about what is not saved. */
export function useQuorumForm(debtId = ''): QuorumForm {
  const { t, format } = useWording();
  const { screenReader } = useServices();
  const dispatch = useAppDispatch();
  const [saved, setSaved] = useState<Decision>();
  // A second key press can come before the screen has been redrawn.
  const last = useRef<Decision>(undefined);
  const debt = useDebt(debtId);
  const agreed = amountText(format, debt ? agreedPayment(debt) : null);

  const form = useEntryForm({
    schema: quorumSchema,
    initial: { ...BLANK_QUORUM, proposedAmount: agreed },
    staysOpen: true,
    leaveQuestion: {
      title: t('quorum.leave.title'),
      text: t('quorum.leave.text'),
    },
    // After a save, the fields that have not changed since are needed too.
    draft: { form: 'decisions', debtId: debtId || undefined, alsoKeep: FIELDS },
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

  const suggest = useEffectEvent(() => form.suggest('proposedAmount', agreed));
  useEffect(() => suggest(), [debtId]);

  // A covered quorum is removed only when its debt is deleted, which leaves nothing to ask about.
  const inFront = useIsFocused();
  useLeaveGuard({
    ...form,
    hasUnsavedChanges: () => inFront && form.hasUnsavedChanges(),
  });

  return { ...form, saved };
}
