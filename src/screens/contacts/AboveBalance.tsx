import type { ReactNode } from 'react';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { aboveBalance } from '@/domain/contacts/contacts';
import { aboveBalanceAt } from '@/domain/ledger/overTime';
import { excessText } from '@/domain/ledger/words';
import type { Debt, Minor } from '@/domain/records';
import type { Instant } from '@/domain/time/days';
import { instantOf } from '@/domain/time/localTime';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectHistory } from '@/store/selectors';
import type { FieldProps } from '../components/form/useField';
import { Text } from '../components/Text';

const REST_OF_MINUTE_MS = 59_999;

interface Props {
  debt: Debt;
  amount: Minor | null;
  /** When it was mentioned. Without this it is being said now. */
  at?: Instant;
}

/** Draws nothing unless the amount is above the confirmed balance of its time. */
export function AboveBalance({ debt, amount, at }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const history = useAppSelector(state => selectHistory(state, debt.id));

  function inWords(): string | false {
    if (at === undefined) {
      const above = aboveBalance(debt, amount);
      return (
        above > 0 && t('contact.aboveBalance', { amount: format.money(above) })
      );
    }
    return (
      !!history &&
      amount !== null &&
      excessText(aboveBalanceAt(debt, history, amount, at), wording)
    );
  }

  const text = inWords();
  return (
    !!text && (
      <Text size="caption" ink="caution">
        {text}
      </Text>
    )
  );
}

/** The same for a field, as it is typed. A form with a time keeps it in a field called `at`. */
export function TypedAboveBalance<Values extends FieldValues, Output>({
  debt,
  control,
  name,
}: FieldProps<Values, Output> & { debt: Debt }): ReactNode {
  const { format } = useWording();
  const parsed = format.amounts.parse(useWatch({ control, name }));
  const picked = useWatch({ control, name: 'at' as Path<Values> });
  const at = instantOf(picked ?? '') + REST_OF_MINUTE_MS;
  return (
    parsed.ok && (
      <AboveBalance
        debt={debt}
        amount={parsed.amount}
        at={Number.isNaN(at) ? undefined : at}
      />
    )
  );
}
