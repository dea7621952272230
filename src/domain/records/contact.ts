import type { Instant } from '../time/days';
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
  evidenceId: string | null;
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
  evidenceId: is.optional(is.id),
};
