// Records that the app keeps for its own work. Backups leave them out.
import type { Instant } from '../time/days';
import * as is from './shape';
import type { Shape } from './shape';

export const REMINDER_KINDS = ['due', 'respondBy', 'answer'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  /** Also the notification's id. */
  id: string;
  debtId: string;
  kind: ReminderKind;
  fireAt: Instant;
}

export const reminderShape: Shape<Reminder> = {
  id: is.id,
  debtId: is.id,
  kind: is.oneOf(REMINDER_KINDS),
  fireAt: is.instant,
};

/** A half-filled form, kept in case the app is killed. */
export interface Draft {
  /** Made by `draftId`. */
  id: string;
  debtId: string | null;
  fields: Record<string, unknown>;
}

export const draftShape: Shape<Draft> = {
  id: is.id,
  debtId: is.optional(is.id),
  fields: is.field('json', value => typeof value === 'object' && !!value),
};
