import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import {
  bandOf,
  natureOf,
  type PressureBand,
} from '@/domain/contacts/contacts';
import type { Channel, Contact } from '@/domain/records';
import type { Tone } from '@/theme';
import type { Glyph } from '../components/Icon';

interface Look {
  icon: Glyph;
  tone: Tone;
}

export const BAND_TONES: Record<PressureBand, Tone> = {
  low: 'neutral',
  medium: 'caution',
  high: 'danger',
};

export const CHANNEL_ICONS: Record<Channel, Glyph> = {
  call: Phone,
  message: MessageSquare,
  inPerson: Users,
  letter: Mail,
  other: Ellipsis,
};

const CALL_ICONS = { received: PhoneIncoming, sent: PhoneOutgoing };

export const MISSED_LOOK: Look = { icon: PhoneMissed, tone: 'neutral' };

export function lookOf(contact: Contact): Look {
  const { channel, direction, tone, pressure } = contact;
  const nature = natureOf(contact);
  if (nature !== 'exchange') {
    return nature === 'missed' ? MISSED_LOOK : { icon: Send, tone: 'brand' };
  }
  const pressing = tone === 'hostile' || bandOf(pressure ?? 0) === 'high';
  return {
    icon:
      channel === 'call' && direction
        ? CALL_ICONS[direction]
        : CHANNEL_ICONS[channel],
    tone: pressing ? 'danger' : 'brand',
  };
}
