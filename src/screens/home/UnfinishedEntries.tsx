import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { draftKeyOf } from '@/domain/forms/drafts';
import type { Draft } from '@/domain/records';
import { useAppSelector, useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { acceptDraft } from '../components/form/useDraftOffer';
import { Notice } from '../components/Notice';

function UnfinishedEntry({ kept }: { kept: Draft }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { form, debtId, entryId } = draftKeyOf(kept);
  const debt = useDebt(debtId);

  function resume(): void {
    acceptDraft(kept);
    if (form === 'debt') {
      navigation.navigate('DebtForm', { debtId });
    } else if (!debtId) {
      navigation.navigate('OnCall', { resume: true });
    } else {
      navigation.navigate('DebtDetail', {
        debtId,
        resume: { table: form, entryId },
      });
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
  return drafts.map(draft => <UnfinishedEntry key={draft.id} kept={draft} />);
}
