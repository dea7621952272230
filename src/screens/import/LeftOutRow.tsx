import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { excerpt } from '@/domain/import/cells';
import { lacksName, type ImportRow } from '@/domain/import/entries';
import { inOneLine } from '@/helper/text';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { Card } from '../components/Card';
import { Chip } from '../components/Chip';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';

interface Props {
  row: ImportRow;
  /** Where it is in the file. */
  place: string;
}

/** A row without a name, which can't be imported. */
export const LeftOutRow = memo(({ row, place }: Props): ReactNode => {
  const { t } = useWording();
  const isOwed = lacksName(row);
  return (
    <Card style={styles.card}>
      <Spread>
        <Text>{place}</Text>
        <Chip
          tone={isOwed ? 'danger' : 'neutral'}
          label={t(`import.preview.${isOwed ? 'noName' : 'skipped'}`)}
        />
      </Spread>
      <Text size="caption" ink="neutral">
        {excerpt(inOneLine(row.cells.map(excerpt)))}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
