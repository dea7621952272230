import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '@/domain/quorum/quorum';
import type { Wording } from '@/domain/wording';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { OUTCOME_LOOK } from './outcomeLook';

function summaryOf({ checks, ruleHits }: Verdict, { t }: Wording): string[] {
  const counts = [
    ['unknown', checks.filter(({ result }) => result === 'unknown').length],
    ['fail', checks.filter(({ result }) => result === 'fail').length],
    ['rules', ruleHits.length],
  ] as const;
  const facts = counts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`quorum.summary.${kind}`, { count }));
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
        {!stacked && <Icon of={icon} ink={tone} size={28} />}
        <View style={styles.words}>
          <Text heading={2} size="body" ink={tone}>
            {wording.t(`terms.outcome.${verdict.outcome}`)}
          </Text>
          <Text size="caption">
            {summaryOf(verdict, wording).join(stacked ? '\n' : ' · ')}
          </Text>
        </View>
      </View>
      {!!note && <Text size="caption">{note}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.sm, gap: SPACE.xs, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
