import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '@/hooks/store';
import type { Store } from '@/store';

interface Props {
  children: ReactNode;
}

/**
 * Shows a screen the store only while it is in front, so that covered ones do not redraw on a save.
 * `freezeOnBlur` spares the screen just below the top, which is the one that matters. `Activity` would
 * blank that screen during a swipe back, and lay it out again on each return.
 */
function WhileFocused({ children }: Props): ReactNode {
  const store = useAppStore();
  const navigation = useNavigation();

  const view = useMemo((): Store => {
    let seen = store.getState();
    return {
      ...store,
      getState() {
        if (seen !== store.getState() && navigation.isFocused()) {
          seen = store.getState();
        }
        return seen;
      },
      subscribe(listener) {
        const stops = [
          store.subscribe(listener),
          navigation.addListener('focus', listener),
        ];
        return () => stops.forEach(stop => stop());
      },
    };
  }, [navigation, store]);

  return <Provider store={view}>{children}</Provider>;
}

export function whileFocused({ children }: Props): ReactElement {
  return <WhileFocused>{children}</WhileFocused>;
}
