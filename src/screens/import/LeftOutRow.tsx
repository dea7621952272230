import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LeftOutEntry } from '@/domain/import/entries';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { Card } from '../components/Card';
import { Chip } from '../components/Chip';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';

/** A row that will not be imported: its line, how it starts, and why. */
export const LeftOutRow = memo(
  ({ entry }: { entry: LeftOutEntry }): ReactNode => {
    const { t } = useWording();
    const skipped = entry.type === 'skipped';
    return (
      <Card style={styles.card}>
        <Spread>
          <Text bold={!skipped}>
            {t('import.preview.line', { line: entry.line })}
          </Text>
          <Chip
            tone={skipped ? 'neutral' : 'danger'}
            label={t(
              skipped ? 'import.skipped.label' : 'import.preview.notRead',
            )}
          />
        </Spread>
        <Text size="caption" ink="neutral">
          {entry.text}
        </Text>
        {entry.reasons.map(reason => (
          <Text key={reason} size={skipped ? 'caption' : 'small'}>
            {reason}
          </Text>
        ))}
      </Card>
    );
  },
);

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
