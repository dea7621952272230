import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  GRACE_MS,
  wasAwayTooLong,
  type Reading,
} from '@/domain/safety/lock/absence';
import { uptime } from '@/helper/uptime';
import { useAppSelector, useAppStore } from '@/hooks/store';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { useBackButton, useForeground } from '@/hooks/useShellEvents';
import type { State } from '@/store/reducers';
import { accessLapsed } from '@/store/reducers/lock';
import { selectDevice } from '@/store/selectors';
import { themedStyles } from '@/theme';
import { CrashGuard } from '../../components/CrashGuard';
import { Layer } from '../../components/overlay/Layer';
import { OverlayHost } from '../../components/overlay/OverlayHost';
import { mutedWhile } from './mutedWhile';

/** Its code runs only on a phone that has the lock on. */
function LockScreen(): ReactNode {
  const Screen: ComponentType = require('./LockScreen').default;
  return <Screen />;
}

/** The cover goes up on leaving, because a phone shows the last frame again before any code runs. */
const isCovered = (state: State, away: boolean): boolean =>
  selectDevice(state).lockOn && (away || state.lock !== 'granted');

function Cover({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { shell } = useServices();
  // Left alone, it would go to the navigator behind the lock.
  useBackButton(shell.leave);
  return <View style={styles.cover}>{children}</View>;
}

/** Covers the app, without unmounting it, while it is locked. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const store = useAppStore();
  const leftAt = useRef<Reading | null>(null);
  const [away, setAway] = useState(false);
  // A new lock screen after each long absence, so that no half-done recovery waits for a stranger.
  const [absences, setAbsences] = useState(0);
  const covered = useAppSelector(state => isCovered(state, away));
  const asking = useAppSelector(
    state => state.lock !== 'granted' && state.app.phase !== 'starting',
  );

  const lockOn = useAppSelector(state => selectDevice(state).lockOn);
  useEffect(() => {
    services.shell.closeShareSheetAfter(lockOn ? GRACE_MS : null);
  }, [lockOn, services]);

  useForeground(inForeground => {
    const now = { clock: services.clock.now(), uptime: uptime() };
    const left = leftAt.current ?? now;
    if (inForeground && wasAwayTooLong(left, now)) {
      if (asking) {
        setAbsences(absences + 1);
      }
      store.dispatch(accessLapsed());
    }
    leftAt.current = inForeground ? null : left;
    setAway(!inForeground);
  });

  const behind = useMemo(
    () =>
      mutedWhile(services, () =>
        isCovered(store.getState(), leftAt.current !== null),
      ),
    [services, store],
  );

  return (
    <>
      <Layer covered={covered}>
        <ServicesContext value={behind}>{children}</ServicesContext>
      </Layer>
      {covered && (
        <Cover>
          <CrashGuard key={absences}>
            <OverlayHost>{asking && <LockScreen />}</OverlayHost>
          </CrashGuard>
        </Cover>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.card },
}));
