import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { Touchable } from '../Touchable';
import { Outline, PickedValue, type FieldWords } from './Outline';

interface Props extends FieldWords {
  /** The choice in words; empty while there is none. */
  text: string;
  error?: string;
  onPress: () => void;
  /** A button at the end of the box. */
  children?: ReactNode;
}

/** An outlined field that opens a picker. */
export function PickField({
  text,
  onPress,
  children,
  ...outline
}: Props): ReactNode {
  const { t } = useWording();
  const placeholder = t('fields.choose');
  return (
    <Outline {...outline}>
      <Touchable
        aria-label={`${outline.label}: ${text || placeholder}`}
        onPress={onPress}
        style={styles.control}
      >
        <PickedValue text={text} placeholder={placeholder} icon={ChevronDown} />
      </Touchable>
      {children}
    </Outline>
  );
}

const styles = StyleSheet.create({ control: { flex: 1 } });
