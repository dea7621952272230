import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, themedStyles, useTheme } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `pill` sits on the blue band, `link` beside a heading or inside a notice, `compact` in a card's wrapping line, and `outline` at the end of a row. */
export type ButtonKind = keyof typeof INKS;

const INKS = {
  primary: 'onSolid',
  secondary: 'brand',
  danger: 'danger',
  compact: 'brand',
  pill: 'brand',
  outline: 'brand',
  link: 'brand',
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  /** A fuller name for screen readers, where several buttons share a label. It must contain the label. */
  name?: string;
  /** Every tap counts, as on a counter. */
  repeats?: boolean;
}

interface Props extends ButtonAction {
  kind?: ButtonKind;
  /** A second, smaller line. */
  detail?: string;
  /** Read out after its name. */
  hint?: string;
  disabled?: boolean;
  /** Shares a wrapping line equally with its neighbour, until the text is large. */
  paired?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  name,
  detail,
  hint = detail,
  repeats,
  kind = 'primary',
  disabled,
  paired,
}: Props): ReactNode {
  const styles = useStyles();
  const { stacked } = useTheme();
  const small = ['pill', 'link', 'compact', 'outline'].includes(kind);
  const words = (
    <Text
      bold
      center={kind !== 'link'}
      size={small ? 'small' : 'body'}
      ink={INKS[kind]}
    >
      {label}
    </Text>
  );
  return (
    <Touchable
      aria-label={name ?? (detail && label)}
      accessibilityHint={hint}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      style={[
        styles.button,
        !small && styles.large,
        styles[kind],
        paired && styles.paired,
      ]}
    >
      {icon && !stacked && <Icon of={icon} ink={INKS[kind]} />}
      {detail || kind === 'outline' ? (
        <View style={[styles.words, kind === 'outline' && styles.ring]}>
          {words}
          {!!detail && (
            <Text center size="caption" ink={INKS[kind]}>
              {detail}
            </Text>
          )}
        </View>
      ) : (
        words
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonAction, 'name'> {
  icon: Glyph;
  /** On a white disc, for the blue band. */
  round?: boolean;
  ink?: 'brand' | 'neutral';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  repeats,
  round,
  ink = round ? 'brand' : 'neutral',
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      style={[styles.button, round && styles.disc]}
    >
      <Icon of={icon} ink={ink} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, stacked }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
  },
  large: {
    minHeight: SIZE.button,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.ink.brand,
  },
  paired: stacked ? { width: '100%' } : { flex: 1 },
  primary: { backgroundColor: colors.ink.brand },
  secondary: { backgroundColor: colors.card },
  danger: { backgroundColor: colors.card, borderColor: colors.ink.danger },
  compact: {
    flexGrow: 1,
    gap: 7,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.ink.brand,
  },
  pill: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    gap: 7,
  },
  words: { flexShrink: 1 },
  // The ring is drawn inside the touch target, and so is lighter than it.
  outline: { paddingVertical: SPACE.xs },
  ring: {
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.ink.brand,
    paddingHorizontal: SPACE.md,
  },
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    gap: 7,
    paddingVertical: SPACE.sm,
  },
  disc: { backgroundColor: colors.card, borderRadius: RADIUS.pill },
}));
