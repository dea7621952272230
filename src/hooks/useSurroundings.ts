import { useEffect } from 'react';
import { reconcileReminders } from '@/store/schedule/reminders';
import { refreshSurroundings } from '@/store/surroundings';
import { useAppDispatch } from './store';
import { useServices } from './useServices';
import { useForeground } from './useShellEvents';

const MINUTE = 60_000;

/** Keeps the date, time zone and notification permission current while the app runs. */
export function useSurroundings(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useForeground(inForeground => {
    if (inForeground) {
      dispatch(refreshSurroundings());
      dispatch(reconcileReminders());
    }
  });

  // Looking on each minute catches midnight exactly, and a new time zone soon enough.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      timer = setTimeout(
        () => {
          dispatch(refreshSurroundings());
          wait();
        },
        MINUTE - (clock.now() % MINUTE),
      );
    };
    wait();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);
}
