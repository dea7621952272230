import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { Waves, WAVES_HEIGHT } from '@/images/Waves';
import { SIZE, SPACE, themedStyles, useTheme } from '@/theme';
import { Button, IconButton, type ButtonAction } from '../Button';
import { Text } from '../Text';
import { Content } from './Content';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab or another first screen: a larger title, and no way back. */
  root?: boolean;
  action?: ButtonAction;
}

/** How far the band reaches under the first card. */
export const OVERLAP = 110;

/** Such words, a creditor's full name for one, would hold too much of the screen. */
export const isLong = (words = '', lines = 1): boolean =>
  words.length > 36 * lines;

function BackButton(): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  return (
    <IconButton
      round
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={goBack}
    />
  );
}

export function Header({
  title,
  subtitle,
  root,
  action,
}: HeaderProps): ReactNode {
  const { stacked } = useTheme();
  const styles = useStyles();
  const button = action && <Button kind="pill" {...action} />;
  // With large text or a long name, the buttons share one line and the title has its own.
  const ownLine = stacked || (!!action && isLong(title));
  const buttonFirst = ownLine && !root;

  return (
    <View style={styles.header}>
      <View style={[styles.waves, styles.upperWaves]}>
        <Waves />
      </View>
      <Content style={[styles.line, ownLine && styles.wraps]}>
        {!root && <BackButton />}
        {buttonFirst && button}
        <View style={ownLine ? styles.wholeLine : styles.between}>
          <Text heading={1} size={root ? 'title' : 'large'} ink="onBand">
            {title}
          </Text>
          {!!subtitle && (
            <Text selectable size="caption" ink="onBand">
              {subtitle}
            </Text>
          )}
        </View>
        {!buttonFirst && button}
      </Content>
    </View>
  );
}

/** The rest of the band with the first cards over it. Start with a card: bare text would lie on blue. */
export function OverBand({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.band}>
        <View style={[styles.waves, styles.lowerWaves]}>
          <Waves />
        </View>
      </View>
      <Content style={styles.cards}>{children}</Content>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { backgroundColor: colors.band, overflow: 'hidden' },
  band: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    maxHeight: OVERLAP,
    backgroundColor: colors.band,
    overflow: 'hidden',
  },
  waves: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  upperWaves: { bottom: -OVERLAP },
  lowerWaves: { top: OVERLAP - WAVES_HEIGHT },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: SIZE.touch + 2 * SPACE.md,
    paddingVertical: SPACE.md,
  },
  wraps: { flexWrap: 'wrap' },
  wholeLine: { width: '100%' },
  between: { flex: 1 },
  cards: { paddingBottom: SPACE.md },
}));
