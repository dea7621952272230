import type { Instant } from '../time/days';
import type { Wording } from '../wording';
import type { Debt } from './debt';
import type { History } from './tables';

/** The private parts that the user has chosen to put in an export. */
export interface Ticks {
  notes: boolean;
  budget: boolean;
  /** The text of each item of evidence. */
  evidence: boolean;
  /** Only the report on one debt ever leaves them out. */
  decisions: boolean;
}

export interface ExportContext {
  debt: Debt;
  history: History;
  ticks: Ticks;
  wording: Wording;
}

export interface ExportLine {
  date: string;
  /** What kind of entry it is, in words. */
  kind: string;
  /** One line each. Empty ones are left out. */
  details: (string | false)[];
}

/** What the rest of the app needs to know of one kind of entry. `domain/history/kinds.ts` lists them. */
export interface EntryKind<Entry> {
  /** Where the entry stands in time, among entries of every kind. */
  at: (entry: Entry) => Instant;
  /** The text fields that search looks in. */
  searched: readonly (keyof Entry & string)[];
  exportLine: (entry: Entry, context: ExportContext) => ExportLine;
  /** Whether it can have rows in `attachments`. */
  hasFiles: boolean;
  /** Whether it is something that the user only weighed up. The report on one debt then leaves it out. */
  isDeliberation?: (entry: Entry) => boolean;
}
