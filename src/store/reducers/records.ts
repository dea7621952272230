import type { Action } from '@reduxjs/toolkit';
import { emptyTables, remove } from '@/domain/records';
import {
  closed,
  HELD_TABLES,
  heldUnwritten,
  loaded,
  written,
  type HeldRecords,
} from '../actions';
import { applyChanges, deletesDebt } from '../applyChanges';

const NOTHING: HeldRecords = emptyTables(HELD_TABLES);

// Not a slice: Immer would walk and freeze every debt at start-up.
export function records(
  state: HeldRecords = NOTHING,
  action: Action,
): HeldRecords {
  if (loaded.match(action)) {
    return action.payload;
  }
  if (written.match(action)) {
    const cascade = (['reminders', 'drafts'] as const).flatMap(table =>
      state[table].records
        .filter(({ debtId }) => deletesDebt(action.payload, debtId))
        .map(({ id }) => remove(table, id)),
    );
    return applyChanges(state, [...cascade, ...action.payload]);
  }
  if (heldUnwritten.match(action)) {
    return applyChanges(state, action.payload);
  }
  return closed.match(action) ? NOTHING : state;
}
