import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasUnreadable } from '@/domain/ledger/figures';
import { ledgerOf } from '@/domain/ledger/replay';
import { inOneLine } from '@/helper/text';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { Text } from '../components/Text';
import { PaidBar } from './PaidBar';
import type { DebtWithHistory } from './Result';

const OTHERS = ['charges', 'credits'] as const;

export const hasLedgerSummary = ({ debt, history }: DebtWithHistory): boolean =>
  debt.paid > 0 ||
  OTHERS.some(table => history[table].records.length > 0) ||
  hasUnreadable(history);

/** A ledger's totals. They go on a `RowCard`. */
export function LedgerSummary({ debt, history }: DebtWithHistory): ReactNode {
  const { t, format } = useWording();
  const { totals } = ledgerOf(history);
  const sums = inOneLine(
    OTHERS.map(
      table =>
        totals[table] > 0 &&
        t(`ledger.${table}.total`, { amount: format.money(totals[table]) }),
    ),
  );

  return (
    <View style={styles.summary}>
      {debt.paid > 0 && <PaidBar debt={debt} />}
      {!!sums && (
        <Text size="caption" ink="neutral">
          {sums}
        </Text>
      )}
      {hasUnreadable(history) && (
        <Text size="caption" ink="caution">
          {t('ledger.unreadable.frozen')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm, paddingVertical: SPACE.sm },
});
