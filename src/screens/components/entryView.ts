import type { ComponentType } from 'react';
import type { Debt, History } from '@/domain/records';

/** The sections of Debt detail, which are also the Timeline's filters. */
export type HistoryList = 'contacts' | 'evidence' | 'decisions' | 'payments';

export interface EntryRowProps<Entry> {
  entry: Entry;
  debt: Debt;
  history: History;
  /** It stands among rows of other kinds, so its title must line up with theirs. */
  mixed?: boolean;
  /** Opens the entry's editor. */
  onPress: () => void;
}

/** With no `entryId` the entry is new. Any draft under the same ids is offered back. */
export type OpenEditor = (debtId: string, entryId?: string) => unknown;

/** How screens show one kind of entry. `screens/history/views.ts` lists them. */
export interface EntryView<Entry> {
  list: HistoryList;
  Row: ComponentType<EntryRowProps<Entry>>;
  useEditor: () => OpenEditor;
}
