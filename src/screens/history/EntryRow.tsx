import type { ReactNode } from 'react';
import type { DatedEntry } from '@/domain/history/timeline';
import type { Debt, Entries, EntryTable, History } from '@/domain/records';
import type { EntryView } from '../components/entryView';
import { ENTRY_VIEWS } from './views';

interface Props<T extends EntryTable> {
  item: DatedEntry<T>;
  debt: Debt;
  history: History;
}

/** Give it the entry's id as its key: each kind's editor has hooks of its own. */
export function EntryRow<T extends EntryTable>({
  item,
  ...shared
}: Props<T>): ReactNode {
  const { Row, useEditor }: EntryView<Entries[T]> = ENTRY_VIEWS[item.table];
  const open = useEditor();
  const { entry } = item;
  return (
    <Row
      {...shared}
      entry={entry}
      onPress={() => open(entry.debtId, entry.id)}
    />
  );
}
