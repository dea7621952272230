import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FORMAT_NAMES, type Format } from '@/domain/export/formats';
import type { Ticks } from '@/domain/records/entryKind';
import { useWording } from '@/hooks/useWording';
import { Card } from '../components/Card';
import { Segments } from '../components/Segments';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';

interface Props {
  oneDebt: boolean;
  format: Format;
  onFormat: (format: Format) => void;
  ticks: Ticks;
  onTicks: (ticks: Ticks) => void;
}

export function ExportOptions({
  oneDebt,
  format,
  onFormat,
  ticks,
  onTicks,
}: Props): ReactNode {
  const { t } = useWording();
  const mayBeSent = oneDebt && format === 'pdf';
  return (
    <Card>
      <Segments
        label={t('export.screen.format')}
        options={FORMAT_NAMES.map(value => ({
          value,
          label: t(`export.screen.formats.${value}`),
        }))}
        value={format}
        onChange={onFormat}
      />
      <Text size="caption" ink="neutral">
        {t(`export.screen.about.${mayBeSent ? 'report' : format}`)}
      </Text>
      <View>
        {mayBeSent && (
          <Toggle
            kind="checkbox"
            label={t('export.screen.decisions')}
            hint={t('export.screen.decisionsHint')}
            value={ticks.decisions}
            onChange={decisions => onTicks({ ...ticks, decisions })}
          />
        )}
        <Toggle
          kind="checkbox"
          label={t('export.screen.notes')}
          hint={t(
            `export.screen.${format === 'csv' ? 'notesHintCsv' : 'notesHint'}`,
          )}
          value={ticks.notes}
          onChange={notes => onTicks({ ...ticks, notes })}
        />
        <Toggle
          kind="checkbox"
          label={t('export.screen.budget')}
          hint={t(
            `export.screen.${oneDebt ? 'budgetHintOneDebt' : 'budgetHint'}`,
          )}
          value={ticks.budget}
          onChange={budget => onTicks({ ...ticks, budget })}
        />
        {format === 'pdf' && (
          <Toggle
            kind="checkbox"
            label={t('evidence.exportTick')}
            value={ticks.evidence}
            onChange={evidence => onTicks({ ...ticks, evidence })}
          />
        )}
      </View>
    </Card>
  );
}
