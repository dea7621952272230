import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { Fern } from '@/images/Fern';
import { SPACE, themedStyles, useTheme } from '@/theme';
import { Text } from '../Text';
import { Content } from './Content';
import { Footer } from './Footer';
import { Scroll } from './Scroll';

interface Props {
  title: string;
  text?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The heights at which the PIN pad, with its longest message, has room for the fern, and for all at full size. */
const FERN_FROM = 620;
export const TALL = 740;

/** The look inverted, for the way into the app: no band, one illustration. */
export function PlainScreen({
  title,
  text,
  footer,
  children,
}: Props): ReactNode {
  const { dark, cramped, safeHeight } = useTheme();
  const styles = useStyles();
  const foot = !!footer && <Content style={styles.footer}>{footer}</Content>;
  return (
    <View style={styles.screen}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Scroll centered={!footer}>
        <Content style={styles.body}>
          <View style={styles.welcome}>
            {!cramped && safeHeight >= FERN_FROM && (
              <Fern size={safeHeight < TALL ? 72 : 110} />
            )}
            <Text heading={1} size="title" center>
              {title}
            </Text>
            {!!text && (
              <Text ink="neutral" center>
                {text}
              </Text>
            )}
          </View>
          {children}
        </Content>
        {cramped && foot}
      </Scroll>
      {!cramped && <Footer>{foot}</Footer>}
    </View>
  );
}

const useStyles = themedStyles(({ colors, insets }) => ({
  screen: {
    flex: 1,
    backgroundColor: colors.card,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  },
  body: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.sm },
  welcome: { alignItems: 'center', gap: SPACE.sm, paddingBottom: SPACE.xs },
  footer: { paddingVertical: SPACE.sm, gap: SPACE.xs },
}));
