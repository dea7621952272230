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
import { useWording } from '@/hooks/useWording';
import { SPACE, type Tone } from '@/theme';
import { Button, type ButtonAction } from '../components/Button';
import { RowCard } from '../components/Card';
import { Chip } from '../components/Chip';
import type { Glyph } from '../components/Icon';
import { Row } from '../components/Row';
import { OUTCOME_LOOK } from './outcomeLook';

const RESULT_LOOK: Record<CheckResult, { icon: Glyph; tone: Tone }> = {
  pass: { icon: Tick, tone: 'good' },
  fail: { icon: X, tone: 'danger' },
  unknown: OUTCOME_LOOK.missing,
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
    const look = RESULT_LOOK[result];
    return (
      <View role="group" aria-label={`${title}: ${label}`}>
        <Row
          wordy
          {...look}
          title={title}
          detail={reason}
          aside={<Chip label={label} tone={look.tone} />}
        >
          {remedy && (
            <View style={styles.remedy}>
              <Button kind="link" {...remedy} />
            </View>
          )}
        </Row>
      </View>
    );
  },
);

interface Props {
  checks: readonly (Check | WaitingCheck)[];
  unit: MoneyUnit;
  remedies?: Remedies;
  /** The reason of the balance check would name an amount remaining. */
  settled?: boolean;
}

export function CheckList({
  checks,
  unit,
  remedies,
  settled,
}: Props): ReactNode {
  const wording = useWording();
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
  // The link's touch target is taller than its words, and may reach into the gaps.
  remedy: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
});
