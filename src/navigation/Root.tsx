import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { logFailure } from '@/helper/log';
import { useAppSelector } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useSurroundings } from '@/hooks/useSurroundings';
import { WordingProvider } from '@/hooks/useWording';
import { CrashGuard } from '@/screens/components/CrashGuard';
import { Toasts } from '@/screens/components/overlay/Toasts';
import { LockGate } from '@/screens/safety/lock/LockGate';
import {
  selectFormatter,
  selectKnownSettings,
  selectNeverUnlocked,
} from '@/store/selectors';
import { useTheme } from '@/theme';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { Navigation } from './Navigation';

/** Screens, sheets and toasts all shrink to the room that the keyboard leaves. */
function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { colors, insets } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Footers already keep clear of the home bar, which the keyboard covers.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Everything around the screens that depends on the user's settings. */
export function Root({ textScale }: { textScale: number }): ReactNode {
  const { shell } = useServices();
  const format = useAppSelector(selectFormatter);
  const theme = useAppSelector(
    state => selectKnownSettings(state)?.theme ?? 'system',
  );
  const shut = useAppSelector(selectNeverUnlocked);
  useEffect(() => shell.applyTheme(theme), [shell, theme]);
  useEffect(() => {
    shell.hideFromSwitcher().catch(logFailure('shell.hideFromSwitcher'));
  }, [shell]);
  useSurroundings();

  return (
    <ThemeProvider choice={theme} textScale={textScale}>
      <WordingProvider format={format}>
        <AboveKeyboard>
          <LockGate>
            <CrashGuard>
              {!shut && <Navigation />}
              <Toasts />
            </CrashGuard>
          </LockGate>
        </AboveKeyboard>
      </WordingProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
