// Every screen but Home, so that start-up runs only the code that it shows.
import { lazyScreen } from '@/screens/components/lazyScreen';

export const Setup = lazyScreen(() => import('@/screens/settings/SetupScreen'));
export const Recovery = lazyScreen(
  () => import('@/screens/safety/recovery/RecoveryScreen'),
);
export const Debts = lazyScreen(() => import('@/screens/debts/DebtsScreen'));
export const Rules = lazyScreen(
  () => import('@/screens/quorum/rules/RulesScreen'),
);
export const Settings = lazyScreen(
  () => import('@/screens/settings/SettingsScreen'),
);
export const DebtForm = lazyScreen(
  () => import('@/screens/debts/form/DebtFormScreen'),
);
export const DebtDetail = lazyScreen(
  () => import('@/screens/debts/detail/DebtDetailScreen'),
);
export const Timeline = lazyScreen(
  () => import('@/screens/history/TimelineScreen'),
);
export const EvidenceForm = lazyScreen(
  () => import('@/screens/evidence/EvidenceFormScreen'),
);
export const Quorum = lazyScreen(() => import('@/screens/quorum/QuorumScreen'));
export const Decision = lazyScreen(
  () => import('@/screens/quorum/DecisionScreen'),
);
export const OnCall = lazyScreen(
  () => import('@/screens/contacts/onCall/OnCallScreen'),
);
export const Plan = lazyScreen(() => import('@/screens/plan/PlanScreen'));
export const Export = lazyScreen(() => import('@/screens/export/ExportScreen'));
export const Import = lazyScreen(() => import('@/screens/import/ImportScreen'));
export const Backup = lazyScreen(
  () => import('@/screens/safety/backup/BackupScreen'),
);
export const Restore = lazyScreen(
  () => import('@/screens/safety/restore/RestoreScreen'),
);
export const AppLock = lazyScreen(
  () => import('@/screens/safety/lock/AppLockScreen'),
);
export const Language = lazyScreen(
  () => import('@/screens/settings/LanguageScreen'),
);
export const Privacy = lazyScreen(
  () => import('@/screens/settings/PrivacyScreen'),
);
