import {
  ENTRY_TABLES,
  type Debt,
  type Entries,
  type EntryTable,
  type History,
} from '@/domain/records';
import { agreementView } from '../agreements/view';
import type { EntryView, HistoryList } from '../components/entryView';
import { collectorView, contactView } from '../contacts/view';
import { evidenceView } from '../evidence/view';
import { LEDGER_VIEWS } from '../ledger/view';
import { decisionView } from '../quorum/view';

/** Lists and waiting drafts reach an entry's row and editor only through this table. */
export const ENTRY_VIEWS: { [T in EntryTable]: EntryView<Entries[T]> } = {
  contacts: contactView,
  collectors: collectorView,
  evidence: evidenceView,
  decisions: decisionView,
  agreements: agreementView,
  ...LEDGER_VIEWS,
};

export interface ListProps {
  debt: Debt;
  history: History;
  list: HistoryList;
}

export const tablesOf = (list: HistoryList): EntryTable[] =>
  ENTRY_TABLES.filter(table => ENTRY_VIEWS[table].list === list);
