import { createFormatter } from '@/domain/wording/formatter';
import { HISTORY_TABLES } from '@/domain/records';
import { FORMATS } from '@/domain/export/formats';
import { summarize } from '@/domain/export/summary';
import { createI18n } from '@/i18n';
import { rememberWords } from '@/domain/wording/rememberWords';
import { atOnce } from '@/helper/progress';
import {
  aPlanLine,
  aRegion,
  someSettings,
  TODAY,
  withOpenings,
} from './records';

export const wording = rememberWords({
  t: createI18n().t,
  format: createFormatter(aRegion(), someSettings()),
});

export const PLAN_LINES = [
  aPlanLine('income', 213700, { id: 'pay', position: 0 }),
  aPlanLine('cost', 203700, { id: 'rent', label: 'Rent', position: 1 }),
];

export function summaryOf(
  records,
  { settings, unreadable = {}, ...ticks } = {},
) {
  const tables = withOpenings(records);
  const source = { settings: someSettings(settings), oneDebt: false };
  for (const table of ['debts', 'planLines', ...HISTORY_TABLES]) {
    source[table] = {
      records: tables[table] ?? [],
      unreadable: unreadable[table] ?? 0,
    };
  }
  return summarize(source, ticks, TODAY);
}

/** The content of an export of all debts; for 'pdf', its HTML. */
export const exported = (format, records, options) =>
  atOnce(FORMATS[format].content(summaryOf(records, options), wording));
