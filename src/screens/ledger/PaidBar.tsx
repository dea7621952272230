import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFlagged } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { FILL, SPACE } from '@/theme';
import { Bar } from '../components/Bar';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';

/** Paid against remaining. With no balance there is nothing to draw, so only the words show. */
export function PaidBar({ debt }: { debt: Debt }): ReactNode {
  const { t, format } = useWording();
  const { paid, overpaid, settled } = debt;
  const remaining = settled ? 0 : debt.confirmedBalance;
  const flagged = !settled && isFlagged(debt, 'confirmedBalance');

  function rest(): string {
    if (overpaid > 0) {
      return t('ledger.statement.overpaid', { amount: format.money(overpaid) });
    }
    if (settled || remaining === null) {
      return t(settled ? 'terms.status.settled' : 'payment.bar.noBalance');
    }
    return t(`payment.bar.${flagged ? 'flagged' : 'remaining'}`, {
      amount: format.money(remaining),
    });
  }

  return (
    <View style={styles.chart}>
      <Spread>
        <Text bold ink="good">
          {t('payment.bar.paid', { amount: format.money(paid) })}
        </Text>
        <Text ink={flagged ? 'caution' : 'neutral'}>{rest()}</Text>
      </Spread>
      {remaining !== null && (
        <Bar
          whole={paid + remaining}
          parts={[
            { amount: paid, color: FILL.good },
            { amount: flagged ? remaining : 0, color: FILL.caution },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
});
