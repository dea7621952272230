import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { aboveBalance } from '@/domain/contacts/contacts';
import type { Debt, Minor } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import type { FieldProps } from '../components/form/useField';
import { Text } from '../components/Text';

interface Props {
  debt: Debt;
  amount: Minor | null;
}

/** Draws nothing unless the amount is above the confirmed balance. */
export function AboveBalance({ debt, amount }: Props): ReactNode {
  const { t, format } = useWording();
  const difference = aboveBalance(debt, amount);
  return (
    difference > 0 && (
      <Text size="caption" ink="caution">
        {t('contact.aboveBalance', { amount: format.money(difference) })}
      </Text>
    )
  );
}

/** The same for a field, as it is typed. */
export function TypedAboveBalance<Values extends FieldValues, Output>({
  debt,
  control,
  name,
}: FieldProps<Values, Output> & { debt: Debt }): ReactNode {
  const { format } = useWording();
  const parsed = format.amounts.parse(useWatch({ control, name }));
  return parsed.ok && <AboveBalance debt={debt} amount={parsed.amount} />;
}
