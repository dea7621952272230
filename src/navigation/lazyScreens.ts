// Every screen but Home, so that start-up runs only the code that it shows.
import { lazyScreen } from '@/screens/components/lazyScreen';

export const Setup = lazyScreen(() => import('@/screens/setup/SetupScreen'));
export const Recovery = lazyScreen(
  () => import('@/screens/recovery/RecoveryScreen'),
);
export const Debts = lazyScreen(() => import('@/screens/debts/DebtsScreen'));
export const Rules = lazyScreen(() => import('@/screens/rules/RulesScreen'));
export const Settings = lazyScreen(
  () => import('@/screens/settings/SettingsScreen'),
);
export const DebtForm = lazyScreen(
  () => import('@/screens/debtForm/DebtFormScreen'),
);
export const DebtDetail = lazyScreen(
  () => import('@/screens/debtDetail/DebtDetailScreen'),
);
export const DebtHistory = lazyScreen(
  () => import('@/screens/debtHistory/DebtHistoryScreen'),
);
export const EvidenceForm = lazyScreen(
  () => import('@/screens/evidence/EvidenceFormScreen'),
);
export const Photo = lazyScreen(() => import('@/screens/photo/PhotoScreen'));
export const Quorum = lazyScreen(() => import('@/screens/quorum/QuorumScreen'));
export const Decision = lazyScreen(
  () => import('@/screens/decision/DecisionScreen'),
);
export const OnCall = lazyScreen(() => import('@/screens/onCall/OnCallScreen'));
export const Plan = lazyScreen(() => import('@/screens/plan/PlanScreen'));
export const Export = lazyScreen(() => import('@/screens/export/ExportScreen'));
export const Import = lazyScreen(() => import('@/screens/import/ImportScreen'));
export const Backup = lazyScreen(() => import('@/screens/backup/BackupScreen'));
export const Restore = lazyScreen(
  () => import('@/screens/restore/RestoreScreen'),
);
export const AppLock = lazyScreen(
  () => import('@/screens/appLock/AppLockScreen'),
);
export const Language = lazyScreen(
  () => import('@/screens/language/LanguageScreen'),
);
export const Privacy = lazyScreen(
  () => import('@/screens/privacy/PrivacyScreen'),
);
