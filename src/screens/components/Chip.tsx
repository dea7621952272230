import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Status } from '@/domain/records/debtState';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, useTheme, type Tone } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
}

export function Chip({ label, tone }: Props): ReactNode {
  const backgroundColor = useTheme().colors.tint[tone];
  return (
    <Text
      bold
      size="caption"
      ink={tone}
      style={[styles.chip, { backgroundColor }]}
    >
      {label}
    </Text>
  );
}

const STATUS_TONES: Record<Status, Tone> = {
  active: 'brand',
  review: 'caution',
  paused: 'neutral',
  settled: 'good',
};

export function StatusChip({ status }: { status: Status }): ReactNode {
  const { t } = useWording();
  return (
    <Chip label={t(`terms.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 0,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
});
