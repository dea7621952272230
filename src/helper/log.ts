// A short list of what went wrong, kept on the phone so that a fault can be diagnosed.
// An error's message may quote what the user typed, so only its kind is kept.

export interface LogEntry {
  /** Milliseconds since 1970. */
  at: number;
  /** What the app was doing, such as `reminder.schedule`. Never built from the user's data. */
  label: string;
  kind: string;
}

export interface Log {
  /** Never throws: a failure to log must not become a second failure. */
  add(label: string, error: unknown): void;
  /** Oldest first. */
  entries(): LogEntry[];
}

let current: Log | undefined;

/** Called once, with the log that the entry point handed in. */
export function setLog(log: Log): void {
  current = log;
}

/** A handler for a failure that must not stop the app: `work().catch(logFailure('label'))`. */
export const logFailure =
  (label: string) =>
  (error: unknown): undefined => {
    current?.add(label, error);
  };
