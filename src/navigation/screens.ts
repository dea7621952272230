// Every screen but Home, for the navigator's `getComponent`. Start-up then runs only the code that it shows.
import type { ComponentType } from 'react';

type GetScreen = () => ComponentType;

export const Setup: GetScreen = () =>
  require('@/screens/settings/SetupScreen').default;
export const Recovery: GetScreen = () =>
  require('@/screens/safety/recovery/RecoveryScreen').default;
export const Debts: GetScreen = () =>
  require('@/screens/debts/DebtsScreen').default;
export const Rules: GetScreen = () =>
  require('@/screens/quorum/rules/RulesScreen').default;
export const Settings: GetScreen = () =>
  require('@/screens/settings/SettingsScreen').default;
export const DebtForm: GetScreen = () =>
  require('@/screens/debts/form/DebtFormScreen').default;
export const DebtDetail: GetScreen = () =>
  require('@/screens/debts/detail/DebtDetailScreen').default;
export const Timeline: GetScreen = () =>
  require('@/screens/history/TimelineScreen').default;
export const EvidenceForm: GetScreen = () =>
  require('@/screens/evidence/EvidenceFormScreen').default;
export const Quorum: GetScreen = () =>
  require('@/screens/quorum/QuorumScreen').default;
export const Decision: GetScreen = () =>
  require('@/screens/quorum/DecisionScreen').default;
export const OnCall: GetScreen = () =>
  require('@/screens/contacts/onCall/OnCallScreen').default;
export const Plan: GetScreen = () =>
  require('@/screens/plan/PlanScreen').default;
export const Export: GetScreen = () =>
  require('@/screens/export/ExportScreen').default;
export const Import: GetScreen = () =>
  require('@/screens/import/ImportScreen').default;
export const Backup: GetScreen = () =>
  require('@/screens/safety/backup/BackupScreen').default;
export const Restore: GetScreen = () =>
  require('@/screens/safety/restore/RestoreScreen').default;
export const AppLock: GetScreen = () =>
  require('@/screens/safety/lock/AppLockScreen').default;
export const Language: GetScreen = () =>
  require('@/screens/settings/LanguageScreen').default;
export const Privacy: GetScreen = () =>
  require('@/screens/settings/PrivacyScreen').default;
