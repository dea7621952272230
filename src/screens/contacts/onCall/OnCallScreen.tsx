import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDebt } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import type { ScreenProps } from '../../components/screenProps';
import { useContactSheet } from '../useContactSheet';
import { AmountCard, type CallValues } from './AmountCard';
import { CallFigures } from './CallFigures';
import { CallNotes } from './CallNotes';
import { ScriptCard } from './ScriptCard';
import { useLogCall } from './useLogCall';

export default function OnCallScreen({
  navigation,
  route,
}: ScreenProps<'OnCall'>): ReactNode {
  const { debtId, resume } = route.params;
  const { t } = useWording();
  const debt = useDebt(debtId);
  const attempt = useAttempt();
  const logCall = useLogCall();
  const openSheet = useContactSheet();
  const form = useForm<CallValues>({ defaultValues: { amountMentioned: '' } });

  /** A logged call leads to its debt, and Back from there leads home. */
  function showLogged(savedTo: string | undefined): void {
    if (savedTo) {
      form.reset();
      navigation.replace('DebtDetail', { debtId: savedTo });
    }
  }

  const openDraft = useEffectEvent(() => openSheet({}).then(showLogged));
  useEffect(() => {
    if (resume) {
      openDraft();
    }
  }, [resume]);

  const log = (): Promise<void> =>
    logCall(debt?.id, form.getValues('amountMentioned')).then(showLogged);

  return (
    <Screen
      title={
        debt
          ? t('call.title', { creditor: debt.creditor })
          : t('actions.onACall')
      }
      footer={<Button label={t('call.log')} onPress={() => attempt(log)} />}
    >
      <ScriptCard debtId={debt?.id} onCaller={navigation.setParams} />
      {debt ? (
        <CallFigures debt={debt} />
      ) : (
        <Notice text={t('call.unknownCaller')} />
      )}
      <AmountCard debt={debt} form={form} />
      <CallNotes debt={debt} />
    </Screen>
  );
}
