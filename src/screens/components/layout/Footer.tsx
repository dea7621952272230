import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';

interface Mounted {
  height: number;
  inFront: () => boolean;
}

// The toast lies outside every screen and sheet, so it hears of their footers here.
const footers = new Set<Mounted>();
const listeners = new Set<() => void>();

const report = (): void => listeners.forEach(listener => listener());

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const tallest = (): number =>
  Math.max(0, ...[...footers].map(one => (one.inFront() ? one.height : 0)));

/** How much of the window's foot is taken by the footers in front. */
export const useFooterHeight = (): number =>
  useSyncExternalStore(subscribe, tallest);

/** Actions that stay at the foot of a screen or sheet. Toasts keep above them. */
export function Footer(props: ViewProps): ReactNode {
  // A sheet and the lock belong to no route.
  const navigation = useContext(NavigationContext);
  const [footer] = useState<Mounted>({
    height: 0,
    inFront: () => navigation?.isFocused() ?? true,
  });

  useEffect(() => {
    footers.add(footer);
    const stops = [
      navigation?.addListener('focus', report),
      navigation?.addListener('blur', report),
    ];
    return () => {
      stops.forEach(stop => stop?.());
      footers.delete(footer);
      report();
    };
  }, [footer, navigation]);

  return (
    <View
      {...props}
      onLayout={({ nativeEvent }) => {
        footer.height = nativeEvent.layout.height;
        report();
      }}
    />
  );
}
