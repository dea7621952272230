import { inOneLine } from '@/helper/text';
import type { Agreement } from '../records';
import type { EntryKind } from '../records/entryKind';
import { rateText } from '../schedule/words';
import { dayOf } from '../time/days';
import { termsOf } from './words';

export const agreementKind: EntryKind<Agreement> = {
  at: ({ createdAt }) => createdAt,
  searched: ['note'],
  hasFiles: false,
  isDeliberation: ({ standing }) => standing === 'offered',
  exportLine(agreement, { debt, ticks, wording }) {
    const { t, format } = wording;
    const { amount, frequency, note, createdAt } = agreement;
    return {
      date: format.day(dayOf(createdAt)),
      kind: t('agreement.name'),
      details: [
        inOneLine([
          rateText(amount, frequency, wording),
          ...termsOf(agreement, debt, wording),
        ]),
        ticks.notes && note && t('export.history.note', { text: note }),
      ],
    };
  },
};
