import Tick from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WaitingCheck } from '@/domain/quorum/quorum';
import { describeReason } from '@/domain/quorum/reasons';
import type {
  Check,
  CheckKey,
  CheckResult,
  MoneyUnit,
  Reason,
} from '@/domain/records';
import type { Wording } from '@/domain/wording';
import { useWording } from '@/hooks/useWording';
import { SPACE, useTheme, type Tone } from '@/theme';
import { Button, type ButtonAction } from '../components/Button';
import { RowCard } from '../components/Card';
import { IconTile, type Glyph } from '../components/Icon';
import { atLeast, Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import { OUTCOME_LOOK } from './outcomeLook';

const RESULT_LOOK: Record<CheckResult, { icon: Glyph; tone: Tone }> = {
  pass: { icon: Tick, tone: 'good' },
  fail: { icon: X, tone: 'danger' },
  // Not blue, which in a row is kept for what can be pressed.
  unknown: { ...OUTCOME_LOOK.missing, tone: 'neutral' },
};

/** For each thing that can leave a check unknown, the action that supplies it. */
export type Remedies = Partial<
  Record<Reason['code'] | WaitingCheck['waitsFor'], ButtonAction>
>;

interface RowProps {
  name: CheckKey;
  result: CheckResult;
  reason: string;
  remedy?: ButtonAction;
}

const CheckRow = memo(
  ({ name, result, reason, remedy }: RowProps): ReactNode => {
    const { t } = useWording();
    const title = t(`terms.check.${name}`);
    const label = t(`terms.result.${result}`);
    const { icon, tone } = RESULT_LOOK[result];
    const { stacked } = useTheme();
    const words = atLeast(stacked ? '100%' : '50%');
    return (
      <View role="group" aria-label={`${title}: ${label}`} style={styles.row}>
        {!stacked && <IconTile of={icon} tone={tone} />}
        <View style={styles.body}>
          <Spread>
            <Text style={words}>{title}</Text>
            <Text bold size="caption" ink={tone}>
              {label}
            </Text>
          </Spread>
          <Spread>
            <Text size="caption" ink="neutral" style={words}>
              {reason}
            </Text>
            {remedy && (
              <View style={stacked ? words : styles.remedy}>
                <Button kind="link" {...remedy} />
              </View>
            )}
          </Spread>
        </View>
      </View>
    );
  },
);

interface Props {
  checks: readonly (Check | WaitingCheck)[];
  unit: MoneyUnit;
  /** A saved decision is read later, so its dates need their year. */
  wording: Wording;
  remedies?: Remedies;
  /** The reason of the balance check would name an amount remaining. */
  settled?: boolean;
}

export function CheckList({
  checks,
  unit,
  wording,
  remedies,
  settled,
}: Props): ReactNode {
  const reasonOf = ({ key, reason }: Check): string =>
    settled && key === 'confirmedBalance'
      ? wording.t('call.settled')
      : describeReason(reason, unit, wording);
  return (
    <RowCard>
      {checks.map(check => {
        const waiting = 'waitsFor' in check;
        return (
          <CheckRow
            key={check.key}
            name={check.key}
            result={check.result}
            reason={
              waiting
                ? wording.t(`quorum.waitsFor.${check.waitsFor}`)
                : reasonOf(check)
            }
            remedy={remedies?.[waiting ? check.waitsFor : check.reason.code]}
          />
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 6,
  },
  body: { flex: 1 },
  // The link's touch target is taller than its words, and may reach into the gaps.
  remedy: { marginVertical: -SPACE.md },
});
