import type { ReactNode } from 'react';
import { newestContactsFirst } from '@/domain/contacts/contacts';
import type { Instant } from '@/domain/time/days';
import { ledgerOf } from '@/domain/ledger/ledger';
import type { Debt, History } from '@/domain/records';
import { ContactRow } from '../contacts/ContactRow';
import { EvidenceRow } from '../evidence/EvidenceRow';
import { LedgerRow } from '../ledger/LedgerRow';
import { DecisionRow } from '../quorum/DecisionRow';

export const HISTORY_LISTS = [
  'contacts',
  'evidence',
  'decisions',
  'payments',
] as const;
export type HistoryList = (typeof HISTORY_LISTS)[number];

export interface ListProps {
  debt: Debt;
  history: History;
  list: HistoryList;
}

/** A row that is drawn only if it comes into view. */
interface ListRow {
  id: string;
  draw: () => ReactNode;
}

function entries<R extends { id: string }>(
  records: readonly R[],
  row: (record: R) => ReactNode,
): ListRow[] {
  return records.map(record => ({ id: record.id, draw: () => row(record) }));
}

function newestFirst<R extends { createdAt: Instant }>(records: R[]): R[] {
  return [...records].sort((a, b) => a.createdAt - b.createdAt).reverse();
}

/** The rows of one of a debt's lists, newest first. */
export function entriesOf({ debt, history, list }: ListProps): ListRow[] {
  const { contacts, evidence, decisions, payments, balanceChanges } = history;
  switch (list) {
    case 'contacts':
      return entries(newestContactsFirst(contacts.records), contact => (
        <ContactRow debt={debt} contact={contact} />
      ));
    case 'evidence':
      return entries(newestFirst(evidence.records), item => (
        <EvidenceRow evidence={item} />
      ));
    case 'decisions':
      return entries(newestFirst(decisions.records), decision => (
        <DecisionRow decision={decision} />
      ));
    case 'payments':
      return entries(
        ledgerOf(payments.records, balanceChanges.records),
        entry => <LedgerRow entry={entry} />,
      );
  }
}
