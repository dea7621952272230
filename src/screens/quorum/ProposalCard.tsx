import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SOURCES, type Debt } from '@/domain/records';
import { termsInForce } from '@/domain/schedule/due';
import { rateText } from '@/domain/schedule/words';
import { useWording } from '@/hooks/useWording';
import { SPACE, useTheme } from '@/theme';
import { Card } from '../components/Card';
import { AmountField } from '../components/form/AmountField';
import { CheckField, ChoiceField } from '../components/form/ChoiceField';
import { Columns } from '../components/layout/Columns';
import type { QuorumControl } from './useFindings';

const AMOUNTS = ['proposedAmount', 'availableFunds'] as const;

/** In a narrower field the label would wrap. */
const LABEL_WIDTH = 140;

interface Props {
  control: QuorumControl;
  debt: Debt | undefined;
}

export function ProposalCard({ control, debt }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const terms = debt && termsInForce(debt);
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
        hint={
          debt && terms?.standing === 'inWriting'
            ? t('agreement.named', {
                terms: rateText(debt.agreedAmount, terms.frequency, wording),
              })
            : undefined
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: 0 },
});
