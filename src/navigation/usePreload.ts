import { useEffect } from 'react';
import { ignoreFailure } from '@/domain/queue';
import { DebtDetail, DebtForm, Debts, OnCall, Quorum } from './lazyScreens';

const EVERYDAY_SCREENS = [Debts, DebtDetail, OnCall, DebtForm, Quorum];
const GAP_MS = 60;

/** Once Home is up, loads the screens that follow it, one at a time so that taps get through. */
export function usePreload(): void {
  useEffect(() => {
    const timers = EVERYDAY_SCREENS.map(({ preload }, index) =>
      setTimeout(() => preload().catch(ignoreFailure), (index + 2) * GAP_MS),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, []);
}
