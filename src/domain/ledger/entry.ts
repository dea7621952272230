import { inOneLine } from '@/helper/text';
import type { LedgerEntries, LedgerTable } from '../records';
import type { EntryKind } from '../records/entryKind';
import type { Instant } from '../time/days';
import { momentOn } from '../time/moments';
import { dateOf, type Item } from './items';
import { entryAmountText, remarksOn } from './words';

function momentOf(item: Item): Instant {
  const { createdAt } = item.entry;
  const day = dateOf(item);
  return day ? momentOn(day, createdAt) : createdAt;
}

function kindOf<T extends LedgerTable>(table: T): EntryKind<LedgerEntries[T]> {
  return {
    at: entry => momentOf({ table, entry } as Item),
    searched: ['note'],
    hasFiles: false,
    exportLine(entry, { debt, history, ticks, wording }) {
      const { t, format } = wording;
      const item = { table, entry } as Item;
      const day = dateOf(item);
      const { note } = entry;
      return {
        date: day ? format.day(day) : t('fields.noDate'),
        kind: t(`ledger.${table}.name`),
        details: [
          inOneLine([
            entryAmountText(item, debt, history, wording),
            ...remarksOn(item, history, wording),
          ]),
          ticks.notes && note && t('export.history.note', { text: note }),
        ],
      };
    },
  };
}

export const LEDGER_KINDS = {
  statedBalances: kindOf('statedBalances'),
  statedDisputes: kindOf('statedDisputes'),
  charges: kindOf('charges'),
  payments: kindOf('payments'),
  credits: kindOf('credits'),
};
