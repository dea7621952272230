// The copy of its contacts that a debt's row holds, so that Home and the reminders read no history.
import { compare } from '@/helper/order';
import type { Contact, ContactFacts, EarlierCollector, Wait } from '../records';
import { collectorText, oldestFirst } from './collectors';

/** The sent contacts whose wait was neither answered nor dismissed, the one to check first coming first. */
export function waitsOf(contacts: readonly Contact[]): Wait[] {
  const answered = new Set(contacts.flatMap(({ answerTo }) => answerTo));
  return contacts
    .flatMap(({ id, at, channel, checkOn, waitDismissed }) =>
      checkOn && !waitDismissed && !answered.has(id)
        ? { id, at, channel, checkOn }
        : [],
    )
    .sort((a, b) => compare(a.checkOn, b.checkOn));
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
