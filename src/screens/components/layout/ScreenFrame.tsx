import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { SPACE, themedStyles, useTheme } from '@/theme';
import { Content } from './Content';
import { Footer } from './Footer';
import { Header, isLong, OverBand, type HeaderProps } from './Header';

export interface FrameProps extends HeaderProps {
  /** The main action, within reach at the foot of the screen. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface Props extends FrameProps {
  /** Draws the scrolling part between its first and last pieces. */
  scrolling: (top: ReactElement, bottom: ReactElement) => ReactNode;
}

/** What `Screen` and `ListScreen` share: which parts stay put and which scroll. */
export function ScreenFrame({
  footer,
  children,
  scrolling,
  ...heading
}: Props): ReactNode {
  const { cramped } = useTheme();
  const styles = useStyles();
  const header = <Header {...heading} />;
  const headerScrolls =
    cramped || isLong(heading.title) || isLong(heading.subtitle, 2);
  const foot = !!footer && (
    <View style={[styles.footer, styles.clearOfHomeBar]}>
      <Footer>
        <Content style={styles.actions}>{footer}</Content>
      </Footer>
    </View>
  );
  // Under a tab, the tab bar keeps clear of the home bar.
  const needsClearing = !footer && !heading.root;

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.statusBar} />
      {!headerScrolls && header}
      {scrolling(
        <>
          {headerScrolls && header}
          <OverBand>{children}</OverBand>
        </>,
        <View style={needsClearing && styles.clearOfHomeBar}>
          {cramped && foot}
        </View>,
      )}
      {!cramped && foot}
    </View>
  );
}

const useStyles = themedStyles(({ colors, insets }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { height: insets.top, backgroundColor: colors.band },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  actions: { paddingTop: SPACE.sm, paddingBottom: SPACE.md, gap: SPACE.sm },
  clearOfHomeBar: { paddingBottom: insets.bottom },
}));
