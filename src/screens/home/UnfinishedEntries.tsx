import { CommonActions, useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { draftKeyOf, editedIn } from '@/domain/forms/drafts';
import type { Draft } from '@/domain/records';
import { useAppSelector, useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { acceptDraft } from '../components/form/useDraftOffer';
import { Notice } from '../components/Notice';
import { draftIdUnder, routeToDraft } from './draftRoutes';

interface Props {
  kept: Draft;
  under: Draft | undefined;
}

function UnfinishedEntry({ kept, under }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const key = draftKeyOf(kept);
  const debt = useDebt(key.debtId);
  const edited = editedIn(key);

  function resume(): void {
    acceptDraft(kept);
    if (under) {
      acceptDraft(under);
    }
    const [name, params] = routeToDraft(key);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <Notice
      icon={PencilLine}
      title={debt?.creditor}
      text={
        edited
          ? t(`home.unfinishedEdit.${edited}`)
          : t(`home.unfinished.${key.form}`)
      }
      actions={[{ label: t('common.continue'), onPress: resume }]}
    />
  );
}

/** Leads back to each form that was half filled when the app was closed. */
export function UnfinishedEntries(): ReactNode {
  const drafts = useAppSelector(state => state.records.drafts.records);
  const covered = drafts.map(draftIdUnder);
  return drafts.map(
    (draft, at) =>
      !covered.includes(draft.id) && (
        <UnfinishedEntry
          key={draft.id}
          kept={draft}
          under={drafts.find(({ id }) => id === covered[at])}
        />
      ),
  );
}
