import { CommonActions, useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { draftKeyOf, editedIn } from '@/domain/forms/drafts';
import type { Draft } from '@/domain/records';
import { useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { ActionRow } from '../components/ActionRow';
import { acceptDraft } from '../components/form/useDraftOffer';
import { routeToDraft } from './draftRoutes';

interface Props {
  kept: Draft;
  under: Draft | undefined;
}

/** Leads back to a form that was half filled when the app was closed. */
export function UnfinishedEntry({ kept, under }: Props): ReactNode {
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
    <ActionRow
      icon={PencilLine}
      detail={debt?.creditor}
      title={
        edited
          ? t(`home.unfinishedEdit.${edited}`)
          : t(`home.unfinished.${key.form}`)
      }
      action={{ label: t('common.continue'), onPress: resume }}
    />
  );
}
