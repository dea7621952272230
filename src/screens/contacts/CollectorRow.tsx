import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { changeText } from '@/domain/contacts/collectors';
import type { EarlierCollector } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import type { EntryRowProps } from '../components/entryView';
import { Row } from '../components/Row';

export function CollectorRow({
  entry,
  debt,
  history,
  onPress,
}: EntryRowProps<EarlierCollector>): ReactNode {
  const wording = useWording();
  const day = wording.format.shortDay(entry.until, useToday());
  const earlier = history.collectors.records;
  const { title, detail } = changeText(entry, debt, earlier, wording);
  return (
    <Row
      icon={ArrowLeftRight}
      title={title}
      detail={inOneLine([day, detail])}
      onPress={onPress}
    />
  );
}
