import { agreementShape, type Agreement } from './agreement';
import { attachmentShape, type Attachment } from './attachment';
import {
  contactShape,
  earlierCollectorShape,
  type Contact,
  type EarlierCollector,
} from './contact';
import { debtShape, type Debt } from './debt';
import { decisionShape, type Decision } from './decision';
import { evidenceShape, type Evidence } from './evidence';
import { LEDGER_SHAPES, type LedgerEntries } from './ledger';
import { planLineShape, type PlanLine } from './plan';
import { ruleShape, type Rule } from './rule';
import {
  deviceShape,
  settingsShape,
  type DeviceState,
  type Settings,
} from './settings';
import type { Shape } from './shape';
import {
  draftShape,
  reminderShape,
  type Draft,
  type Reminder,
} from './working';

/** The kinds of entry in a debt's history. Add one here, and the compiler names what it still needs. */
export interface Entries extends LedgerEntries {
  contacts: Contact;
  collectors: EarlierCollector;
  evidence: Evidence;
  decisions: Decision;
  agreements: Agreement;
}

export interface Tables extends Entries {
  settings: Settings;
  device: DeviceState;
  rules: Rule;
  planLines: PlanLine;
  debts: Debt;
  attachments: Attachment;
  reminders: Reminder;
  drafts: Draft;
}

export type EntryTable = keyof Entries;
export type Table = keyof Tables;

const ENTRY_SHAPES: { [T in EntryTable]: Shape<Entries[T]> } = {
  contacts: contactShape,
  collectors: earlierCollectorShape,
  evidence: evidenceShape,
  decisions: decisionShape,
  agreements: agreementShape,
  ...LEDGER_SHAPES,
};

/** Parents come before the tables that refer to them. */
export const SHAPES: { [T in Table]: Shape<Tables[T]> } = {
  settings: settingsShape,
  device: deviceShape,
  rules: ruleShape,
  planLines: planLineShape,
  debts: debtShape,
  ...ENTRY_SHAPES,
  attachments: attachmentShape,
  reminders: reminderShape,
  drafts: draftShape,
};

export const TABLES = Object.keys(SHAPES) as Table[];

export const ENTRY_TABLES = Object.keys(ENTRY_SHAPES) as EntryTable[];

/** Loaded one debt at a time, so that start-up does not grow with them. */
export const HISTORY_TABLES = [...ENTRY_TABLES, 'attachments'] as const;
export type HistoryTable = (typeof HISTORY_TABLES)[number];

/** The user's own record: what a backup holds and a restore replaces. */
export const USER_TABLES = [
  'settings',
  'rules',
  'planLines',
  'debts',
  ...HISTORY_TABLES,
] as const;
export type UserTable = (typeof USER_TABLES)[number];

/** The rows of a table that could be read, and how many could not. */
export interface Rows<R> {
  records: R[];
  unreadable: number;
}

export type RowsByTable<T extends Table> = { [K in T]: Rows<Tables[K]> };
export type History = RowsByTable<HistoryTable>;
export type Snapshot = RowsByTable<UserTable>;

export function emptyTables<T extends Table>(
  tables: readonly T[],
): RowsByTable<T> {
  const entries = tables.map(table => [table, { records: [], unreadable: 0 }]);
  return Object.fromEntries(entries);
}
