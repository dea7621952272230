import type { Instant } from '@/domain/time/days';

export type NotificationPermission = 'granted' | 'refused' | 'unasked';

/** What the lock screen shows. It names no creditor, amount or debt. */
export interface Notice {
  id: string;
  title: string;
  body: string;
  /** The name of the channel in Android's notification settings. */
  channelName: string;
}

export interface PendingNotice {
  id: string;
  debtId: string;
  fireAt: Instant;
  body: string;
}

export interface Scheduler {
  /** Replaces any notification with the same id. Rejects a time that has passed. */
  schedule(debtId: string, fireAt: Instant, notice: Notice): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Cancels what is pending and removes what is showing. */
  clear(): Promise<void>;
  pending(): Promise<PendingNotice[]>;
  /** Reads the permission without asking for it. */
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports taps, the one that started the app included. Returns a function that stops it. */
  onOpen(listener: (debtId: string) => void): () => void;
}
