import { inOneLine } from '@/helper/text';
import { filesOf, type Evidence } from '../records';
import type { EntryKind } from '../records/entryKind';
import { atHour, dayOf } from '../time/days';
import { codeOf, filesText } from './words';

export const evidenceKind: EntryKind<Evidence> = {
  // One that was added on another day has no time, so its number orders it within its day.
  at: ({ datedOn, createdAt, number }) =>
    dayOf(createdAt) === datedOn ? createdAt : atHour(datedOn, 0) + number,
  searched: ['title', 'body'],
  hasFiles: true,
  exportLine(entry, { history, ticks, wording }) {
    const { t, format } = wording;
    const { id, type, title, body } = entry;
    return {
      date: format.day(entry.datedOn),
      kind: t('evidence.numbered', { code: codeOf(entry) }),
      details: [
        inOneLine([
          t(`terms.evidenceType.${type}`),
          title,
          filesText(filesOf(history.attachments.records, id), wording),
        ]),
        ticks.evidence && body,
      ],
    };
  },
};
