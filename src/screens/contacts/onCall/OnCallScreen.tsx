import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { callSchema } from '@/domain/contacts/callForm';
import { useDebt } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { Button } from '../../components/Button';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import type { ScreenProps } from '../../components/screenProps';
import { useContactSheet } from '../useContactSheet';
import { AmountCard } from './AmountCard';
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
  const { clock } = useServices();
  const form = useEntryForm({
    schema: callSchema,
    initial: { startedAt: clock.now(), amountMentioned: '' },
    draft: { form: 'call', debtId, alsoKeep: ['startedAt'] },
    leaveQuestion: { title: t('call.leave.title'), text: t('call.leave.text') },
  });

  /** A logged call leads to its debt, and Back from there leads home. */
  function showLogged(savedTo: string | undefined): void {
    if (savedTo) {
      navigation.replace('DebtDetail', { debtId: savedTo });
    }
  }

  const openDraft = useEffectEvent(() => openSheet({}).then(showLogged));
  useEffect(() => {
    if (resume) {
      openDraft();
    }
  }, [resume]);

  const log = (): Promise<void> => logCall(debt?.id, form).then(showLogged);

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
