import { inOneLine } from '@/helper/text';
import type { Evidence } from '../records';
import type { EntryKind } from '../records/entryKind';
import { dayOf } from '../time/days';

export const evidenceKind: EntryKind<Evidence> = {
  at: entry => entry.createdAt,
  searched: ['title', 'body'],
  hasFiles: true,
  exportLine: ({ createdAt, type, title }, { wording: { t, format } }) => ({
    date: format.day(dayOf(createdAt)),
    kind: t('export.history.evidence'),
    details: [inOneLine([t(`terms.evidenceType.${type}`), title])],
  }),
};
