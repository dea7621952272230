import type { Instant } from '../time/days';
import * as is from './shape';
import type { Shape } from './shape';

export const EVIDENCE_TYPES = [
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
  type: EvidenceType;
  title: string;
  body: string;
  createdAt: Instant;
}

export const evidenceShape: Shape<Evidence> = {
  id: is.id,
  debtId: is.id,
  type: is.oneOf(EVIDENCE_TYPES),
  title: is.filledText,
  body: is.text,
  createdAt: is.instant,
};
