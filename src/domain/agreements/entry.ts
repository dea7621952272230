import { inOneLine } from '@/helper/text';
import type { Agreement } from '../records';
import type { EntryKind } from '../records/entryKind';
import { rateText } from '../schedule/words';
import type { Day } from '../time/days';
import { momentOn } from '../time/moments';
import { termsOf } from './words';

/** One that was entered late had been made by the day of its first payment. */
const madeOn = ({ enteredOn, firstDate }: Agreement): Day =>
  firstDate < enteredOn ? firstDate : enteredOn;

export const agreementKind: EntryKind<Agreement> = {
  at: agreement => momentOn(madeOn(agreement), agreement.createdAt),
  searched: ['note'],
  hasFiles: false,
  isDeliberation: ({ standing }) => standing === 'offered',
  exportLine(agreement, { debt, ticks, wording }) {
    const { t, format } = wording;
    const { amount, frequency, note } = agreement;
    return {
      date: format.day(madeOn(agreement)),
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
