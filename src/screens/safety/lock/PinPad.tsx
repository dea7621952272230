import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { PIN_LENGTH, pinDigits } from '@/domain/safety/lock/pin';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';
import { Input } from '../../components/form/Input';
import { Text } from '../../components/Text';
import { Keypad, type IconKey } from './Keypad';

interface Props {
  /** Called on the sixth digit. The pad empties when it has ended. */
  onEntered: (pin: string) => unknown;
  problem?: string | null;
  disabled?: boolean;
  shortcut?: IconKey | null;
}

const PLACES = Array.from({ length: PIN_LENGTH }, (_, place) => place);

/** Dots and a keypad. Under the dots lies a field, which takes a hardware keyboard's digits. */
export function PinPad({
  onEntered,
  problem,
  disabled,
  shortcut,
}: Props): ReactNode {
  const { t } = useWording();
  const { screenReader } = useServices();
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [shown, setShown] = useState('');
  // Two quick taps can both come before the next drawing.
  const digits = useRef('');
  useAnnouncement(problem);

  useEffect(() => {
    if (!disabled) {
      field.current?.focus();
    }
  }, [disabled]);

  function hold(pin: string): void {
    digits.current = pin;
    setShown(pin);
  }

  async function change(pin: string): Promise<void> {
    if (digits.current.length === PIN_LENGTH || pin.length > PIN_LENGTH) {
      return;
    }
    hold(pin);
    if (pin.length < PIN_LENGTH) {
      const progress = { entered: pin.length, total: PIN_LENGTH };
      return screenReader.announce(t('lock.digits', progress));
    }
    await onEntered(pin);
    hold('');
  }

  return (
    <View style={styles.pad}>
      <View style={styles.field}>
        <Input
          ref={field}
          aria-label={t('lock.pin')}
          secureTextEntry
          caretHidden
          contextMenuHidden
          // Any other mode opens the system's keyboard, whatever `showSoftInputOnFocus` says.
          inputMode="none"
          importantForAutofill="no"
          readOnly={disabled}
          value={shown}
          onChangeText={typed => change(pinDigits(typed))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.mask}>
          <View style={[styles.dots, focused && styles.focused]}>
            {PLACES.map(place => (
              <View
                key={place}
                style={[styles.dot, place < shown.length && styles.entered]}
              />
            ))}
          </View>
        </View>
      </View>
      <View style={styles.message}>
        {!!problem && (
          <Text center ink="danger">
            {problem}
          </Text>
        )}
      </View>
      <Keypad
        disabled={disabled}
        shortcut={shortcut}
        onDigit={digit => change(digits.current + digit)}
        onErase={() => change(digits.current.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, scale }) => ({
  pad: { gap: SPACE.sm },
  field: { alignSelf: 'center' },
  mask: { backgroundColor: colors.card, pointerEvents: 'none' },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    height: SIZE.touch,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.card,
  },
  focused: { borderColor: colors.ink.brand },
  dot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.border,
  },
  entered: { backgroundColor: colors.ink.brand, borderColor: colors.ink.brand },
  // One line is kept free, so that the keys stay under the thumb after a wrong PIN.
  message: { minHeight: 20 * scale, alignItems: 'center' },
}));
