// Actions that more than one reducer follows.
import { createAction } from '@reduxjs/toolkit';
import type { Change, RowsByTable } from '@/domain/records';

/** The tables that are held whole. A debt's history loads when it is opened. */
export const HELD_TABLES = [
  'settings',
  'device',
  'rules',
  'debts',
  'reminders',
  'drafts',
] as const;
export type HeldRecords = RowsByTable<(typeof HELD_TABLES)[number]>;

/** The database was opened and read. */
export const loaded = createAction<HeldRecords>('database/loaded');

/** The database has accepted these changes. */
export const written = createAction<readonly Change[]>('database/written');

/** The database refused these changes to a debt, but they must hold until it is next opened. */
export const heldUnwritten = createAction<readonly Change[]>(
  'database/heldUnwritten',
);

/** The database is about to be opened afresh, so nothing read from it holds. */
export const closed = createAction('database/closed');
