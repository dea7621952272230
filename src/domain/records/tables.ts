import { debtShape, type Debt } from './debt';
import { decisionShape, type Decision } from './decision';
import {
  balanceChangeShape,
  contactShape,
  evidenceShape,
  paymentShape,
  type BalanceChange,
  type Contact,
  type Evidence,
  type Payment,
} from './history';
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

export interface Tables {
  settings: Settings;
  device: DeviceState;
  rules: Rule;
  planLines: PlanLine;
  debts: Debt;
  contacts: Contact;
  evidence: Evidence;
  decisions: Decision;
  payments: Payment;
  balanceChanges: BalanceChange;
  reminders: Reminder;
  drafts: Draft;
}

export type Table = keyof Tables;

/** Parents come before the tables that refer to them. */
export const SHAPES: { [T in Table]: Shape<Tables[T]> } = {
  settings: settingsShape,
  device: deviceShape,
  rules: ruleShape,
  planLines: planLineShape,
  debts: debtShape,
  contacts: contactShape,
  evidence: evidenceShape,
  decisions: decisionShape,
  payments: paymentShape,
  balanceChanges: balanceChangeShape,
  reminders: reminderShape,
  drafts: draftShape,
};

export const TABLES = Object.keys(SHAPES) as Table[];

/** Loaded one debt at a time, so that start-up does not grow with them. */
export const HISTORY_TABLES = [
  'contacts',
  'evidence',
  'decisions',
  'payments',
  'balanceChanges',
] as const;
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
