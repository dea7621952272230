import type { ReactNode } from 'react';
import { View } from 'react-native';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {
  RADIUS,
  SIZE,
  SPACE,
  themedStyles,
  useTheme,
  type Tone,
} from '@/theme';
import { useFooterHeight } from '../layout/Footer';
import { Notice } from '../Notice';

function ToastBody({ text, tone }: { text: string; tone: Tone }): ReactNode {
  const styles = useStyles();
  const borderLeftColor = useTheme().colors.ink[tone];
  const marginBottom = Math.max(useFooterHeight(), SIZE.tabBar);
  return (
    <Notice
      text={text}
      tone={tone}
      style={[styles.toast, { borderLeftColor, marginBottom }]}
    />
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const tinted =
  (tone: Tone) =>
  ({ isVisible, text1 = '' }: ToastConfigParams<unknown>): ReactNode =>
    isVisible && <ToastBody text={text1} tone={tone} />;

const CONFIG: ToastConfig = {
  success: tinted('good'),
  error: tinted('danger'),
  info: tinted('brand'),
};

const STILL = { type: 'timing', duration: 0 } as const;
const SLIDE = { type: 'timing', duration: 180 } as const;

export function Toasts(): ReactNode {
  const { insets, reducedMotion, cramped } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.untouchable}>
      <Toast
        config={CONFIG}
        // A footer that scrolls is wherever the thumb has just been.
        position={cramped ? 'top' : 'bottom'}
        topOffset={insets.top + SPACE.sm}
        bottomOffset={insets.bottom + SPACE.sm}
        avoidKeyboard={false}
        swipeable={false}
        visibilityTime={3000}
        animationConfig={reducedMotion ? STILL : SLIDE}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, column }) => ({
  // A toast never takes a tap that was meant for what lies under it.
  untouchable: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  toast: {
    width: column,
    borderLeftWidth: 5,
    borderRadius: RADIUS.row,
    boxShadow: colors.shadow,
    pointerEvents: 'none',
  },
}));
