import type { BalanceChange, Payment } from '../records';
import type { EntryKind } from '../records/entryKind';
import { atHour, dayOf } from '../time/days';
import { valueText } from '../wording';

export const paymentKind: EntryKind<Payment> = {
  // One that was recorded on another day has no time, so it opens the day it was paid.
  at: ({ paidOn, createdAt }) =>
    dayOf(createdAt) === paidOn ? createdAt : atHour(paidOn, 0),
  searched: ['note'],
  hasFiles: false,
  exportLine: (
    { paidOn, amount, note },
    { ticks, wording: { t, format } },
  ) => ({
    date: format.day(paidOn),
    kind: t('export.history.payment'),
    details: [
      format.money(amount),
      ticks.notes && note && t('export.history.note', { text: note }),
    ],
  }),
};

export const balanceChangeKind: EntryKind<BalanceChange> = {
  at: entry => entry.createdAt,
  searched: [],
  hasFiles: false,
  exportLine(entry, { wording }) {
    const { t, format } = wording;
    const before = valueText(entry.oldBalance, wording);
    const after = valueText(entry.newBalance, wording);
    return {
      date: format.day(dayOf(entry.createdAt)),
      kind: t('export.history.balanceChange'),
      details: [t('export.history.beforeAndAfter', { before, after })],
    };
  },
};
