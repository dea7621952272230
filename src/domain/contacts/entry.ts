import { inOneLine } from '@/helper/text';
import { aboveBalanceAt } from '../ledger/overTime';
import { excessText } from '../ledger/words';
import type { Contact } from '../records';
import type {
  EntryKind,
  ExportContext,
  ExportLine,
} from '../records/entryKind';
import { dayOf } from '../time/days';
import type { Wording } from '../wording';
import { isInWriting, minuteOf, quotesOf } from './contacts';
import { followUpText, isUnanswered } from './words';

function mentionText(
  { amountMentioned, at }: Contact,
  { debt, history, wording }: ExportContext,
): string | false {
  const { t, format } = wording;
  return (
    amountMentioned !== null &&
    inOneLine([
      t('export.history.mentioned', { amount: format.money(amountMentioned) }),
      excessText(aboveBalanceAt(debt, history, amountMentioned, at), wording),
    ])
  );
}

/** An export is read by someone else, so it speaks of "me" and "them". */
function kindText({ channel, direction }: Contact, { t }: Wording): string {
  if (direction) {
    return t(`contact.exported.${direction}.${channel}`);
  }
  return t(
    channel === 'other' ? 'export.history.contact' : `terms.channel.${channel}`,
  );
}

function exchangeLine(entry: Contact, context: ExportContext): ExportLine {
  const { history, wording } = context;
  const { t, format } = wording;
  const { at, channel, person, tone, pressure } = entry;
  const manner = isInWriting(channel) ? 'wrote' : 'said';
  return {
    // A letter's time is only when it was logged.
    date: channel === 'letter' ? format.day(dayOf(at)) : format.moment(at),
    kind: kindText(entry, wording),
    details: [
      inOneLine([
        person && t('export.history.person', { text: person }),
        !!tone && t('contact.exported.tone', { tone: t(`terms.tone.${tone}`) }),
        pressure !== null && t('terms.pressure', { level: pressure }),
      ]),
      mentionText(entry, context),
      ...quotesOf(entry).map(({ speaker, words }) =>
        t(
          speaker === 'unknown'
            ? 'contact.exported.noted'
            : `contact.exported.${manner}.${speaker}`,
          { words },
        ),
      ),
      inOneLine([
        followUpText(entry, history.contacts.records, wording),
        isUnanswered(entry, history.contacts.records) &&
          t('contact.exported.noAnswer'),
      ]),
    ],
  };
}

/** One line for missed calls that follow one another on one day, oldest first. */
export function missedCallsLine(
  calls: readonly Contact[],
  { t, format }: Wording,
): ExportLine {
  return {
    date: format.day(dayOf(calls[0].at)),
    kind: t('calls.missed', { count: calls.length }),
    details: [calls.map(({ at }) => format.time(at)).join(', ')],
  };
}

export const contactKind: EntryKind<Contact> = {
  at: minuteOf,
  searched: ['person', 'theirWords', 'confirmedResponse'],
  hasFiles: false,
  exportLine: (entry, context) =>
    entry.missed
      ? missedCallsLine([entry], context.wording)
      : exchangeLine(entry, context),
};
