// A debt can change hands many times. Each change keeps the collector that it replaced.
import { compare } from '@/helper/order';
import { fold, inOneLine } from '@/helper/text';
import {
  insert,
  type Change,
  type Debt,
  type EarlierCollector,
} from '../records';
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

/** Empty when neither day is known. */
export function periodText(
  { since, until }: Collector,
  { t, format }: Wording,
): string {
  const days = {
    from: since && format.day(since),
    to: until && format.day(until),
  };
  if (until) {
    return t(`collector.period.${since ? 'between' : 'until'}`, days);
  }
  return since ? t('collector.period.since', days) : '';
}

type Naming = Pick<Debt, 'collector' | 'reference'>;

/** As it is compared: "HA 7741" is "ha-7741". */
export const lettersAndDigits = (text: string): string =>
  fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Whether the name or the reference would be lost. Filling one in or making it longer loses nothing. */
export function replacesCollector(debt: Debt, typed: Partial<Naming>): boolean {
  const { collector, reference } = { ...debt, ...typed };
  return (
    !lettersAndDigits(collector).includes(lettersAndDigits(debt.collector)) ||
    !lettersAndDigits(reference).includes(lettersAndDigits(debt.reference))
  );
}

/** Keeps the present collector as an earlier one, if `typed` replaces it. */
export function keepingCollector(
  debt: Debt,
  earlier: readonly EarlierCollector[],
  typed: Partial<Naming>,
  { id, until }: Pick<EarlierCollector, 'id' | 'until'>,
): Change[] {
  const [present] = collectorsOf(debt, earlier).reverse();
  const since = present.since && present.since <= until ? present.since : null;
  return replacesCollector(debt, typed)
    ? [insert('collectors', { ...present, id, debtId: debt.id, since, until })]
    : [];
}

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
