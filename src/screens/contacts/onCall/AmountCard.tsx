import type { ReactNode } from 'react';
import type { CallAnswers, CallValues } from '@/domain/contacts/callForm';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { Card } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { DraftNotice } from '../../components/form/FormParts';
import type { EntryForm } from '../../components/form/useEntryForm';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { TypedAboveBalance } from '../AboveBalance';

export type CallForm = EntryForm<CallValues, CallAnswers>;

interface Props {
  debt: Debt | undefined;
  form: CallForm;
}

/** Holds the amount until the call is logged, and asks before the screen is left with one. */
export function AmountCard({ debt, form }: Props): ReactNode {
  const { t } = useWording();
  useLeaveGuard(form);
  const field = { control: form.control, name: 'amountMentioned' } as const;
  return (
    <Card>
      <DraftNotice form={form} />
      <AmountField {...field} label={t('contact.amountMentioned')} />
      {debt && <TypedAboveBalance {...field} debt={debt} />}
    </Card>
  );
}
