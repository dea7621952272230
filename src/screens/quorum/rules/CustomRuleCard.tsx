import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rule } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { deleteRule } from '@/store/quorum/rules';
import { SPACE } from '@/theme';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { useDialog } from '../../components/overlay/useDialog';
import { RuleSwitch } from './RuleSwitch';
import { useRuleSheet } from './useRuleSheet';

export function CustomRuleCard({ rule }: { rule: Rule }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const dialog = useDialog();
  const toast = useToast();
  const openSheet = useRuleSheet();

  async function askToDelete(): Promise<void> {
    const sure = await dialog.confirm({
      title: t('rules.delete.title'),
      text: t('rules.delete.text', { rule: rule.text }),
      yes: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      await dispatch(deleteRule(rule.id));
      toast(t('rules.delete.done'));
    }
  }

  return (
    <RowCard>
      <RuleSwitch rule={rule} />
      <View style={styles.actions}>
        <Button
          kind="link"
          icon={Pencil}
          label={t('common.edit')}
          name={`${t('common.edit')}: ${rule.text}`}
          onPress={() => openSheet(rule.id)}
        />
        <Button
          kind="link"
          icon={Trash}
          label={t('common.delete')}
          name={`${t('common.delete')}: ${rule.text}`}
          onPress={() => attempt(askToDelete)}
        />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
});
