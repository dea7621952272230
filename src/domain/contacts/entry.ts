import { inOneLine } from '@/helper/text';
import { aboveBalanceAt } from '../ledger/overTime';
import { excessText } from '../ledger/words';
import type { Contact } from '../records';
import type { EntryKind, ExportContext } from '../records/entryKind';
import { minuteOf } from './contacts';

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

export const contactKind: EntryKind<Contact> = {
  at: minuteOf,
  searched: ['person', 'confirmedResponse'],
  hasFiles: false,
  exportLine(entry, context) {
    const { t, format } = context.wording;
    const { person, confirmedResponse } = entry;
    return {
      date: format.moment(entry.at),
      kind: t(
        entry.channel === 'other'
          ? 'export.history.contact'
          : `terms.channel.${entry.channel}`,
      ),
      details: [
        inOneLine([
          !!entry.tone && t(`terms.tone.${entry.tone}`),
          t('terms.pressure', { level: entry.pressure }),
          person && t('export.history.person', { text: person }),
        ]),
        mentionText(entry, context),
        confirmedResponse &&
          t('export.history.response', { text: confirmedResponse }),
      ],
    };
  },
};
