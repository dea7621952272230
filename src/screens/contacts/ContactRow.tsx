import type { ReactNode } from 'react';
import { bandOf, quotesOf } from '@/domain/contacts/contacts';
import { contactTitle, followUpText, isWaiting } from '@/domain/contacts/words';
import type { Contact } from '@/domain/records';
import { dayOf } from '@/domain/time/days';
import { inOneLine } from '@/helper/text';
import { useToday } from '@/hooks/store';
import { useBriefWording } from '@/hooks/useBriefWording';
import { Chip } from '../components/Chip';
import type { EntryRowProps } from '../components/entryView';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { AboveBalance } from './AboveBalance';
import { BAND_TONES, lookOf } from './looks';

export function ContactRow({
  debt,
  history,
  entry: contact,
  onPress,
}: EntryRowProps<Contact>): ReactNode {
  const wording = useBriefWording();
  const { t, format } = wording;
  const today = useToday();
  const { at, channel, pressure, amountMentioned, checkOn } = contact;
  const day = format.day(dayOf(at));
  const waiting = !!checkOn && isWaiting(contact, debt);
  // Most contacts press little, and their rows stay quiet.
  const band = bandOf(pressure ?? 0);
  return (
    <Row
      wordy
      {...lookOf(contact)}
      title={contactTitle(contact, wording)}
      detail={inOneLine([
        channel === 'letter' ? day : `${day}, ${format.time(at)}`,
        contact.person,
        amountMentioned !== null &&
          t('contact.mentioned', { amount: format.money(amountMentioned) }),
        followUpText(contact, history.contacts.records, wording),
        waiting &&
          t(checkOn > today ? 'wait.checkOnDay' : 'wait.noAnswerYet', {
            date: format.day(checkOn),
          }),
      ])}
      aside={
        band !== 'low' && (
          <Chip
            label={t('terms.pressure', { level: pressure })}
            tone={BAND_TONES[band]}
          />
        )
      }
      onPress={onPress}
    >
      {amountMentioned !== null && (
        <AboveBalance debt={debt} amount={amountMentioned} at={at} />
      )}
      {quotesOf(contact).map(({ speaker, words }) => (
        <Text key={speaker} size="caption" numberOfLines={2}>
          {t(`contact.quote.${speaker}`, { words })}
        </Text>
      ))}
    </Row>
  );
}
