import FolderInput from 'lucide-react-native/icons/folder-input';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import type { Thunk } from '@/store/job';
import { selectDebts } from '@/store/selectors';
import { Button } from '../Button';
import type { FormControls } from '../form/useEntryForm';
import { ErrorNotice } from '../Notice';
import { useDialog } from '../overlay/useDialog';
import { usePicker } from '../overlay/usePicker';
import { debtOptions } from './debtOptions';

export interface Move {
  /** What will happen, a sentence each. */
  effects: (string | false)[];
  thunk: Thunk;
  /** A second way to make the move. */
  variant?: { label: string; value: Thunk };
}

interface Props {
  from: string;
  form: FormControls;
  label?: string;
  moveTo: (debt: Debt) => Move;
  onMoved: (debt: Debt) => void;
}

/** Ends a form by moving what it edits to another debt. Draws nothing when there is no other. */
export function MoveButton({
  from,
  form,
  label,
  moveTo,
  onMoved,
}: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const debts = useAppSelector(selectDebts);
  const dispatch = useAppDispatch();
  const { attempt, failure } = useInlineAttempt();
  const pick = usePicker();
  const dialog = useDialog();
  const toast = useToast();

  async function askAndMove(): Promise<void> {
    const others = debts.filter(({ id }) => id !== from);
    const picked = await pick({
      title: t('move.which'),
      options: debtOptions(others, wording),
    });
    const debt = others.find(({ id }) => id === picked);
    if (!debt) {
      return;
    }
    const { creditor } = debt;
    const { effects, thunk, variant } = moveTo(debt);
    const chosen = await dialog.ask<Thunk | null>({
      title: t('move.question', { creditor }),
      text: [...effects, form.hasUnsavedChanges() && t('move.unsaved')]
        .filter(Boolean)
        .join(' '),
      answers: [
        { label: t('move.confirm'), value: thunk, kind: 'primary' },
        ...(variant ? [variant] : []),
        { label: t('common.cancel'), value: null },
      ],
    });
    if (chosen) {
      await dispatch(chosen);
      form.end();
      toast(t('move.done', { creditor }));
      onMoved(debt);
    }
  }

  return (
    debts.length > 1 && (
      <>
        <ErrorNotice text={failure} />
        <Button
          kind="secondary"
          icon={FolderInput}
          label={label ?? t('move.action')}
          onPress={() => attempt(askAndMove)}
        />
      </>
    )
  );
}
