import type { ReactNode } from 'react';
import { debtsKnownAs } from '@/domain/contacts/callers';
import { canMerge, countMovable } from '@/domain/history/merge';
import type { Debt } from '@/domain/records';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { mergeDebt } from '@/store/moves';
import { MoveButton, type Move } from '../../components/debt/MoveButton';
import type { FormControls } from '../../components/form/useEntryForm';

interface Props {
  debt: Debt;
  form: FormControls;
  onMoved: (to: Debt) => void;
}

/** For a debt that was made by mistake, as when a new agency's call was logged under its own name. */
export function MergeDebt({ debt, ...rest }: Props): ReactNode {
  const { t } = useWording();
  const { history } = useHistory(debt.id);
  const { id, creditor, collector } = debt;

  function moveTo(to: Debt): Move {
    const isStranger = debtsKnownAs([to], collector || creditor).length === 0;
    return {
      effects: [t('move.debt.text', { creditor })],
      thunk: mergeDebt(id, to.id, false),
      variant: isStranger
        ? {
            label: t('move.debt.asCollector'),
            value: mergeDebt(id, to.id, true),
          }
        : undefined,
    };
  }

  return (
    history &&
    countMovable(history) > 0 &&
    canMerge(debt, history) && (
      <MoveButton
        {...rest}
        from={id}
        label={t('move.debt.action')}
        moveTo={moveTo}
      />
    )
  );
}
