// A debt's entries as dated rows, oldest first.
import { missedCallsLine } from '../contacts/entry';
import { citation } from '../evidence/links';
import { ENTRY_KINDS } from '../history/kinds';
import {
  dated,
  joinMissedCalls,
  timelineOf,
  type DatedEntry,
} from '../history/timeline';
import type { EntryTable } from '../records';
import type { ExportContext, ExportLine, Ticks } from '../records/entryKind';
import type { Wording } from '../wording';
import type { Piece, TableHead } from './blocks';
import type { DebtSummary } from './summary';

function lineOf<T extends EntryTable>(
  { table, entry, missedCalls }: DatedEntry<T>,
  context: ExportContext,
): ExportLine {
  return missedCalls
    ? missedCallsLine(missedCalls, context.wording)
    : ENTRY_KINDS[table].exportLine(entry, context);
}

function rowsOf(
  caption: () => string,
  entries: DatedEntry[],
  context: ExportContext,
): Piece[] {
  const { t } = context.wording;
  let head: TableHead | undefined;
  return entries.map(item => () => {
    const { date, kind, details } = lineOf(item, context);
    const more = details
      .concat(citation(item.entry, context.history, context.wording))
      .filter(Boolean) as string[];
    const first = more.shift() ?? '';
    head ??= {
      caption: caption(),
      columns: [
        { heading: t('export.history.date'), width: 21 },
        { heading: t('export.history.entry'), width: 19 },
        { heading: t('export.details') },
      ],
    };
    return { kind: 'row', head, cells: [date, kind, first], more };
  });
}

export function wholeHistory(
  { debt, history }: DebtSummary,
  ticks: Ticks,
  wording: Wording,
  tables?: readonly EntryTable[],
): Piece[] {
  return rowsOf(
    // It names the debt again on each page that the table runs onto.
    () => wording.t('export.history.caption', { creditor: debt.creditor }),
    joinMissedCalls(timelineOf(history, tables)),
    { debt, history, ticks, wording },
  );
}

/** Only the payments and the latest decision. */
export function shortHistory(
  { debt, history, latestDecision }: DebtSummary,
  ticks: Ticks,
  wording: Wording,
): Piece[] {
  const { t } = wording;
  const context = { debt, history, ticks, wording };
  const payments = timelineOf(history, ['payments']);
  const latest = latestDecision ? [dated('decisions', latestDecision)] : [];
  return [
    ...rowsOf(() => t('export.payments'), payments, context),
    ...rowsOf(() => t('export.latestDecision'), latest, context),
  ];
}
