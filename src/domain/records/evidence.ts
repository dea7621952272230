import type { Day, Instant } from '../time/days';
import * as is from './shape';
import type { Shape } from './shape';

export const EVIDENCE_TYPES = [
  'letter',
  'statement',
  'receipt',
  'contract',
  'screenshot',
  'calculation',
  'handwritten',
  'other',
] as const;
export type EvidenceType = (typeof EVIDENCE_TYPES)[number];

export interface Evidence {
  id: string;
  debtId: string;
  /** Its number within the debt, cited as E4. It never changes. */
  number: number;
  type: EvidenceType;
  /** The date that is on the document. */
  datedOn: Day;
  title: string;
  body: string;
  createdAt: Instant;
}

export const evidenceShape: Shape<Evidence> = {
  id: is.id,
  debtId: is.id,
  number: is.count,
  type: is.oneOf(EVIDENCE_TYPES),
  datedOn: is.day,
  title: is.filledText,
  body: is.text,
  createdAt: is.instant,
};
