import { createAction, type Action } from '@reduxjs/toolkit';
import type { History } from '@/domain/records';
import { closed, written } from '../actions';
import { applyChanges, deletesDebt } from '../applyChanges';

interface DebtHistory {
  debtId: string;
  history: History;
}

export const historyLoaded = createAction<DebtHistory>('histories/loaded');

/** Memory stays flat however many debts are opened. */
const KEPT = 4;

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
      .map(({ debtId, history }) => {
        const own = action.payload.filter(
          change =>
            !('record' in change) ||
            ('debtId' in change.record && change.record.debtId === debtId),
        );
        return { debtId, history: applyChanges(history, own) };
      });
  }
  return closed.match(action) ? [] : state;
}
