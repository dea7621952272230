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
import { useTapShield } from './TapShield';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Every tap counts, as on a key. Otherwise a double tap acts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

// On Android either of the two makes a view focusable.
const UNFOCUSABLE = { accessible: false, focusable: false };

/** Everything tappable: thumb-sized, visibly pressed, and a button unless told otherwise. */
export function Touchable({
  onPress,
  repeats,
  style,
  ...rest
}: Props): ReactNode {
  const view = useRef<View>(null);
  const { lastPressed } = useOverlay();
  const shield = useTapShield();
  const outOfReach = useOutOfReach();
  return (
    <Pressable
      ref={view}
      role="button"
      {...rest}
      {...(outOfReach && UNFOCUSABLE)}
      onPress={event => {
        if (shield.admit(event, repeats)) {
          lastPressed.current = view;
          onPress();
        }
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
