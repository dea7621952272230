import { inOneLine } from '@/helper/text';
import type { Contact, Debt, Minor } from '../records';
import type { EntryKind } from '../records/entryKind';
import type { Wording } from '../wording';
import { aboveBalance, minuteOf } from './contacts';

function mentionText(debt: Debt, amount: Minor, wording: Wording): string {
  const { t, format } = wording;
  const above = aboveBalance(debt, amount);
  return t(`export.history.${above > 0 ? 'mentionedAbove' : 'mentioned'}`, {
    amount: format.money(amount),
    difference: format.money(above),
  });
}

export const contactKind: EntryKind<Contact> = {
  at: minuteOf,
  searched: ['person', 'confirmedResponse'],
  hasFiles: false,
  exportLine(entry, { debt, wording }) {
    const { t, format } = wording;
    const { person, amountMentioned, confirmedResponse } = entry;
    return {
      date: format.moment(entry.at),
      kind: t(
        entry.channel === 'other'
          ? 'export.history.contact'
          : `terms.channel.${entry.channel}`,
      ),
      details: [
        inOneLine([
          t(`terms.tone.${entry.tone}`),
          t('terms.pressure', { level: entry.pressure }),
          person && t('export.history.person', { text: person }),
        ]),
        amountMentioned !== null && mentionText(debt, amountMentioned, wording),
        confirmedResponse &&
          t('export.history.response', { text: confirmedResponse }),
      ],
    };
  },
};
