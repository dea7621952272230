import { useEffect, useReducer } from 'react';
import { waitLeft } from '@/domain/safety/lock/pin';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { selectDevice } from '@/store/selectors';
import { restartDelay } from '@/store/safety/lock/unlock';

/** Whole minutes, rounded up, until a PIN can be tried again. 0 means now. */
export function useDelay(): number {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const device = useAppSelector(selectDevice);
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const now = clock.now();
  const left = waitLeft(device, now);
  const waiting = left > 0;
  const clockWentBack = waiting && now < (device.lastWrongTryAt ?? now);

  useEffect(() => {
    if (waiting) {
      const timer = setInterval(redraw, 1000);
      return () => clearInterval(timer);
    }
  }, [waiting]);

  useEffect(() => {
    if (clockWentBack) {
      dispatch(restartDelay());
    }
  }, [clockWentBack, dispatch]);

  return Math.ceil(left / 60_000);
}
