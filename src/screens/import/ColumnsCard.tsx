import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { excerpt } from '@/domain/import/cells';
import {
  fieldAt,
  FIELDS,
  ONLY_IN_OWN_EXPORT,
  withColumn,
  type Columns,
} from '@/domain/import/fields';
import type { Sheet } from '@/domain/import/sheet';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { RowCard } from '../components/Card';
import { Chip } from '../components/Chip';
import { usePicker } from '../components/overlay/usePicker';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { fieldLabel } from './fieldLabel';

interface Props {
  sheet: Sheet;
  /** One for each column. */
  names: string[];
  columns: Columns;
  onChange: (columns: Columns) => void;
}

const CHOICES = [
  'unused',
  ...FIELDS.filter(field => !ONLY_IN_OWN_EXPORT.includes(field)),
] as const;

/** The file's columns, each with the field that it fills. Unused ones share a row until it is tapped. */
export const ColumnsCard = memo(
  ({ sheet, names, columns, onChange }: Props): ReactNode => {
    const { t } = useWording();
    const pick = usePicker();
    const hasHeadings = sheet.source !== 'noHeadings';
    const [showsAll, setShowsAll] = useState(
      !hasHeadings ||
        columns.creditor === undefined ||
        (columns.confirmedBalance ?? columns.totalPaid) === undefined,
    );

    const all = useMemo(
      () =>
        sheet.headings.flatMap((heading, column) => {
          const sample = sheet.rows.find(row => !row.role && row.cells[column])
            ?.cells[column];
          return heading || sample
            ? { column, name: names[column], sample }
            : [];
        }),
      [sheet, names],
    );
    const unmatched = all.filter(
      ({ column }) =>
        !fieldAt(sheet.readings[0], column) && !fieldAt(columns, column),
    );
    const folded = showsAll || unmatched.length < 2 ? [] : unmatched;

    async function change(column: number, title: string): Promise<void> {
      const picked = await pick({
        title,
        chosen: fieldAt(columns, column) ?? 'unused',
        options: CHOICES.map(value => ({
          value,
          label:
            value === 'unused'
              ? t('import.columns.unused')
              : fieldLabel(t, value),
        })),
      });
      if (picked) {
        onChange(
          withColumn(columns, column, picked === 'unused' ? undefined : picked),
        );
      }
    }

    return (
      <RowCard>
        <View style={styles.heading}>
          <Text heading={2} size="body">
            {t('import.columns.title')}
          </Text>
          <Text size="caption" ink={hasHeadings ? 'neutral' : 'caution'}>
            {t(
              hasHeadings
                ? 'import.columns.matched'
                : 'import.columns.noHeadings',
            )}
          </Text>
        </View>
        {all
          .filter(one => !folded.includes(one))
          .map(({ column, name, sample = '' }) => {
            const field = fieldAt(columns, column);
            return (
              <Row
                key={column}
                chevron
                title={name}
                detail={excerpt(sample)}
                aside={
                  <Chip
                    tone={field ? 'brand' : 'neutral'}
                    label={
                      field ? fieldLabel(t, field) : t('import.columns.unused')
                    }
                  />
                }
                onPress={() => change(column, name)}
              />
            );
          })}
        {folded.length > 0 && (
          <Row
            chevron
            title={t('import.columns.others', { count: folded.length })}
            detail={folded.map(({ name }) => name).join(' · ')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowCard>
    );
  },
);

const styles = StyleSheet.create({
  heading: { gap: 2, paddingVertical: SPACE.sm },
});
