import type { ReactNode } from 'react';
import type { DatedEntry } from '@/domain/history/timeline';
import type { Debt, Entries, EntryTable, History } from '@/domain/records';
import { citation } from '@/domain/evidence/links';
import { dayOf } from '@/domain/time/days';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import type { EntryView } from '../components/entryView';
import { RowFootnote, RowWarning } from '../components/Row';
import { MissedCallsRow } from '../contacts/MissedCallsRow';
import { ENTRY_VIEWS } from './views';

interface Props<T extends EntryTable> {
  item: DatedEntry<T>;
  debt: Debt;
  history: History;
  mixed?: boolean;
}

/** Give it the entry's id as its key: each kind's editor has hooks of its own. */
export function EntryRow<T extends EntryTable>({
  item,
  ...shared
}: Props<T>): ReactNode {
  const { Row, useEditor }: EntryView<Entries[T]> = ENTRY_VIEWS[item.table];
  const open = useEditor();
  const wording = useWording();
  const { entry } = item;
  // No form accepts such a date, so the phone's clock was wrong then or is wrong now.
  const ahead = dayOf(item.at) > useToday();
  return (
    <RowFootnote value={citation(entry, shared.history, wording)}>
      <RowWarning value={ahead ? wording.t('common.datedAhead') : ''}>
        {item.missedCalls ? (
          <MissedCallsRow calls={item.missedCalls} open={open} />
        ) : (
          <Row
            {...shared}
            entry={entry}
            onPress={() => open(entry.debtId, entry.id)}
          />
        )}
      </RowWarning>
    </RowFootnote>
  );
}
