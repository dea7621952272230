import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/hooks/useServices';

interface Props {
  covered: boolean;
  children: ReactNode;
}

/** Fills its parent. While covered it stays mounted, out of reach of screen readers and keys. */
export function Layer({ covered, children }: Props): ReactNode {
  const { screenReader } = useServices();
  const view = useRef<View>(null);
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
      {children}
    </View>
  );
}
