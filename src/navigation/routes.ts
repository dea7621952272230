import type { NavigatorScreenParams } from '@react-navigation/native';
import type { EntryTable, ReviewField } from '@/domain/records';
import type { Format } from '@/domain/export/formats';
import type { HistoryList } from '@/screens/components/entryView';

export type TabRoutes = {
  Home: undefined;
  Debts: undefined;
  /** `resume` opens the sheet that a draft belongs to. */
  Rules: { resume?: { ruleId?: string } } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Setup: undefined;
  Recovery: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** A new debt leads on to its detail; an edit goes back. */
  DebtForm: { debtId?: string; focus?: ReviewField } | undefined;
  /** `resume` opens the editor that a draft belongs to. */
  DebtDetail: {
    debtId: string;
    resume?: { table: EntryTable; entryId?: string };
  };
  /** With no `list` it shows every kind of entry. */
  Timeline: { debtId: string; list?: HistoryList };
  EvidenceForm: {
    debtId: string;
    evidenceId?: string;
  };
  Quorum: { debtId?: string } | undefined;
  Decision: { debtId: string; decisionId: string };
  /** With no debt, the caller is someone else. `resume` opens the contact sheet on its draft. */
  OnCall: { debtId?: string; resume?: boolean };
  /** `edit` opens the form, and `add` the sheet that a draft belongs to. */
  Plan: { edit?: boolean; add?: 'income' | 'cost' } | undefined;
  Export: { debtId?: string; format?: Format } | undefined;
  Import: undefined;
  Backup: undefined;
  Restore: undefined;
  AppLock: undefined;
  Language: undefined;
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
