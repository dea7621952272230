import type { ReactNode } from 'react';
import type { CallAnswers, CallValues } from '@/domain/contacts/callForm';
import type { Debt } from '@/domain/records';
import { useTheme } from '@/theme';
import { Card } from '../../components/Card';
import { DraftNotice } from '../../components/form/FormParts';
import type { EntryForm } from '../../components/form/useEntryForm';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { SaidFields } from '../form/SaidFields';
import { ScriptLink } from './Script';

export type CallForm = EntryForm<CallValues, CallAnswers>;

interface Props {
  debt: Debt | undefined;
  form: CallForm;
  onTyping: (typing: boolean) => void;
}

/** Holds what is noted until the call is logged, and asks before the screen is left with it. */
export function SaidCard({ form, ...rest }: Props): ReactNode {
  const { cardRoom, cramped } = useTheme();
  useLeaveGuard(form);
  return (
    <Card>
      <DraftNotice form={form} />
      <SaidFields {...rest} control={form.control} room={cardRoom}>
        {cramped && <ScriptLink />}
      </SaidFields>
    </Card>
  );
}
