import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { EntryTable } from '@/domain/records';
import { useHistory } from '@/hooks/useHistory';
import type { ScreenProps } from '../../components/screenProps';
import { ENTRY_VIEWS } from '../../history/views';

interface Props {
  debtId: string;
  table: EntryTable;
  entryId?: string;
}

/** Draws nothing. It opens the editor that a draft belongs to, once. */
export function ResumeDraft({ debtId, table, entryId }: Props): ReactNode {
  const navigation = useNavigation<ScreenProps<'DebtDetail'>['navigation']>();
  const openEditor = ENTRY_VIEWS[table].useEditor();
  const open = useEffectEvent(() => {
    navigation.setParams({ resume: undefined });
    openEditor(debtId, entryId);
  });
  const loaded = !!useHistory(debtId).history;
  useEffect(() => {
    if (loaded) {
      open();
    }
  }, [loaded]);
  return null;
}
