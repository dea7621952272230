import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { ThemeChoice } from '@/domain/records';
import { createTheme, ThemeContext } from './theme';

interface Props {
  choice: ThemeChoice;
  textScale: number;
  children: ReactNode;
}

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => subscription.remove();
  }, []);
  return reduced;
}

export function ThemeProvider({
  choice,
  textScale,
  children,
}: Props): ReactNode {
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const { fontScale } = useWindowDimensions();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();

  const theme = useMemo(
    () =>
      createTheme({
        dark,
        reducedMotion,
        width,
        height,
        insets,
        fontScale,
        textScale,
      }),
    [dark, reducedMotion, width, height, insets, fontScale, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
