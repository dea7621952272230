import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '@/domain/quorum/quorum';
import type { Wording } from '@/domain/wording';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { OUTCOME_LOOK } from './outcomeLook';

/** Names what stands in the way, since its row or warning may be out of view. */
function summaryOf({ checks, ruleHits }: Verdict, { t }: Wording): string[] {
  const facts = (['fail', 'unknown'] as const).flatMap(wanted => {
    const names = checks
      .filter(({ result }) => result === wanted)
      .map(({ key }) => t(`terms.check.${key}`));
    return names.length > 0
      ? t(`quorum.summary.${wanted}`, { checks: names.join(', ') })
      : [];
  });
  if (ruleHits.length > 0) {
    facts.push(
      ruleHits.length === 1
        ? t('quorum.summary.rule', { rule: t(`terms.rule.${ruleHits[0]}`) })
        : t('quorum.summary.rules', { count: ruleHits.length }),
    );
  }
  return facts.length > 0 ? facts : [t('quorum.summary.clear')];
}

interface Props {
  verdict: Verdict;
  /** What else to weigh beside the outcome. */
  note?: string;
}

export function OutcomeBanner({ verdict, note }: Props): ReactNode {
  const wording = useWording();
  const { colors, stacked } = useTheme();
  const { icon, tone } = OUTCOME_LOOK[verdict.outcome];
  return (
    <View style={[styles.banner, { backgroundColor: colors.tint[tone] }]}>
      <View style={styles.line}>
        {!stacked && <Icon of={icon} ink={tone} size={22} />}
        <Text heading={2} size="body" ink={tone}>
          {wording.t(`terms.outcome.${verdict.outcome}`)}
        </Text>
      </View>
      {summaryOf(verdict, wording).map(fact => (
        <Text key={fact} size="caption">
          {fact}
        </Text>
      ))}
      {!!note && (
        <Text size="caption" ink={tone}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.sm, gap: 2, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: 7 },
});
