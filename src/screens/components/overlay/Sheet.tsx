import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SIZE, SPACE, themedStyles, useTheme } from '@/theme';
import { IconButton } from '../Button';
import { Content } from '../layout/Content';
import { Footer } from '../layout/Footer';
import { Scroll } from '../layout/Scroll';
import { Modal, ModalTitle } from './Modal';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the children, for a list. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Show it with `useOverlay`. */
export function Sheet({
  title,
  onClose,
  footer,
  tall,
  children,
}: Props): ReactNode {
  const { t } = useWording();
  const { cramped, stacked, column } = useTheme();
  const styles = useStyles();
  // A title in large type would take most of the room that a keyboard leaves.
  const topScrolls = stacked && !tall;
  const top = (
    <Content style={styles.top}>
      <ModalTitle room={column - SIZE.touch}>{title}</ModalTitle>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Content>
  );
  const foot = !!footer && (
    <Footer>
      <Content style={[styles.body, styles.footer]}>{footer}</Content>
    </Footer>
  );

  return (
    <Modal
      title={title}
      role="dialog"
      onClose={onClose}
      style={[styles.sheet, tall && styles.tall]}
    >
      {!topScrolls && top}
      {tall ? (
        children
      ) : (
        <Scroll snug>
          {topScrolls && top}
          <Content style={[styles.body, !!footer && styles.aboveFooter]}>
            {children}
          </Content>
          {cramped && foot}
        </Scroll>
      )}
      {(tall || !cramped) && foot}
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, insets, column, gutter }) => ({
  sheet: {
    width: column + 2 * gutter,
    flexShrink: 1,
    marginTop: 'auto',
    paddingBottom: insets.bottom,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  body: { gap: SPACE.sm, paddingBottom: SPACE.md },
  aboveFooter: { paddingBottom: SPACE.xs },
  footer: { paddingTop: SPACE.sm },
}));
