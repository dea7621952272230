import type { UserRecords } from './contents';

export const TALLIED = [
  'debts',
  'contacts',
  'evidence',
  'photos',
  'decisions',
  'payments',
] as const;

/** The figures by which a user can tell one record from another. */
export type Tally = Record<(typeof TALLIED)[number], number>;

export function tallyOf(records: UserRecords, photos: number): Tally {
  const entries = TALLIED.map(kind => [
    kind,
    kind === 'photos' ? photos : records[kind].length,
  ]);
  return Object.fromEntries(entries);
}
