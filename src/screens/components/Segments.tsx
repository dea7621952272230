import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  emsOf,
  RADIUS,
  SIZE,
  TEXT_SIZE,
  themedStyles,
  useTheme,
  type Tone,
} from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  /** A second line, which says what choosing this gives. */
  detail?: string;
  /** Tints the pill when it is chosen, which is quieter than filling it. */
  tone?: Tone;
}

interface Props<T> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<T>[];
  /** Nothing is chosen while this matches no option. */
  value: unknown;
  onChange: (value: T) => void;
  /** The width on offer, if it is not a card's. */
  room?: number;
  /** For many options: each pill is as wide as its words, which takes fewer lines than a grid. */
  flowing?: boolean;
}

/** The track shows around the chosen pill. */
const INSET = 3;
/** What a pill needs beside its words. */
const MARGINS = 10;
/** Just under a touch target, so that six pills fit on the smallest phones. */
const NARROWEST = SIZE.touch - 1;
/** All pills but one are in Medium, which is narrower than Bold. */
const MEDIUM = 0.96;

/** How many equal columns hold pills that do not fit on one line, with the rows as even as can be. */
function columnsFor(widths: number[], room: number): number | undefined {
  const line = widths.reduce(
    (sum, width) => sum + Math.max(NARROWEST, width * MEDIUM + MARGINS),
    0,
  );
  if (line <= room) {
    return undefined;
  }
  const widest = Math.max(NARROWEST, Math.max(...widths) + MARGINS);
  const most = Math.max(1, Math.floor(room / widest));
  return Math.ceil(widths.length / Math.ceil(widths.length / most));
}

/** Pill segments: one line, or an even grid when their words need the room. */
export function Segments<T>({
  label,
  options,
  value,
  onChange,
  room,
  flowing,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const { colors, cardRoom, scale } = useTheme();
  const widths = options.map(
    option =>
      Math.max(emsOf(option.label), emsOf(option.detail ?? '')) *
      TEXT_SIZE.caption *
      scale,
  );
  const columns = columnsFor(widths, (room ?? cardRoom) - 2 * INSET);
  // Just under the full share, so that rounding never pushes a pill down.
  const share = columns
    ? { width: `${99.9 / columns}%` as const }
    : styles.grows;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ tone, ...option }, index) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            accessibilityHint={label}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              flowing
                ? [
                    styles.grows,
                    { minWidth: Math.max(SIZE.touch, widths[index] + MARGINS) },
                  ]
                : share,
            ]}
          >
            <View
              style={[
                styles.pill,
                !!option.detail && styles.raised,
                chosen && styles.chosen,
                chosen &&
                  tone && {
                    backgroundColor: colors.tint[tone],
                    borderColor: colors.ink[tone],
                  },
              ]}
            >
              <Text
                center
                size="caption"
                bold={chosen}
                ink={chosen ? (tone ?? 'onSolid') : 'text'}
              >
                {option.label}
              </Text>
              {!!option.detail && (
                <Text
                  center
                  size="caption"
                  ink={chosen ? 'onSolid' : 'neutral'}
                >
                  {option.detail}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint.neutral,
  },
  target: {
    minWidth: NARROWEST,
    paddingVertical: INSET,
    borderRadius: RADIUS.pill,
  },
  grows: { flexGrow: 1 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: INSET,
    borderRadius: RADIUS.pill - INSET,
    borderWidth: 1,
    borderColor: colors.tint.neutral,
  },
  // Two lines on a bare track would read as a paragraph, not as a choice.
  raised: { marginHorizontal: 1, backgroundColor: colors.card },
  chosen: { backgroundColor: colors.ink.brand, borderColor: colors.ink.brand },
}));
