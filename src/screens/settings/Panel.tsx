import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, themedStyles, useTheme } from '@/theme';
import { Icon, type Glyph } from '../components/Icon';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import { Toggle, type ToggleProps } from '../components/Toggle';
import { Touchable } from '../components/Touchable';

interface PanelProps {
  title: string;
  children: ReactNode;
}

export function Panel({ title, children }: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Text heading={2} size="caption" ink="neutral" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface RowProps {
  icon: Glyph;
  label: string;
  value?: string;
  danger?: boolean;
  onPress: () => void;
}

export function PanelRow({
  icon,
  label,
  value,
  danger,
  onPress,
}: RowProps): ReactNode {
  const styles = useStyles();
  const { stacked } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!stacked && <Icon of={icon} ink={danger ? 'danger' : 'brand'} />}
      <Spread style={[styles.fill, styles.words]}>
        <Text ink={danger ? 'danger' : 'text'}>{label}</Text>
        {!!value && (
          <Text size="caption" ink="neutral">
            {value}
          </Text>
        )}
      </Spread>
      {!stacked && <Icon of={ChevronRight} ink="neutral" />}
    </Touchable>
  );
}

export function PanelSwitch({
  icon,
  ...toggle
}: Omit<ToggleProps, 'kind'> & { icon: Glyph }): ReactNode {
  const styles = useStyles();
  const { stacked } = useTheme();
  return (
    <View style={styles.row}>
      {!stacked && <Icon of={icon} />}
      <View style={styles.fill}>
        <Toggle kind="switch" {...toggle} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, stacked }) => ({
  panel: {
    gap: SPACE.xs,
    padding: stacked ? SPACE.xs : SPACE.sm,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.tint.brand,
    boxShadow: colors.shadow,
  },
  title: { paddingHorizontal: SPACE.xs, paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.input,
    paddingHorizontal: stacked ? SPACE.sm : SPACE.md,
    borderRadius: RADIUS.row,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  words: { paddingVertical: SPACE.sm },
}));
