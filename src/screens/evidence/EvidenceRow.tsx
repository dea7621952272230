import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time/days';
import { filesOf, type Evidence, type EvidenceType } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import type { Glyph } from '../components/Icon';
import { Row } from '../components/Row';
import type { EntryRowProps } from '../components/entryView';

const ICONS: Record<EvidenceType, Glyph> = {
  letter: FileText,
  statement: FileText,
  receipt: ReceiptText,
  contract: FileText,
  screenshot: Smartphone,
  calculation: Calculator,
  handwritten: PencilLine,
  other: Paperclip,
};

/** Shows an icon and never the photo, so that a long list decodes no images. */
export function EvidenceRow({
  entry,
  history,
  onPress,
}: EntryRowProps<Evidence>): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const { id, type, title, createdAt } = entry;
  const [photo] = filesOf(history.attachments.records, id);
  return (
    <Row
      icon={ICONS[type]}
      title={title}
      detail={t(photo ? 'evidence.rowWithPhoto' : 'evidence.row', {
        type: t(`terms.evidenceType.${type}`),
        date: format.shortDay(dayOf(createdAt), today),
      })}
      onPress={onPress}
    />
  );
}
