// What rows and exports both say about a contact.
import { inOneLine } from '@/helper/text';
import type { Contact, Debt, Wait } from '../records';
import { dayOf, type Day } from '../time/days';
import type { Wording } from '../wording';
import { natureOf } from './contacts';

/** A row's title. */
export function contactTitle(contact: Contact, { t }: Wording): string {
  const { channel, direction, tone } = contact;
  if (natureOf(contact) === 'missed') {
    return t('contact.missed');
  }
  return inOneLine([
    t(
      direction === 'sent'
        ? `contact.sent.${channel}`
        : `terms.channel.${channel}`,
    ),
    !!tone && t(`terms.tone.${tone}`),
  ]);
}

const answersIn = new WeakMap<readonly Contact[], Map<string, Day>>();

/** The day of the first answer to a sent contact. A report asks this of every contact, so the list is read once. */
function answeredOn(id: string, contacts: readonly Contact[]): Day | undefined {
  let days = answersIn.get(contacts);
  if (!days) {
    const newestFirst = contacts
      .filter(({ answerTo }) => answerTo.length > 0)
      .sort((a, b) => b.at - a.at);
    days = new Map(
      newestFirst.flatMap(({ answerTo, at }) =>
        answerTo.map(sent => [sent, dayOf(at)]),
      ),
    );
    answersIn.set(contacts, days);
  }
  return days.get(id);
}

export const noAnswerText = (
  { channel, at }: Wait,
  { t, format }: Wording,
): string =>
  t('wait.noAnswer', {
    what: t(`wait.yours.${channel}`),
    date: format.day(dayOf(at)),
  });

export const isWaiting = ({ id }: Contact, debt: Debt): boolean =>
  debt.waits.some(wait => wait.id === id);

/** Dismissing the wait ends the notices, but is no answer. */
export const isUnanswered = (
  { id, checkOn }: Contact,
  contacts: readonly Contact[],
): boolean => checkOn !== null && !answeredOn(id, contacts);

/** The respond-by date that a sent contact replied to, and the answer that it got. */
export function followUpText(
  { id, direction, respondBy }: Contact,
  contacts: readonly Contact[],
  { t, format }: Wording,
): string {
  const answered = direction === 'sent' && answeredOn(id, contacts);
  return inOneLine([
    !!respondBy && t('contact.respondByWas', { date: format.day(respondBy) }),
    !!answered && t('wait.answeredOn', { date: format.day(answered) }),
  ]);
}
