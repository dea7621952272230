import Camera from 'lucide-react-native/icons/camera';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, useTheme } from '@/theme';
import { Button } from '../../components/Button';
import type { HistoryList } from '../../components/entryView';
import { IconTile, type Glyph } from '../../components/Icon';
import { Columns } from '../../components/layout/Columns';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAddEntry } from '../../history/useAddEntry';

interface Props {
  debtId: string;
  list: HistoryList;
  icon: Glyph;
}

function AddAction({ debtId, list, icon }: Props): ReactNode {
  const action = useAddEntry(debtId, list);
  return useTheme().stacked ? (
    <Button kind="secondary" {...action} />
  ) : (
    <Touchable onPress={action.onPress} style={styles.action}>
      <IconTile solid of={icon} />
      <Text center size="caption">
        {action.label}
      </Text>
    </Touchable>
  );
}

export function AddActions({ debtId }: Pick<Props, 'debtId'>): ReactNode {
  return (
    <Columns>
      <AddAction debtId={debtId} list="contacts" icon={Phone} />
      <AddAction debtId={debtId} list="evidence" icon={Camera} />
      <AddAction debtId={debtId} list="payments" icon={HandCoins} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: SPACE.xs },
});
