import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  fittedSize,
  FONT,
  LINE_HEIGHT,
  TEXT_SIZE,
  themedStyles,
  useTheme,
  type TextSize,
  type Tone,
} from '@/theme';

type Ink = Tone | 'text' | 'onBand' | 'onSolid';

interface Props extends TextProps {
  size?: TextSize;
  bold?: boolean;
  /** `neutral` is muted text. */
  ink?: Ink;
  center?: boolean;
  /** Marks a heading: 1 for a screen's title, 2 for a section, sheet or dialog. */
  heading?: 1 | 2;
  /** The width on offer. A word or amount that is wider shrinks instead of breaking. */
  room?: number;
  ref?: Ref<NativeText>;
}

const sized = (fontSize: number) => ({
  fontSize,
  lineHeight: Math.round(fontSize * LINE_HEIGHT),
});

export function Text({
  size = 'small',
  heading,
  bold = !!heading,
  ink = 'text',
  center,
  room,
  style,
  ...rest
}: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  // At large text sizes an ordinary word can outgrow a card too.
  const width = room ?? (theme.stacked ? theme.cardRoom : undefined);
  const fitting =
    width !== undefined && typeof rest.children === 'string'
      ? fittedSize(rest.children, size, width, theme)
      : Infinity;
  const fitted = fitting < TEXT_SIZE[size] * theme.textScale && sized(fitting);

  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles[size],
        styles[ink],
        bold ? styles.bold : styles.medium,
        center && styles.center,
        fitted,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  caption: sized(TEXT_SIZE.caption * textScale),
  small: sized(TEXT_SIZE.small * textScale),
  body: sized(TEXT_SIZE.body * textScale),
  large: sized(TEXT_SIZE.large * textScale),
  title: sized(TEXT_SIZE.title * textScale),
  medium: { fontFamily: FONT.medium, flexShrink: 1, maxWidth: '100%' },
  bold: { fontFamily: FONT.bold, flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
  text: { color: colors.text },
  onBand: { color: colors.onBand },
  onSolid: { color: colors.onSolid },
  brand: { color: colors.ink.brand },
  good: { color: colors.ink.good },
  caution: { color: colors.ink.caution },
  danger: { color: colors.ink.danger },
  neutral: { color: colors.ink.neutral },
}));
