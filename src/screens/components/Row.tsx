import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { emsOf, SPACE, themedStyles, useTheme, type Tone } from '@/theme';
import { Icon, IconTile, type Glyph } from './Icon';
import { atLeast, Spread } from './layout/Spread';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Comes before the title, in bold. */
  lead?: string;
  /** The muted line under the title. */
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** Takes the icon's place. */
  picture?: ReactNode;
  /** An amount, on the right. */
  figure?: string;
  /** Anything else on the right, such as a chip. */
  aside?: ReactNode;
  chevron?: boolean;
  /** Makes the row one of several options, and says whether it is the chosen one. */
  current?: boolean;
  onPress?: () => void;
  /** For rows of several lines: the right side joins the title, and the rest has the whole width. */
  wordy?: boolean;
  /** Less padding, where several rows must share the first view. */
  tight?: boolean;
  /** More lines under the title. */
  children?: ReactNode;
}

/** A last line for the row inside, from a list that does not draw that row itself. */
export const RowFootnote = createContext('');

/** The same, for something that the user should put right. */
export const RowWarning = createContext('');

/** Whether an amount is too wide to share its line. */
export const isWide = (amount = ''): boolean => emsOf(amount) > 6.5;

/** A list row. With large text the right side moves below and the icon makes way. */
export function Row({
  title,
  lead,
  detail,
  icon,
  tone,
  picture,
  figure,
  aside,
  chevron,
  current,
  onPress,
  wordy,
  tight,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { stacked } = useTheme();
  const footnote = useContext(RowFootnote);
  const warning = useContext(RowWarning);
  const side = (
    <>
      {!!figure && <Text bold>{figure}</Text>}
      {aside}
    </>
  );

  // On a line of its own an amount can shrink to fit, which inside other text it can't.
  const leadApart = stacked && isWide(lead);
  const look = [styles.row, wordy && styles.wordy, tight && styles.tight];
  const content = (
    <>
      {!stacked && (picture || (icon && <IconTile of={icon} tone={tone} />))}
      <View style={styles.body}>
        <View style={styles.words}>
          {leadApart && <Text bold>{lead}</Text>}
          {wordy ? (
            <Spread>
              <Text style={styles.words}>{title}</Text>
              {side}
            </Spread>
          ) : (
            // Without its chevron, the colour says that the row leads on.
            <Text ink={chevron && stacked ? 'brand' : 'text'}>
              {lead && !leadApart ? (
                <>
                  <Text bold>{lead}</Text> {title}
                </>
              ) : (
                title
              )}
            </Text>
          )}
          {!!detail && (
            <Text size="caption" ink="neutral">
              {detail}
            </Text>
          )}
          {children}
          {!!warning && (
            <Text size="caption" ink="caution">
              {warning}
            </Text>
          )}
          {!!footnote && (
            <Text size="caption" ink="brand">
              {footnote}
            </Text>
          )}
        </View>
        {!wordy && side}
      </View>
      {current && <Icon of={Check} />}
      {chevron && !stacked && <Icon of={ChevronRight} ink="neutral" />}
    </>
  );
  return onPress ? (
    <Touchable
      {...(current !== undefined && { role: 'radio', 'aria-checked': current })}
      onPress={onPress}
      style={look}
    >
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  words: atLeast(stacked ? '100%' : '55%'),
  tight: { minHeight: 54, paddingVertical: SPACE.xs },
  wordy: { alignItems: 'flex-start', paddingVertical: 7 },
}));
