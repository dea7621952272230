import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { bandOf } from '@/domain/contacts/contacts';
import { dayOf } from '@/domain/time/days';
import type { Channel, Contact } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Chip } from '../components/Chip';
import type { Glyph } from '../components/Icon';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { AboveBalance } from './AboveBalance';
import { BAND_TONES } from './bandTones';
import type { EntryRowProps } from '../components/entryView';

const ICONS: Record<Channel, Glyph> = {
  call: Phone,
  message: MessageSquare,
  inPerson: Users,
  letter: Mail,
  other: Ellipsis,
};

export function ContactRow({
  debt,
  entry: contact,
  onPress,
}: EntryRowProps<Contact>): ReactNode {
  const { t, format } = useWording();
  const { at, channel, tone, pressure, amountMentioned } = contact;
  const moment = `${format.shortDay(dayOf(at), useToday())}, ${format.time(at)}`;
  return (
    <Row
      wordy
      icon={ICONS[channel]}
      title={inOneLine([
        t(`terms.channel.${channel}`),
        !!tone && t(`terms.tone.${tone}`),
      ])}
      detail={inOneLine([moment, contact.person])}
      aside={
        <Chip
          label={t('terms.pressure', { level: pressure })}
          tone={BAND_TONES[bandOf(pressure)]}
        />
      }
      onPress={onPress}
    >
      {amountMentioned !== null && (
        <Text size="caption" ink="neutral">
          {t('contact.mentioned', { amount: format.money(amountMentioned) })}
        </Text>
      )}
      <AboveBalance debt={debt} amount={amountMentioned} at={at} />
      {contact.confirmedResponse !== '' && (
        <Text size="caption" numberOfLines={3}>
          {t('contact.quoted', { words: contact.confirmedResponse })}
        </Text>
      )}
    </Row>
  );
}
