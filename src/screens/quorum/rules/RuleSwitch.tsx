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
  const { kind } = rule;
  const figures = { days: PRESSURE_DAYS, level: HIGH_PRESSURE };
  return (
    <Toggle
      label={kind === 'custom' ? rule.text : t(`terms.rule.${kind}`)}
      hint={
        kind === 'pressure' || kind === 'disputed'
          ? t(`rules.looksFor.${kind}`, figures)
          : undefined
      }
      kind="switch"
      value={rule.enabled}
      onChange={enabled => attempt(() => dispatch(switchRule(rule, enabled)))}
    />
  );
}
