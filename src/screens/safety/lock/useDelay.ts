import { useEffect, useReducer } from 'react';
import { waitLeft } from '@/domain/safety/lock/pin';
import { uptime } from '@/helper/uptime';
import { useAppSelector } from '@/hooks/store';

/** Whole minutes, rounded up, until a PIN can be tried again. 0 means now. */
export function useDelay(): number {
  const tries = useAppSelector(state => state.device.tries);
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const left = waitLeft(tries, uptime());
  const waiting = left > 0;

  useEffect(() => {
    if (waiting) {
      const timer = setInterval(redraw, 1000);
      return () => clearInterval(timer);
    }
  }, [waiting]);

  return Math.ceil(left / 60_000);
}
