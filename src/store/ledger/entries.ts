import { v4 as uuid } from 'uuid';
import { dropDraft } from '@/domain/forms/drafts';
import { restated, type StatedDetails } from '@/domain/ledger/form';
import type { Item } from '@/domain/ledger/items';
import {
  blankMovement,
  openQuestions,
  propose,
  type MovementDetails,
} from '@/domain/ledger/movement';
import { onSchedule } from '@/domain/ledger/onSchedule';
import { ledgerOf } from '@/domain/ledger/replay';
import { saving } from '@/domain/ledger/stating';
import type {
  Debt,
  History,
  LedgerTable,
  MovementTable,
  StatedTable,
} from '@/domain/records';
import { removing } from '../entries';
import { currentDebt, queued, type Thunk } from '../job';
import { historyOf } from '../loadHistory';
import { Refusal } from '../refusal';
import { writeToDebt } from './writeToDebt';

/** Also the key of the form's draft. With no `entryId` the entry is new. */
export interface LedgerKey<T extends LedgerTable = LedgerTable> {
  form: T;
  debtId: string;
  entryId?: string;
}

function storedItem<T extends LedgerTable>(
  history: History,
  { entryId = '' }: LedgerKey<T>,
): Item<T> {
  const line = ledgerOf(history).lineOf.get(entryId);
  if (!line) {
    throw new Error('The entry no longer exists');
  }
  return line.item as Item<T>;
}

/** Records or edits a payment, charge or credit. Resolves with the debt as it then is. */
export const saveMovement = (
  key: LedgerKey<MovementTable>,
  details: MovementDetails,
): Thunk<Debt> =>
  queued(async job => {
    const { form, debtId, entryId } = key;
    const history = await historyOf(job, debtId);
    const ledger = ledgerOf(history);
    const start = entryId
      ? storedItem(history, key)
      : blankMovement(ledger, form, debtId, { now: job.now, newId: uuid });
    const { questions, ...proposed } = propose(
      { ledger, item: start, decisions: history.decisions.records },
      details,
    );
    if (openQuestions(questions, details).length > 0) {
      throw new Refusal(({ t }) => t('ledger.changedSince'));
    }
    const debt = currentDebt(job, debtId);
    const { item } = onSchedule(debt, history, proposed.item, details);
    return writeToDebt(job, debtId, [saving(item), dropDraft(key)]);
  });

export const editStated = (
  key: LedgerKey<StatedTable>,
  changed: Partial<StatedDetails>,
): Thunk<Debt> =>
  queued(async job => {
    const item = storedItem(await historyOf(job, key.debtId), key);
    const changes = [saving(restated(item, changed)), dropDraft(key)];
    return writeToDebt(job, key.debtId, changes);
  });

export const deleteLedgerEntry = ({ table, entry }: Item): Thunk<Debt> =>
  queued(async job =>
    writeToDebt(job, entry.debtId, await removing(job, table, entry)),
  );
