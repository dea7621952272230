import type { ReactNode } from 'react';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Button, type ButtonKind } from '../Button';
import { Scroll } from '../layout/Scroll';
import { Text } from '../Text';
import { Modal, ModalTitle } from './Modal';

export interface Question<T> {
  title: string;
  text: string;
  /** One button each, outlined unless a kind is given. */
  answers: { label: string; value: T; kind?: ButtonKind }[];
}

interface Props<T> extends Question<T> {
  onClose: (answer?: T) => void;
}

export function Dialog<T>({
  title,
  text,
  answers,
  onClose,
}: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      title={title}
      role="alertdialog"
      onClose={onClose}
      style={styles.dialog}
    >
      <Scroll snug style={styles.body}>
        <ModalTitle>{title}</ModalTitle>
        <Text style={styles.text}>{text}</Text>
        {answers.map(({ label, value, kind = 'secondary' }) => (
          <Button
            key={label}
            kind={kind}
            label={label}
            onPress={() => onClose(value)}
          />
        ))}
      </Scroll>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, column, stacked }) => ({
  dialog: {
    width: Math.min(column, 420),
    maxHeight: '90%',
    marginVertical: 'auto',
    borderRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  body: { padding: stacked ? SPACE.md : SPACE.lg, gap: SPACE.sm },
  text: { marginBottom: SPACE.sm },
}));
