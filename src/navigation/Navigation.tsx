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
import * as Lazy from './lazyScreens';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';
import { whileFocused } from './WhileFocused';

const Stack = createNativeStackNavigator<StackRoutes>();

// Each tab follows the store for itself.
const bare = ({ children }: { children: ReactElement }): ReactElement =>
  children;

const SCREENS = {
  recovery: <Stack.Screen name="Recovery" component={Lazy.Recovery} />,
  setup: <Stack.Screen name="Setup" component={Lazy.Setup} />,
  main: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} layout={bare} />
      <Stack.Screen name="DebtForm" component={Lazy.DebtForm} />
      <Stack.Screen name="DebtDetail" component={Lazy.DebtDetail} />
      <Stack.Screen name="Timeline" component={Lazy.Timeline} />
      <Stack.Screen name="EvidenceForm" component={Lazy.EvidenceForm} />
      <Stack.Screen name="Quorum" component={Lazy.Quorum} />
      <Stack.Screen name="Decision" component={Lazy.Decision} />
      <Stack.Screen name="OnCall" component={Lazy.OnCall} />
      <Stack.Screen name="Plan" component={Lazy.Plan} />
      <Stack.Screen name="Export" component={Lazy.Export} />
      <Stack.Screen name="Import" component={Lazy.Import} />
      <Stack.Screen name="Backup" component={Lazy.Backup} />
      <Stack.Screen name="AppLock" component={Lazy.AppLock} />
      <Stack.Screen name="Language" component={Lazy.Language} />
      <Stack.Screen name="Privacy" component={Lazy.Privacy} />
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

  // The key drops every open screen and sheet when the stage changes.
  return (
    stage && (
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
            <Stack.Screen name="Restore" component={Lazy.Restore} />
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    )
  );
}
