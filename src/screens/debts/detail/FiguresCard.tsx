import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '@/domain/time/days';
import { asShown, statusOf } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { balanceDay } from '@/domain/ledger/overTime';
import { settledText } from '@/domain/ledger/words';
import { selectHistory } from '@/store/selectors';
import { AgreementLine } from '../../agreements/AgreementLine';
import { DueLines } from '../../agreements/DueLines';
import { Card } from '../../components/Card';
import { Chip, StatusChip } from '../../components/Chip';
import { Later } from '../../components/layout/Later';
import { Spread } from '../../components/layout/Spread';
import { Text } from '../../components/Text';
import { FieldColumns } from './FieldColumns';
import { Notice } from '../../components/Notice';

/** The debt's status, its figures and its next payment. */
export function FiguresCard({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const history = useAppSelector(state => selectHistory(state, debt.id));

  return (
    <Card style={styles.card}>
      <Spread style={[styles.part, styles.top]}>
        <View style={styles.chips}>
          <StatusChip status={statusOf(debt, today)} />
          {debt.priority && (
            <Chip label={t('terms.field.priority')} tone="neutral" />
          )}
        </View>
        <Text size="caption" ink="neutral">
          {t('detail.updated', {
            date: format.shortDay(dayOf(debt.updatedAt), today),
          })}
        </Text>
      </Spread>
      {debt.settled && (
        <Notice
          tone="good"
          title={settledText(debt, wording)}
          text={t('detail.settledMeaning')}
          style={styles.part}
        />
      )}
      <View style={styles.part}>
        <FieldColumns
          debt={asShown(debt)}
          balanceOn={history && balanceDay(history)}
        />
      </View>
      <Later>
        <DueLines debt={debt} />
        <AgreementLine debt={debt} />
      </Later>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The rows at the foot bring their own padding.
  card: { gap: 0, paddingBottom: SPACE.xs },
  part: { marginBottom: SPACE.sm },
  top: { rowGap: SPACE.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: SPACE.xs,
  },
});
