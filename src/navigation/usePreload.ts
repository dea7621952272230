import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';
import { useAppStore } from '@/hooks/store';
import { loadPicker } from '@/screens/components/overlay/usePicker';
import { selectDebts } from '@/store/selectors';
import { DebtDetail, DebtForm, Debts, OnCall, Plan, Quorum } from './screens';
import type { TabRoutes } from './routes';

const EVERYDAY_SCREENS = [DebtDetail, OnCall, DebtForm, Quorum, Plan];
const GAP_MS = 60;
/** A shorter list is quick enough to draw when it is asked for. */
const SCREENFUL = 7;

/** Once Home is up, draws the debt list and loads the screens that follow, one at a time so that taps get through. */
export function usePreload(): void {
  const tabs = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const store = useAppStore();
  // True once the lower part of Home has been drawn too.
  const homeIsUp = useDeferredValue(true, false);
  useEffect(() => {
    if (!homeIsUp) {
      return;
    }
    const longList = selectDebts(store.getState()).length >= SCREENFUL;
    const steps = [
      Debts,
      () => longList && tabs.isFocused() && tabs.preload('Debts'),
      loadPicker,
      ...EVERYDAY_SCREENS,
    ];
    const timers = steps.map((step, index) =>
      setTimeout(step, (index + 1) * GAP_MS),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [homeIsUp, store, tabs]);
}
