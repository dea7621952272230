import { createAction, type Action } from '@reduxjs/toolkit';
import type { Change, History } from '@/domain/records';
import { closed, written } from '../actions';
import { applyChanges, deletesDebt } from '../applyChanges';

interface DebtHistory {
  debtId: string;
  history: History;
}

export const historyLoaded = createAction<DebtHistory>('histories/loaded');

/** Memory stays flat however many debts are opened. */
const KEPT = 4;

/** Whether an entry leaves this history or joins it. The history is then read again. */
function movesEntry(change: Change, { debtId, history }: DebtHistory): boolean {
  if (change.type !== 'update' || !('debtId' in change.fields)) {
    return false;
  }
  const rows = history[change.table as keyof History];
  const isHere = rows?.records.some(({ id }) => id === change.id);
  return !!rows && isHere !== (change.fields.debtId === debtId);
}

/** A change that names only a row's id may be to any debt's history. */
function mayConcern(change: Change, debtId: string): boolean {
  const row = 'record' in change ? change.record : change;
  return 'debtId' in row ? row.debtId === debtId : !('record' in change);
}

/** The histories of the debts opened last, newest first. */
export function histories(
  state: DebtHistory[] = [],
  action: Action,
): DebtHistory[] {
  if (historyLoaded.match(action)) {
    return [action.payload, ...state].slice(0, KEPT);
  }
  if (written.match(action)) {
    return state
      .filter(({ debtId }) => !deletesDebt(action.payload, debtId))
      .filter(held => !action.payload.some(change => movesEntry(change, held)))
      .map(({ debtId, history }) => {
        const own = action.payload.filter(change => mayConcern(change, debtId));
        return { debtId, history: applyChanges(history, own) };
      });
  }
  return closed.match(action) ? [] : state;
}
