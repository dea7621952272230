import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDebts } from '@/store/selectors';
import { SIZE, SPACE, useTheme } from '@/theme';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Spread } from '../../components/layout/Spread';
import { Text } from '../../components/Text';
import { useCallerPicker } from './useCallerPicker';

const SENTENCES = ['noAgreement', 'inWriting', 'whoIsIt'] as const;

interface Props {
  debtId: string | undefined;
  onCaller: (caller: { debtId: string | undefined }) => void;
}

function OtherCaller({ debtId, onCaller }: Props): ReactNode {
  const { t } = useWording();
  const pickCaller = useCallerPicker();
  const debts = useAppSelector(state => selectDebts(state).length);
  // Beside the only debt there is one other answer, so it needs no picker.
  const onlyDebt = debts === 1 && !!debtId;

  async function change(): Promise<void> {
    const caller = onlyDebt ? { debtId: undefined } : await pickCaller();
    if (caller) {
      onCaller(caller);
    }
  }

  const label = t(onlyDebt ? 'actions.someoneElse' : 'call.changeCaller');
  return debts > 0 && <Button kind="link" label={label} onPress={change} />;
}

/** Sentences that buy time and admit nothing. */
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
      {SENTENCES.map(sentence => (
        <Text key={sentence} bold size="large">
          {t(`call.script.${sentence}`)}
        </Text>
      ))}
      {stacked && otherCaller}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  top: { minHeight: SIZE.touch, marginBottom: -SPACE.md },
});
