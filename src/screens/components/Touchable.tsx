import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/theme';
import { useOutOfReach } from './overlay/Layer';
import { useOverlay } from './overlay/useOverlay';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

// On Android either of the two makes a view focusable.
const UNFOCUSABLE = { accessible: false, focusable: false };

/** Everything tappable: thumb-sized, visibly pressed, and a button unless told otherwise. */
export function Touchable({ onPress, style, ...rest }: Props): ReactNode {
  const view = useRef<View>(null);
  const { lastPressed } = useOverlay();
  const outOfReach = useOutOfReach();
  return (
    <Pressable
      ref={view}
      role="button"
      {...rest}
      {...(outOfReach && UNFOCUSABLE)}
      onPress={() => {
        lastPressed.current = view;
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
