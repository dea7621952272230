import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time/days';
import type { Evidence, EvidenceType } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import type { Glyph } from '../components/Icon';
import { Row } from '../components/Row';

const ICONS: Record<EvidenceType, Glyph> = {
  receipt: ReceiptText,
  contract: FileText,
  screenshot: Smartphone,
  calculation: Calculator,
  handwritten: PencilLine,
  other: Paperclip,
};

/** Shows an icon and never the photo, so that a long list decodes no images. */
export function EvidenceRow({ evidence }: { evidence: Evidence }): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const { id, debtId, type, title, photoPath, createdAt } = evidence;
  return (
    <Row
      icon={ICONS[type]}
      title={title}
      detail={t(photoPath ? 'evidence.rowWithPhoto' : 'evidence.row', {
        type: t(`terms.evidenceType.${type}`),
        date: format.shortDay(dayOf(createdAt), today),
      })}
      onPress={() =>
        navigation.navigate('EvidenceForm', { debtId, evidenceId: id })
      }
    />
  );
}
