import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '@/hooks/useServices';

interface Props {
  covered: boolean;
  children: ReactNode;
}

const OutOfReach = createContext(false);

/** Whether a control must refuse a hardware keyboard's focus, which Android gives to hidden views too. */
export const useOutOfReach = (): boolean => useContext(OutOfReach);

/** Fills its parent. While covered it stays mounted, out of reach of screen readers and keys. */
export function Layer({ covered, children }: Props): ReactNode {
  const { screenReader } = useServices();
  const view = useRef<View>(null);
  const outOfReach = useOutOfReach() || (covered && Platform.OS === 'android');
  useLayoutEffect(
    () => screenReader.setCovered(view.current, covered),
    [covered, screenReader],
  );
  return (
    <View
      ref={view}
      collapsable={false}
      aria-hidden={covered}
      style={StyleSheet.absoluteFill}
    >
      <OutOfReach value={outOfReach}>{children}</OutOfReach>
    </View>
  );
}
