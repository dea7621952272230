// The copy of its contacts that a debt's row holds, so that Home and the reminders read no history.
import { compare } from '@/helper/order';
import type { Contact, ContactFacts, EarlierCollector, Wait } from '../records';
import { dayOf, type Day } from '../time/days';
import { collectorText, oldestFirst } from './collectors';
import { isInWriting } from './contacts';

/** The sent contacts whose wait was neither answered nor dismissed, the one to check first coming first. */
export function waitsOf(contacts: readonly Contact[]): Wait[] {
  const ended = new Set(contacts.flatMap(({ answerTo }) => answerTo));
  return contacts
    .flatMap(({ id, at, channel, checkOn, waitDismissed }) =>
      checkOn && !waitDismissed && !ended.has(id)
        ? { id, at, channel, checkOn }
        : [],
    )
    .sort((a, b) => compare(a.checkOn, b.checkOn));
}

/** The waits that a contact of that day could answer. */
export const sentBy = (waits: readonly Wait[], day: Day): Wait[] =>
  waits.filter(({ at }) => dayOf(at) <= day);

/** What a contact is ticked as answering until the user says. Another call demanding money is no answer to a letter. */
export function likelyAnswered(
  waits: readonly Wait[],
  { direction, channel }: Pick<Contact, 'direction' | 'channel'>,
): string[] {
  return waits
    .filter(
      wait =>
        direction === 'received' &&
        (isInWriting(channel) || !isInWriting(wait.channel)),
    )
    .map(({ id }) => id);
}

/** The ticks as they are saved. A contact answers nothing that was sent after its day. */
export function answered(
  waits: readonly Wait[],
  contact: Pick<Contact, 'direction' | 'channel' | 'at'> & {
    answerTo: string[] | null;
  },
): string[] {
  const open = sentBy(waits, dayOf(contact.at));
  const later = waits.filter(wait => !open.includes(wait)).map(({ id }) => id);
  return (
    contact.answerTo?.filter(id => !later.includes(id)) ??
    likelyAnswered(open, contact)
  );
}

export function contactFactsOf(
  contacts: readonly Contact[],
  collectors: readonly EarlierCollector[],
): ContactFacts {
  return {
    waits: waitsOf(contacts),
    earlierCollectors: oldestFirst(collectors)
      .reverse()
      .map(collectorText)
      .join('\n'),
  };
}
