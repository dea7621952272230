import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode } from 'react';
import { Layer } from '@/screens/components/overlay/Layer';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { Debts, Rules, Settings } from './screens';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { usePreload } from './usePreload';
import { useReminderTaps } from './useReminderTaps';
import { whileFocused } from './WhileFocused';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

// The navigator leaves other tabs behind the open one, where a keyboard would reach them.
function TabLayer({ children }: { children: ReactNode }): ReactNode {
  return <Layer covered={!useIsFocused()}>{children}</Layer>;
}

const tabLayout = (props: { children: ReactNode }): ReactElement => (
  <TabLayer>{whileFocused(props)}</TabLayer>
);

function Home(): ReactNode {
  usePreload();
  return <HomeScreen />;
}

export function Tabs(): ReactNode {
  useReminderTaps();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Debts" getComponent={Debts} />
      <Tab.Screen name="Rules" getComponent={Rules} />
      <Tab.Screen name="Settings" getComponent={Settings} />
    </Tab.Navigator>
  );
}
