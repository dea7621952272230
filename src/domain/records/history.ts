import type { Day, Instant } from '../time/days';
import { LIMITS } from './limits';
import * as is from './shape';
import type { Minor, Shape } from './shape';

export const CHANNELS = [
  'call',
  'message',
  'inPerson',
  'letter',
  'other',
] as const;
export type Channel = (typeof CHANNELS)[number];

export const TONES = ['calm', 'neutral', 'insistent', 'hostile'] as const;
export type ContactTone = (typeof TONES)[number];

export interface Contact {
  id: string;
  debtId: string;
  at: Instant;
  channel: Channel;
  person: string;
  amountMentioned: Minor | null;
  tone: ContactTone;
  confirmedResponse: string;
  pressure: number;
}

export const contactShape: Shape<Contact> = {
  id: is.id,
  debtId: is.id,
  at: is.instant,
  channel: is.oneOf(CHANNELS),
  person: is.text,
  amountMentioned: is.optional(is.money),
  tone: is.oneOf(TONES),
  confirmedResponse: is.text,
  pressure: is.integer(0, LIMITS.pressure),
};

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
  /** A bare file name inside the photo folder. */
  photoPath: string | null;
  createdAt: Instant;
}

/** No slash and one dot, so that a name can never reach outside the photo folder. */
export const photoName = is.matching(/^[\w-]{1,64}\.[a-z]{3,4}$/);

export const evidenceShape: Shape<Evidence> = {
  id: is.id,
  debtId: is.id,
  type: is.oneOf(EVIDENCE_TYPES),
  title: is.filledText,
  body: is.text,
  photoPath: is.optional(photoName),
  createdAt: is.instant,
};

export interface Payment {
  id: string;
  debtId: string;
  amount: Minor;
  /** How much of it came off the balance; editing or deleting gives this back. */
  applied: Minor;
  /** How much came off the disputed portion with it. */
  disputedApplied: Minor;
  /** False when the balance already included it, or there was none. */
  lowersBalance: boolean;
  balanceRevision: number;
  paidOn: Day;
  note: string;
  createdAt: Instant;
}

export const paymentShape: Shape<Payment> = {
  id: is.id,
  debtId: is.id,
  amount: is.money,
  applied: is.money,
  disputedApplied: is.money,
  lowersBalance: is.flag,
  balanceRevision: is.count,
  paidOn: is.day,
  note: is.text,
  createdAt: is.instant,
};

/** The user typed a new balance over an earlier one. */
export interface BalanceChange {
  id: string;
  debtId: string;
  oldBalance: Minor | null;
  newBalance: Minor | null;
  createdAt: Instant;
}

export const balanceChangeShape: Shape<BalanceChange> = {
  id: is.id,
  debtId: is.id,
  oldBalance: is.optional(is.money),
  newBalance: is.optional(is.money),
  createdAt: is.instant,
};
