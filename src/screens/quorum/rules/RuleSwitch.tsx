import type { ReactNode } from 'react';
import { HIGH_PRESSURE, PRESSURE_DAYS } from '@/domain/quorum/checks';
import type { Rule } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { switchRule } from '@/store/quorum/rules';
import { Toggle } from '../../components/Toggle';

export function RuleSwitch({ rule }: { rule: Rule }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const words =
    rule.kind === 'custom'
      ? { label: rule.text }
      : {
          label: t(`terms.rule.${rule.kind}`),
          hint: t(`rules.looksFor.${rule.kind}`, {
            days: PRESSURE_DAYS,
            level: HIGH_PRESSURE,
          }),
        };
  return (
    <Toggle
      {...words}
      kind="switch"
      value={rule.enabled}
      onChange={enabled => attempt(() => dispatch(switchRule(rule, enabled)))}
    />
  );
}
