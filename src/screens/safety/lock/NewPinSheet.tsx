import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWording } from '@/hooks/useWording';
import { Sheet } from '../../components/overlay/Sheet';
import { PinPad } from './PinPad';

interface Props {
  onClose: (pin?: string) => void;
}

/** Closes with a PIN that was entered the same way twice. */
export function NewPinSheet({ onClose }: Props): ReactNode {
  const { t } = useWording();
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);
  useAnnouncement(first && t('lock.repeat'));

  function take(pin: string): void {
    if (pin === first) {
      return onClose(pin);
    }
    setDiffered(first !== null);
    setFirst(first === null ? pin : null);
  }

  return (
    <Sheet
      title={t(first ? 'lock.repeat' : 'lock.choose')}
      onClose={() => onClose()}
    >
      <PinPad onEntered={take} problem={differed ? t('lock.differed') : null} />
    </Sheet>
  );
}
