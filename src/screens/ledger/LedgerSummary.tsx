import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasUnreadable } from '@/domain/ledger/figures';
import { ledgerOf } from '@/domain/ledger/replay';
import { inOneLine } from '@/helper/text';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { Button } from '../components/Button';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import { PaidBar } from './PaidBar';
import type { Account } from './Result';
import { useLedgerSheet } from './useLedgerSheet';

const OTHERS = [
  { table: 'charges', icon: CirclePlus },
  { table: 'credits', icon: CircleMinus },
] as const;

/** A ledger's totals, and the way to add the entries that are not payments. It goes on a `RowCard`. */
export function LedgerSummary({ debt, history }: Account): ReactNode {
  const { t, format } = useWording();
  const open = useLedgerSheet();
  const { totals } = ledgerOf(history);
  const sums = inOneLine(
    OTHERS.map(
      ({ table }) =>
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
      <Spread style={styles.actions}>
        {OTHERS.map(({ table, icon }) => (
          <Button
            key={table}
            kind="link"
            icon={icon}
            label={t(`ledger.${table}.add`)}
            onPress={() => open({ form: table, debtId: debt.id })}
          />
        ))}
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  // The links' touch targets are taller than their words, and may reach into the gaps.
  actions: { marginVertical: -SPACE.sm },
});
