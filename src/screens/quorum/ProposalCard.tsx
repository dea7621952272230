import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SOURCES } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { SPACE, useTheme } from '@/theme';
import { Card } from '../components/Card';
import { AmountField } from '../components/form/AmountField';
import { CheckField, ChoiceField } from '../components/form/ChoiceField';
import { PickField } from '../components/form/PickField';
import { Columns } from '../components/layout/Columns';
import type { QuorumControl } from './useFindings';

const AMOUNTS = ['proposedAmount', 'availableFunds'] as const;

/** In a narrower field the label would wrap. */
const LABEL_WIDTH = 140;

interface Props {
  control: QuorumControl;
  creditor: string;
  onPickDebt: () => void;
}

export function ProposalCard({
  control,
  creditor,
  onPickDebt,
}: Props): ReactNode {
  const { t } = useWording();
  const { scale, cardRoom } = useTheme();
  const half = (cardRoom - SPACE.sm) / 2;
  const sideBySide = half >= LABEL_WIDTH * scale;
  const amounts = AMOUNTS.map(name => (
    <AmountField
      key={name}
      control={control}
      name={name}
      label={t(`quorum.${name}`)}
      room={sideBySide ? half : cardRoom}
    />
  ));
  return (
    <Card style={styles.card}>
      <PickField
        label={t('quorum.debt')}
        text={creditor}
        onPress={onPickDebt}
      />
      {sideBySide ? <Columns>{amounts}</Columns> : amounts}
      <ChoiceField
        control={control}
        name="source"
        label={t('quorum.source')}
        options={SOURCES.map(value => ({
          value,
          label: t(`terms.source.${value}`),
        }))}
      />
      <CheckField
        control={control}
        name="agreedInWriting"
        label={t('quorum.agreedInWriting')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: 0 },
});
