import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { stageOf } from '@/domain/agreements/agreement';
import { termsOf } from '@/domain/agreements/words';
import type { Agreement, Debt } from '@/domain/records';
import { rateText } from '@/domain/schedule/words';
import { inOneLine } from '@/helper/text';
import { useBriefWording } from '@/hooks/useBriefWording';
import { Row } from '../components/Row';

interface Props {
  entry: Agreement;
  debt: Debt;
  onPress?: () => void;
}

export function AgreementRow({ entry, debt, onPress }: Props): ReactNode {
  const wording = useBriefWording();
  return (
    <Row
      icon={Handshake}
      tone={stageOf(entry, debt) === 'inForce' ? 'brand' : 'neutral'}
      title={rateText(entry.amount, entry.frequency, wording)}
      detail={inOneLine(termsOf(entry, debt, wording))}
      onPress={onPress}
    />
  );
}
