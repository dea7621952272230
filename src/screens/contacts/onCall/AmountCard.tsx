import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { Card } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { useDialog } from '../../components/overlay/useDialog';
import { TypedAboveBalance } from '../AboveBalance';

export interface CallValues {
  amountMentioned: string;
}

interface Props {
  debt: Debt | undefined;
  form: UseFormReturn<CallValues>;
}

const hasAmount = ({ amountMentioned }: CallValues): boolean =>
  amountMentioned.trim() !== '';

/** Holds the amount until the call is logged, and asks before the screen is left with one. */
export function AmountCard({ debt, form }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { control, getValues } = form;
  const typed = useWatch({ control, compute: hasAmount });

  const confirmLeaving = (): Promise<boolean> =>
    dialog.confirm({
      title: t('call.leave.title'),
      text: t('call.leave.text'),
      yes: t('common.discard'),
      no: t('fields.leave.stay'),
      destructive: true,
    });

  usePreventRemove(typed, async ({ data }) => {
    // A call that has just been logged leaves before the guard has been lifted.
    if (!hasAmount(getValues()) || (await confirmLeaving())) {
      navigation.dispatch(data.action);
    }
  });

  const field = { control, name: 'amountMentioned' } as const;
  return (
    <Card>
      <AmountField {...field} label={t('contact.amountMentioned')} />
      {debt && <TypedAboveBalance {...field} debt={debt} />}
    </Card>
  );
}
