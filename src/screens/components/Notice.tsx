import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, useTheme, type Tone } from '@/theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, Glyph> = {
  brand: Info,
  neutral: Info,
  good: CircleCheck,
  caution: CircleAlert,
  danger: CircleAlert,
};

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  actions?: ButtonAction[];
  style?: StyleProp<ViewStyle>;
}

/** A tinted message, with its next step as a link. */
export function Notice({
  text,
  title,
  tone = 'brand',
  icon = ICONS[tone],
  actions = [],
  style,
}: Props): ReactNode {
  const { colors, stacked, cardRoom } = useTheme();
  const room = stacked ? cardRoom - 2 * SPACE.sm : undefined;
  return (
    <View
      style={[styles.notice, { backgroundColor: colors.tint[tone] }, style]}
    >
      {!stacked && <Icon of={icon} ink={tone} />}
      <View style={styles.words}>
        {!!title && (
          <Text bold ink={tone} room={room}>
            {title}
          </Text>
        )}
        <Text room={room}>{text}</Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} kind="link" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** A failure, shown in place and said aloud. Draws nothing without a message. */
export function ErrorNotice({
  text,
  ...rest
}: Omit<Props, 'text' | 'tone'> & { text?: string | null }): ReactNode {
  useAnnouncement(text);
  return !!text && <Notice tone="danger" text={text} {...rest} />;
}

/** Stands in for rows that cannot be read. Draws nothing for 0. */
export function UnreadableNotice({
  what,
  count,
  actions,
}: Pick<Props, 'actions'> & {
  what: 'debts' | 'rules' | 'payments' | 'entries';
  count: number;
}): ReactNode {
  const { t } = useWording();
  return (
    count > 0 && (
      <Notice
        tone="caution"
        text={t(`common.unreadable.${what}`, { count })}
        actions={actions}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    marginBottom: -SPACE.sm,
  },
});
