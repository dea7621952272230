import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { filesText, labelOf } from '@/domain/evidence/words';
import { filesOf, type Evidence } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { SIZE, SPACE, useTheme } from '@/theme';
import { Row } from '../components/Row';
import type { EntryRowProps } from '../components/entryView';
import { TYPE_ICONS } from './icons';
import { Thumbnail } from './Thumbnail';

/** The width at which three thumbnails still leave the title its line. */
const ROOMY = 300;

export function EvidenceRow({
  entry,
  history,
  mixed,
  onPress,
}: EntryRowProps<Evidence>): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { cardRoom, scale, stacked } = useTheme();
  const today = useToday();
  const files = filesOf(history.attachments.records, entry.id);
  const shown = files.slice(0, !mixed && cardRoom / scale >= ROOMY ? 3 : 1);
  const pages = shown.length > 0 && (
    <View style={styles.pages}>
      {shown.map(name => (
        <Thumbnail key={name} name={name} width={SIZE.tile} />
      ))}
    </View>
  );
  return (
    <Row
      icon={TYPE_ICONS[entry.type]}
      picture={!mixed && pages}
      aside={mixed && !stacked && pages}
      title={labelOf(entry)}
      detail={inOneLine([
        format.shortDay(entry.datedOn, today),
        filesText(files, wording) || t(`terms.evidenceType.${entry.type}`),
      ])}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', gap: SPACE.xs },
});
