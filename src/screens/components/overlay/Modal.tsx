import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  Easing,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type Text as NativeText,
  type ViewStyle,
} from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useBackButton } from '@/hooks/useShellEvents';
import { SPACE, themedStyles, useTheme } from '@/theme';
import { useTapShield } from '../TapShield';
import { Text } from '../Text';

interface Props {
  title: string;
  role: 'dialog' | 'alertdialog';
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** How far each rises. Both are whole and readable from their first frame. */
const RISE = { dialog: 64, alertdialog: 16 };

/** Runs from 0 to 1 as the sheet or dialog arrives. Null when the phone asks for reduced motion. */
function useArrival(): Animated.Value | null {
  const { reducedMotion } = useTheme();
  const [arrival] = useState(() =>
    reducedMotion ? null : new Animated.Value(0),
  );
  useEffect(() => {
    if (arrival) {
      Animated.timing(arrival, {
        toValue: 1,
        duration: 180,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.select({ native: true, default: false }),
      }).start();
    }
  }, [arrival]);
  return arrival;
}

/** What sheets and dialogs share: the scrim, the ways out, and a short rise into place. */
export function Modal({
  title,
  role,
  onClose,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const arrival = useArrival();
  const [translateY] = useState(() =>
    arrival?.interpolate({ inputRange: [0, 1], outputRange: [RISE[role], 0] }),
  );
  const shield = useTapShield();
  useLayoutEffect(() => shield.renew(), [shield]);
  useBackButton(onClose);

  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.scrim, { opacity: arrival ?? 1 }]} />
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={event => shield.admit(event) && onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role={role}
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        style={[style, translateY && { transform: [{ translateY }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

/** Takes the screen reader's focus when its sheet or dialog opens. */
export function ModalTitle({
  children,
  room,
}: {
  children: string;
  room?: number;
}): ReactNode {
  const { screenReader } = useServices();
  const title = useRef<NativeText>(null);
  useEffect(() => {
    screenReader.focus(title.current);
  }, [screenReader]);
  return (
    <Text ref={title} accessible heading={2} size="large" room={room}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(({ colors, insets }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    alignItems: 'center',
    paddingTop: insets.top + SPACE.md,
    overflow: 'hidden',
  },
}));
