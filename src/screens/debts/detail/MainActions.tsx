import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Debt } from '@/domain/records';
import { closingStep } from '@/domain/schedule/due';
import { useWording } from '@/hooks/useWording';
import { SPACE, themedStyles, useTheme } from '@/theme';
import { Button, type ButtonAction } from '../../components/Button';
import { useSettle } from '../../components/debt/useSettle';
import { IconTile, type Glyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAddEntry } from '../../history/useAddEntry';

function Action({
  icon,
  ...action
}: ButtonAction & { icon: Glyph }): ReactNode {
  const { stacked, column } = useTheme();
  const styles = useStyles();
  return stacked ? (
    <Button kind="secondary" {...action} />
  ) : (
    <Touchable onPress={action.onPress} style={styles.action}>
      <IconTile solid of={icon} />
      <Text center size="caption" room={column / 4}>
        {action.label}
      </Text>
    </Touchable>
  );
}

export function MainActions({ debt }: { debt: Debt }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const { id, settled } = debt;
  const settle = useSettle(id);
  return (
    <View style={styles.actions}>
      <Action {...useAddEntry(id, 'contacts')} icon={Phone} />
      <Action {...useAddEntry(id, 'evidence')} icon={Camera} />
      <Action {...useAddEntry(id, 'payments')} icon={HandCoins} />
      {/* Once the payments have run out it is offered just below, with the reason. */}
      {closingStep(debt) !== 'settle' && (
        <Action
          icon={settled ? RotateCcw : CircleCheck}
          label={t(settled ? 'detail.reopen' : 'actions.markSettled')}
          onPress={() => settle(!settled)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  actions: stacked ? { gap: SPACE.sm } : { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: SPACE.xs },
}));
