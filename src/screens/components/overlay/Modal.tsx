import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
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

const RISE = 40;

/** What sheets and dialogs share: the scrim, the ways out, and a short rise into place. */
export function Modal({
  title,
  role,
  onClose,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { reducedMotion } = useTheme();
  const [translateY] = useState(() => new Animated.Value(RISE));
  const shield = useTapShield();
  useLayoutEffect(() => shield.renew(), [shield]);
  useBackButton(onClose);

  useEffect(() => {
    if (!reducedMotion) {
      Animated.timing(translateY, {
        toValue: 0,
        duration: 160,
        useNativeDriver: Platform.select({ native: true, default: false }),
      }).start();
    }
  }, [reducedMotion, translateY]);

  return (
    <View style={styles.scrim}>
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
        style={[style, !reducedMotion && { transform: [{ translateY }] }]}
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
  scrim: {
    flex: 1,
    alignItems: 'center',
    paddingTop: insets.top + SPACE.md,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
}));
