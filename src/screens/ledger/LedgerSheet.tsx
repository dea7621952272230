import type { ReactNode } from 'react';
import { isMovement, type Item } from '@/domain/ledger/items';
import type { LedgerEntry, MovementTable } from '@/domain/records';
import { useDebt } from '@/hooks/store';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import type { LedgerKey } from '@/store/ledger/entries';
import { useStoredEntry } from '../components/form/useStoredEntry';
import { Loading } from '../components/Loading';
import { UnreadableNotice } from '../components/Notice';
import { Sheet } from '../components/overlay/Sheet';
import { MovementForm, type Suggestion } from './MovementForm';
import { StatedForm } from './StatedForm';

export type LedgerOptions = LedgerKey & Suggestion;

interface Props extends LedgerOptions {
  onClose: (saved?: boolean) => void;
}

/** Loads the debt's history, and then shows the form for one entry of its ledger. */
export function LedgerSheet({
  form: table,
  debtId,
  entryId,
  onClose,
  ...suggestion
}: Props): ReactNode {
  const { t } = useWording();
  const debt = useDebt(debtId);
  const { history, ...reading } = useHistory(debtId);
  const { entry, placeholder } = useStoredEntry<LedgerEntry>(
    { form: table, debtId, entryId },
    rows => rows[table],
  );
  // Only the Debt form states a new figure.
  const adding = table as MovementTable;
  const title = t(entryId ? `ledger.${table}.edit` : `ledger.${adding}.add`);

  if (!debt || !history || placeholder) {
    return (
      <Sheet title={title} onClose={() => onClose()}>
        {debt ? (
          (placeholder ?? <Loading {...reading} />)
        ) : (
          <UnreadableNotice what="debts" count={1} />
        )}
      </Sheet>
    );
  }
  const frame = { title, debt, history, onClose };
  const stored = entry && ({ table, entry } as Item);
  return !stored || isMovement(stored) ? (
    <MovementForm {...frame} {...suggestion} table={adding} stored={stored} />
  ) : (
    <StatedForm {...frame} stored={stored} />
  );
}
