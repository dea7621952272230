import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useAppSelector } from '@/hooks/store';
import { OverlayHost } from '@/screens/components/overlay/OverlayHost';
import type { State } from '@/store/reducers';
import { selectIsSetUp } from '@/store/selectors';
import { useTheme } from '@/theme';
import { Upgrading } from '@/screens/safety/recovery/Upgrading';
import * as get from './screens';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';
import { whileFocused } from './WhileFocused';

const Stack = createNativeStackNavigator<StackRoutes>();

// Each tab follows the store for itself.
const bare = ({ children }: { children: ReactElement }): ReactElement =>
  children;

const SCREENS = {
  recovery: <Stack.Screen name="Recovery" getComponent={get.Recovery} />,
  setup: <Stack.Screen name="Setup" getComponent={get.Setup} />,
  main: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} layout={bare} />
      <Stack.Screen name="DebtForm" getComponent={get.DebtForm} />
      <Stack.Screen name="DebtDetail" getComponent={get.DebtDetail} />
      <Stack.Screen name="Timeline" getComponent={get.Timeline} />
      <Stack.Screen name="EvidenceForm" getComponent={get.EvidenceForm} />
      <Stack.Screen name="Quorum" getComponent={get.Quorum} />
      <Stack.Screen name="Decision" getComponent={get.Decision} />
      <Stack.Screen name="OnCall" getComponent={get.OnCall} />
      <Stack.Screen name="Plan" getComponent={get.Plan} />
      <Stack.Screen name="Export" getComponent={get.Export} />
      <Stack.Screen name="Import" getComponent={get.Import} />
      <Stack.Screen name="Backup" getComponent={get.Backup} />
      <Stack.Screen name="AppLock" getComponent={get.AppLock} />
      <Stack.Screen name="Language" getComponent={get.Language} />
      <Stack.Screen name="Privacy" getComponent={get.Privacy} />
    </>
  ),
};

function selectStage(state: State): keyof typeof SCREENS | null {
  const { phase } = state.app;
  if (phase === 'ready') {
    return selectIsSetUp(state) ? 'main' : 'setup';
  }
  return phase === 'starting' ? null : 'recovery';
}

export function Navigation(): ReactNode {
  const stage = useAppSelector(selectStage);
  const { dark, colors, reducedMotion } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [dark, colors]);

  if (!stage) {
    return <Upgrading />;
  }
  // The key drops every open screen and sheet when the stage changes.
  return (
    <NavigationContainer
      key={stage}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator
          screenLayout={whileFocused}
          screenOptions={{
            headerShown: false,
            animation: reducedMotion ? 'none' : 'default',
          }}
        >
          {SCREENS[stage]}
          <Stack.Screen name="Restore" getComponent={get.Restore} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
