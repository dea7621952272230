import Calculator from 'lucide-react-native/icons/calculator';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { EvidenceType } from '@/domain/records';
import type { Glyph } from '../components/Icon';

export const TYPE_ICONS: Record<EvidenceType, Glyph> = {
  letter: Mail,
  statement: FileText,
  receipt: ReceiptText,
  contract: FilePenLine,
  screenshot: Smartphone,
  calculation: Calculator,
  handwritten: PencilLine,
  other: Paperclip,
};
