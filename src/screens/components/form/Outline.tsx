import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  LINE_HEIGHT,
  RADIUS,
  SIZE,
  SPACE,
  TEXT_SIZE,
  themedStyles,
  useTheme,
} from '@/theme';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';

export interface FieldWords {
  label: string;
  hint?: string;
}

interface Messages {
  hint?: string;
  error?: string;
}

/** Under a field: what to change, or else its hint. */
export function FieldMessage({ hint, error }: Messages): ReactNode {
  const styles = useStyles();
  const message = error || hint;
  return (
    !!message && (
      <Text
        size="caption"
        bold={!!error}
        ink={error ? 'danger' : 'neutral'}
        style={styles.message}
      >
        {message}
      </Text>
    )
  );
}

interface Props extends FieldWords, Messages {
  focused?: boolean;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The outlined box of a field, with its label cutting the top border. */
export function Outline({
  label,
  hint,
  error,
  focused,
  children,
  ref,
}: Props): ReactNode {
  const styles = useStyles();
  const room = useTheme().cardRoom - 2 * SPACE.md;
  const ink = focused ? 'brand' : 'neutral';
  return (
    <View ref={ref} collapsable={false}>
      {/* The control carries the label as its name, so it is read once. */}
      <Text
        aria-hidden
        size="caption"
        room={room}
        ink={error ? 'danger' : ink}
        style={styles.label}
      >
        {label}
      </Text>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
          !!error && focused && styles.focusedInvalid,
        ]}
      >
        {children}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

interface ValueProps {
  text: string;
  /** Shown muted while `text` is empty. */
  placeholder: string;
  icon?: Glyph;
}

/** The inside of a field whose value is picked, not typed. */
export function PickedValue({
  text,
  placeholder,
  icon,
}: ValueProps): ReactNode {
  const styles = useStyles();
  const room = useTheme().cardRoom - SIZE.touch - 2 * SPACE.md;
  return (
    <View style={styles.picked}>
      <Text size="body" room={room} ink={text ? 'text' : 'neutral'}>
        {text || placeholder}
      </Text>
      {icon && <Icon of={icon} ink="neutral" />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, scale, stacked }) => ({
  // With large text a label may wrap, so it stands above the box.
  label: stacked
    ? { marginVertical: SPACE.xs }
    : {
        alignSelf: 'flex-start',
        maxWidth: '92%',
        zIndex: 1,
        marginLeft: SPACE.sm,
        marginBottom: (-TEXT_SIZE.caption * LINE_HEIGHT * scale) / 2,
        paddingHorizontal: SPACE.xs,
        backgroundColor: colors.card,
        pointerEvents: 'none',
      },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.input,
    paddingTop: stacked ? 0 : SPACE.sm * (scale - 1),
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.border,
  },
  focused: {
    borderColor: colors.ink.brand,
    boxShadow: `0 0 0 1px ${colors.ink.brand}`,
  },
  invalid: { borderColor: colors.ink.danger },
  focusedInvalid: { boxShadow: `0 0 0 2px ${colors.ink.danger}` },
  message: { marginTop: SPACE.xs, paddingHorizontal: stacked ? 0 : SPACE.md },
  picked: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: SIZE.input - 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
}));
