import { useRoute, type RouteProp } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rule } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectRules } from '@/store/selectors';
import { SPACE } from '@/theme';
import { RowCard } from '../../components/Card';
import { ListScreen } from '../../components/layout/ListScreen';
import { UnreadableNotice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { CustomRuleCard } from './CustomRuleCard';
import { RuleSwitch } from './RuleSwitch';
import { useRuleSheet } from './useRuleSheet';

const idOf = ({ id }: Rule): string => id;
const isCustom = ({ kind }: Rule): boolean => kind === 'custom';

interface HeadingProps {
  group: 'builtIn' | 'custom';
  text: string;
}

function GroupHeading({ group, text }: HeadingProps): ReactNode {
  const { t } = useWording();
  return (
    <View style={[styles.heading, group === 'builtIn' && styles.inCard]}>
      <Text heading={2} size="body">
        {t(`rules.${group}.title`)}
      </Text>
      <Text size="caption" ink="neutral">
        {text}
      </Text>
    </View>
  );
}

type Route = RouteProp<{ Rules: { resume?: { ruleId?: string } } | undefined }>;

export default function RulesScreen(): ReactNode {
  const { t } = useWording();
  const openSheet = useRuleSheet();
  const rules = useAppSelector(selectRules);
  const unreadable = useAppSelector(state => state.records.rules.unreadable);
  const custom = useMemo(() => rules.filter(isCustom), [rules]);

  const resume = useRoute<Route>().params?.resume;
  const openDraft = useEffectEvent(() => openSheet(resume?.ruleId));
  useEffect(() => {
    if (resume) {
      openDraft();
    }
  }, [resume]);

  return (
    <ListScreen
      root
      title={t('tabs.Rules')}
      action={{ icon: Plus, label: t('rules.add'), onPress: () => openSheet() }}
      items={custom}
      keyOf={idOf}
      rowHeight={107}
      renderItem={rule => <CustomRuleCard rule={rule} />}
    >
      <RowCard>
        <GroupHeading group="builtIn" text={t('rules.builtIn.text')} />
        {rules
          .filter(rule => !isCustom(rule))
          .map(rule => (
            <RuleSwitch key={rule.id} rule={rule} />
          ))}
      </RowCard>
      <UnreadableNotice what="rules" count={unreadable} />
      <GroupHeading
        group="custom"
        text={t(custom.length > 0 ? 'rules.custom.text' : 'rules.custom.empty')}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  inCard: { paddingVertical: SPACE.sm },
});
