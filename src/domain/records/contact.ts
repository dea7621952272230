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

export const DIRECTIONS = ['received', 'sent'] as const;
type Direction = (typeof DIRECTIONS)[number];

export interface Contact {
  id: string;
  debtId: string;
  at: Instant;
  /** Version 1 did not ask. Its contacts may hold either side's words in `confirmedResponse`. */
  direction: Direction | null;
  channel: Channel;
  /** A call to the user that was not picked up. */
  missed: boolean;
  person: string;
  amountMentioned: Minor | null;
  /** Null, as the pressure is, for a missed call and for what the user wrote. */
  tone: ContactTone | null;
  pressure: number | null;
  theirWords: string;
  confirmedResponse: string;
  /** From this day on, Home says that a sent contact has had no answer. */
  checkOn: Day | null;
  waitDismissed: boolean;
  /** The sent contacts that this one answers, by id. */
  answerTo: string[];
  /** The debt's respond-by date that this sent contact replied to. */
  respondBy: Day | null;
  evidenceId: string | null;
}

export const contactShape: Shape<Contact> = {
  id: is.id,
  debtId: is.id,
  at: is.instant,
  direction: is.optional(is.oneOf(DIRECTIONS)),
  channel: is.oneOf(CHANNELS),
  missed: is.flag,
  person: is.text,
  amountMentioned: is.optional(is.money),
  tone: is.optional(is.oneOf(TONES)),
  pressure: is.optional(is.integer(0, LIMITS.pressure)),
  theirWords: is.text,
  confirmedResponse: is.text,
  checkOn: is.optional(is.day),
  waitDismissed: is.flag,
  answerTo: is.listOf(is.id),
  respondBy: is.optional(is.day),
  evidenceId: is.optional(is.id),
};

/** A contact of which nothing is known but that they called. */
export const BLANK_CONTACT: Omit<Contact, 'id' | 'debtId' | 'at'> = {
  direction: 'received',
  channel: 'call',
  missed: false,
  person: '',
  amountMentioned: null,
  tone: null,
  pressure: null,
  theirWords: '',
  confirmedResponse: '',
  checkOn: null,
  waitDismissed: false,
  answerTo: [],
  respondBy: null,
  evidenceId: null,
};

/** A sent contact that is still waiting for its answer. */
export interface Wait extends Pick<Contact, 'id' | 'at' | 'channel'> {
  checkOn: Day;
}

export const waitShape: Shape<Wait> = {
  id: is.id,
  at: is.instant,
  channel: is.oneOf(CHANNELS),
  checkOn: is.day,
};

/** Who was collecting before a debt changed hands. The present one is on the debt's row. */
export interface EarlierCollector {
  id: string;
  debtId: string;
  name: string;
  reference: string;
  phone: string;
  since: Day | null;
  /** The day of the change. */
  until: Day;
}

export const earlierCollectorShape: Shape<EarlierCollector> = {
  id: is.id,
  debtId: is.id,
  name: is.filledText,
  reference: is.text,
  phone: is.text,
  since: is.optional(is.day),
  until: is.day,
};
