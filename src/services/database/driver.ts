export type SqlValue = string | number | null;

/** A damaged file can hold anything in any column. */
export type SqlRow = Record<string, unknown>;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

/** SQLite forgets these when a connection closes. */
export const PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Without it iOS may reorder writes, and a flat battery could damage the file.
  'PRAGMA fullfsync = ON',
];

/**
 * One SQLite file and its connection. The Repository makes one call at a time.
 * Every failure rejects with an Error that holds SQLite's own message.
 */
export interface SqlDriver {
  /** Connects, creating an empty file if there is none, and runs `pragmas`. Writes nothing. */
  open(pragmas: readonly string[]): Promise<void>;
  /** Does nothing if already closed. */
  close(): Promise<void>;
  query(statement: Statement): Promise<SqlRow[]>;
  /** Runs every statement or none, and resolves once they are stored. */
  transact(statements: readonly Statement[]): Promise<void>;
  /** The open file's size in bytes. */
  size(): Promise<number>;
  /** Renames the closed file, if there is one. */
  setAside(): Promise<void>;
  /** Builds a new file with `statements`, and sets the closed one aside for it. A stop leaves one or the other. */
  replace(
    pragmas: readonly string[],
    statements: readonly Statement[],
  ): Promise<void>;
  /** Moves the files that were set aside, with their journals, into `folder`. */
  moveAsideTo(folder: string): Promise<void>;
  /** Deletes the closed file and all that were set aside. */
  destroy(): Promise<void>;
}

/** A name for setting `file` aside that overwrites none of `taken`, nor their journals. */
export function asideName(file: string, taken: readonly string[]): string {
  for (let number = 1; ; number++) {
    const name = `${file}.${number}.aside`;
    if (!taken.some(other => other.startsWith(name))) {
      return name;
    }
  }
}

export const isAside = (name: string): boolean => /\.\d+\.aside/.test(name);
