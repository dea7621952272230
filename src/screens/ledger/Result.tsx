import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { hasUnreadable } from '@/domain/ledger/figures';
import { resultText } from '@/domain/ledger/words';
import type { Change, Debt, History } from '@/domain/records';
import type { Wording } from '@/domain/wording';
import { useWording } from '@/hooks/useWording';
import { applyChanges } from '@/store/applyChanges';
import { debtAfter } from '@/store/ledger/writeToDebt';
import { Notice } from '../components/Notice';

export interface DebtWithHistory {
  debt: Debt;
  history: History;
}

/** The figures that writing `changes` would leave. */
export function forecastText(
  { debt, history }: DebtWithHistory,
  changes: readonly Change[],
  wording: Wording,
): string {
  return hasUnreadable(history) && hasUnreadable(applyChanges(history, changes))
    ? wording.t('ledger.unreadable.frozen')
    : resultText(debt, debtAfter(debt, history, changes), wording);
}

export function Result({
  changes,
  ...account
}: DebtWithHistory & { changes: readonly Change[] }): ReactNode {
  const wording = useWording();
  return <Notice icon={Scale} text={forecastText(account, changes, wording)} />;
}
