import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '@/domain/days';
import { statusOf } from '@/domain/debts';
import type { Debt } from '@/domain/records';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { resumeDebt } from '@/store/thunks/debts';
import { SPACE } from '@/theme';
import { Card } from '../components/Card';
import { Chip, StatusChip } from '../components/Chip';
import { Columns } from '../components/layout/Columns';
import { Spread } from '../components/layout/Spread';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { FieldColumn } from './FieldColumn';

/** The debt's status, with what is confirmed kept apart from what needs review. */
export function FiguresCard({ debt }: { debt: Debt }): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const today = useToday();
  const status = statusOf(debt, today);

  async function resume(): Promise<void> {
    await dispatch(resumeDebt(debt.id));
    toast(t('detail.resumed'));
  }

  return (
    <Card>
      <Spread style={styles.top}>
        <View style={styles.chips}>
          <StatusChip status={status} />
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
      <Columns>
        <FieldColumn debt={debt} kind="confirmed" />
        <FieldColumn debt={debt} kind="needsReview" />
      </Columns>
      {status === 'paused' && debt.pausedUntil !== null && (
        <Notice
          tone="neutral"
          icon={CirclePause}
          title={t('terms.pausedUntil', {
            date: format.shortDay(debt.pausedUntil, today),
          })}
          text={t('terms.pauseMeaning')}
          actions={[
            { label: t('detail.resume'), onPress: () => attempt(resume) },
          ]}
        />
      )}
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
