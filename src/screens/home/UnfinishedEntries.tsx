import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { draftKeyOf, type DraftKey } from '@/domain/drafts';
import { useAppSelector, useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Notice } from '../components/Notice';

function UnfinishedEntry({ draft }: { draft: DraftKey }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { form, debtId, entryId } = draft;
  const debt = useDebt(debtId);

  function resume(): void {
    if (form === 'debt') {
      navigation.navigate('DebtForm', { debtId });
    } else if (!debtId) {
      navigation.navigate('OnCall', { resume: true });
    } else if (form === 'evidence') {
      navigation.navigate('EvidenceForm', { debtId, evidenceId: entryId });
    } else {
      navigation.navigate('DebtDetail', { debtId, resume: draft });
    }
  }

  return (
    <Notice
      icon={PencilLine}
      title={debt?.creditor}
      text={t(`home.unfinished.${form}`)}
      actions={[{ label: t('common.continue'), onPress: resume }]}
    />
  );
}

/** Leads back to each form that was half filled when the app was closed. */
export function UnfinishedEntries(): ReactNode {
  const drafts = useAppSelector(state => state.records.drafts.records);
  return drafts.map(draft => (
    <UnfinishedEntry key={draft.id} draft={draftKeyOf(draft)} />
  ));
}
