import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '@/domain/time/days';
import { asShown, statusOf } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { useAppSelector, useToday } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { balanceDay } from '@/domain/ledger/overTime';
import { settledText } from '@/domain/ledger/words';
import { selectHistory } from '@/store/selectors';
import { AgreementLine } from '../../agreements/AgreementLine';
import { Card } from '../../components/Card';
import { Chip, StatusChip } from '../../components/Chip';
import { Columns } from '../../components/layout/Columns';
import { Spread } from '../../components/layout/Spread';
import { Text } from '../../components/Text';
import { PausedNotice } from '../../components/debt/PausedNotice';
import { FieldColumn } from './FieldColumn';
import { Notice } from '../../components/Notice';

/** The debt's status, with what is confirmed kept apart from what needs review. */
export function FiguresCard({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const toast = useToast();
  const today = useToday();
  const history = useAppSelector(state => selectHistory(state, debt.id));
  const column = {
    debt: asShown(debt),
    balanceOn: history && balanceDay(history),
  };

  return (
    <Card>
      <Spread style={styles.top}>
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
      {debt.settled && <Notice tone="good" text={settledText(debt, wording)} />}
      <Columns>
        <FieldColumn {...column} kind="confirmed" />
        <FieldColumn {...column} kind="needsReview" />
      </Columns>
      <AgreementLine debt={debt} />
      <PausedNotice debt={debt} onResumed={() => toast(t('detail.resumed'))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { rowGap: SPACE.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: SPACE.xs,
  },
});
