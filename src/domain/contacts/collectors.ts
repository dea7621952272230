// A debt can change hands many times. Each change keeps the collector that it replaced.
import { compare } from '@/helper/order';
import { inOneLine } from '@/helper/text';
import type { Debt, EarlierCollector } from '../records';
import type { EntryKind } from '../records/entryKind';
import { atHour, type Day } from '../time/days';
import type { Wording } from '../wording';

/** An earlier collector, or the present one, who has no `until`. */
export interface Collector extends Pick<
  EarlierCollector,
  'name' | 'reference' | 'phone' | 'since'
> {
  until: Day | null;
}

export const oldestFirst = (
  earlier: readonly EarlierCollector[],
): EarlierCollector[] => [...earlier].sort((a, b) => compare(a.until, b.until));

/** Everyone who has collected the debt, ending with the present one. */
export function collectorsOf(
  debt: Debt,
  earlier: readonly EarlierCollector[],
): Collector[] {
  const before = oldestFirst(earlier);
  const present = {
    name: debt.collector || debt.creditor,
    reference: debt.reference,
    phone: debt.phone,
    since: before.at(-1)?.until ?? null,
    until: null,
  };
  return [...before, present];
}

export const collectorText = ({ name, reference, phone }: Collector): string =>
  inOneLine([name, reference, phone]);

/** What changed on an earlier collector's last day. */
export function changeText(
  entry: EarlierCollector,
  debt: Debt,
  earlier: readonly EarlierCollector[],
  { t }: Wording,
): { title: string; detail: string } {
  const all = collectorsOf(debt, earlier);
  const next = all[all.indexOf(entry) + 1];
  const named = ({ name, reference }: Collector): string =>
    reference ? `${name} (${reference})` : name;
  return {
    title: t(
      `collector.${entry.name === next.name ? 'newReference' : 'changed'}`,
    ),
    detail: t('collector.fromTo', { from: named(entry), to: named(next) }),
  };
}

export const collectorKind: EntryKind<EarlierCollector> = {
  at: ({ until }) => atHour(until, 0),
  // Search reads their copy on the debt's row.
  searched: [],
  hasFiles: false,
  exportLine(entry, { debt, history, wording }) {
    const earlier = history.collectors.records;
    const { title, detail } = changeText(entry, debt, earlier, wording);
    return {
      date: wording.format.day(entry.until),
      kind: title,
      details: [detail],
    };
  },
};
