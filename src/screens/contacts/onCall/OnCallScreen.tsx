import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { blankCall, callSchema } from '@/domain/contacts/callForm';
import { useDebt } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { CallAgreement } from '../../agreements/CallAgreement';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import type { ScreenProps } from '../../components/screenProps';
import { useContactSheet } from '../useContactSheet';
import { CallActions } from './CallActions';
import { CallFigures } from './CallFigures';
import { CallNotes } from './CallNotes';
import { SaidCard } from './SaidCard';
import { ScriptCard, ScriptStrip } from './Script';
import { useLogCall } from './useLogCall';

export default function OnCallScreen({
  navigation,
  route,
}: ScreenProps<'OnCall'>): ReactNode {
  const { debtId, resume } = route.params;
  const { t } = useWording();
  const debt = useDebt(debtId);
  const { stacked, cramped } = useTheme();
  const [typing, setTyping] = useState(false);
  const logCall = useLogCall();
  const openSheet = useContactSheet();
  const { clock } = useServices();
  const form = useEntryForm({
    schema: callSchema,
    initial: blankCall(clock.now()),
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

  const log = (missed: boolean): Promise<void> =>
    logCall(debt?.id, form, missed).then(showLogged);

  return (
    <Screen
      title={t('actions.onACall')}
      // With large text a long name would push the script out of view, so it follows the script.
      subtitle={stacked ? undefined : debt?.creditor}
      footer={
        <>
          {typing && !cramped && <ScriptStrip />}
          <CallActions key={debt?.id} debtId={debt?.id} onLog={log} />
        </>
      }
    >
      <ScriptCard debt={debt} onCaller={navigation.setParams} />
      {debt ? (
        <CallFigures debt={debt} />
      ) : (
        <Notice text={t('call.unknownCaller')} />
      )}
      {debt && <CallAgreement debt={debt} />}
      <SaidCard debt={debt} form={form} onTyping={setTyping} />
      <CallNotes debt={debt} />
    </Screen>
  );
}
