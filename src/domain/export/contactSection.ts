// Who has collected a debt, and how often they called.
import { callFacts, countCalls } from '../contacts/calls';
import { collectorsOf, periodText } from '../contacts/collectors';
import type { Wording } from '../wording';
import type { Piece, TableHead } from './blocks';
import type { DebtSummary } from './summary';

export function collectorsTable(
  { debt, history }: DebtSummary,
  wording: Wording,
): Piece[] {
  const { t } = wording;
  const earlier = history.collectors.records;
  let head: TableHead | undefined;
  return (earlier.length > 0 ? collectorsOf(debt, earlier) : []).map(
    collector => () => {
      const { name, reference, phone } = collector;
      head ??= {
        caption: t('export.report.collectors'),
        columns: [
          { heading: t('collector.name') },
          { heading: t('terms.field.reference'), width: 21 },
          { heading: t('collector.phone'), width: 18 },
          { heading: t('export.report.dates'), width: 30 },
        ],
      };
      return {
        kind: 'row',
        head,
        cells: [name, reference, phone, periodText(collector, wording)],
      };
    },
  );
}

export function callCounts(
  { history }: DebtSummary,
  wording: Wording,
): Piece[] {
  const counts = countCalls(history.contacts.records);
  return counts
    ? [
        () => ({
          kind: 'details',
          title: wording.t('export.report.calls'),
          facts: callFacts(counts, wording),
        }),
      ]
    : [];
}
