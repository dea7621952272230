import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Debt } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDebts } from '@/store/selectors';
import { SIZE, SPACE, useTheme } from '@/theme';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Spread } from '../../components/layout/Spread';
import { useDialog } from '../../components/overlay/useDialog';
import { Text } from '../../components/Text';
import { useCallerPicker } from './useCallerPicker';

const SENTENCES = ['noAgreement', 'inWriting', 'whoIsIt'] as const;

/** Sentences that buy time and admit nothing. */
function useScript(): string[] {
  const { t } = useWording();
  return SENTENCES.map(sentence => t(`call.script.${sentence}`));
}

interface Props {
  debt: Debt | undefined;
  onCaller: (caller: { debtId: string | undefined }) => void;
}

function OtherCaller({ debt, onCaller }: Props): ReactNode {
  const { t } = useWording();
  const pickCaller = useCallerPicker();
  const debts = useAppSelector(state => selectDebts(state).length);
  // Beside the only debt there is one other answer, so it needs no picker.
  const onlyDebt = debts === 1 && !!debt;

  async function change(): Promise<void> {
    const caller = onlyDebt ? { debtId: undefined } : await pickCaller();
    if (caller) {
      onCaller(caller);
    }
  }

  const label = t(onlyDebt ? 'actions.someoneElse' : 'call.changeCaller');
  return debts > 0 && <Button kind="link" label={label} onPress={change} />;
}

export function ScriptCard(props: Props): ReactNode {
  const { t } = useWording();
  const { stacked } = useTheme();
  const otherCaller = <OtherCaller {...props} />;
  return (
    <Card style={styles.card}>
      <Spread style={styles.top}>
        <Text heading={2} bold={false} size="caption" ink="neutral">
          {t('call.youCanSay')}
        </Text>
        {!stacked && otherCaller}
      </Spread>
      {useScript().map(sentence => (
        <Text key={sentence} bold size="large">
          {sentence}
        </Text>
      ))}
      {stacked && props.debt && (
        <Text ink="neutral">{props.debt.creditor}</Text>
      )}
      {stacked && otherCaller}
    </Card>
  );
}

/** Stays above the keyboard, which has pushed the card out of view. */
export function ScriptStrip(): ReactNode {
  return (
    <Text bold size="caption" ink="brand">
      {useScript().join('\n')}
    </Text>
  );
}

/** For a screen with no room for the strip. */
export function ScriptLink(): ReactNode {
  const { t } = useWording();
  const dialog = useDialog();
  const text = useScript().join('\n\n');
  return (
    <Button
      kind="link"
      label={t('call.showScript')}
      onPress={() => dialog.tell({ title: t('call.youCanSay'), text })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  top: { minHeight: SIZE.touch, marginBottom: -SPACE.md },
});
