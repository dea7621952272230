import type { Item } from '@/domain/ledger/items';
import type { LedgerEntries, LedgerTable } from '@/domain/records';
import type { EntryView } from '../components/entryView';
import { LedgerRow } from './LedgerRow';
import { useLedgerSheet } from './useLedgerSheet';

function viewOf<T extends LedgerTable>(table: T): EntryView<LedgerEntries[T]> {
  return {
    list: 'payments',
    Row: ({ entry, debt, history, onPress }) => (
      <LedgerRow
        item={{ table, entry } as Item}
        debt={debt}
        history={history}
        onPress={onPress}
      />
    ),
    useEditor() {
      const open = useLedgerSheet();
      return (debtId, entryId) => open({ form: table, debtId, entryId });
    },
  };
}

export const LEDGER_VIEWS = {
  statedBalances: viewOf('statedBalances'),
  statedDisputes: viewOf('statedDisputes'),
  charges: viewOf('charges'),
  payments: viewOf('payments'),
  credits: viewOf('credits'),
};
