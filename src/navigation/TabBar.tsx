import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { Icon, type Glyph } from '@/screens/components/Icon';
import { Text } from '@/screens/components/Text';
import { Touchable } from '@/screens/components/Touchable';
import { emsOf, SIZE, SPACE, themedStyles, useTheme } from '@/theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, Glyph> = {
  Home: House,
  Debts: Wallet,
  Rules: ShieldCheck,
  Settings,
};

// iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface ButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  label: string;
  room: number;
  selected: boolean;
}

// The bar is drawn again on every move between screens, and few of those change a button.
const TabButton = memo(
  ({ name, label, room, selected, navigation }: ButtonProps): ReactNode => {
    const styles = useStyles();
    const ink = selected ? 'brand' : 'neutral';
    return (
      <Touchable
        role={TAB_ROLE}
        aria-selected={selected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon of={ICONS[name]} ink={ink} size={24} />
        <Text size="caption" bold={selected} ink={ink} room={room}>
          {label}
        </Text>
      </Touchable>
    );
  },
);

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useWording();
  const { column } = useTheme();
  const styles = useStyles();
  const labels = state.routes.map(({ name }) =>
    t(`tabs.${name as keyof TabRoutes}`),
  );
  // Labels shrink together, as far as the widest has to.
  const roomPerEm = column / labels.length / Math.max(...labels.map(emsOf));
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabRoutes}
            label={labels[index]}
            room={roomPerEm * emsOf(labels[index])}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, insets, column, gutter }) => ({
  bar: {
    alignItems: 'center',
    paddingBottom: insets.bottom,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tabs: { flexDirection: 'row', width: column + 2 * gutter },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: SIZE.tabBar,
    paddingTop: SPACE.sm,
  },
}));
