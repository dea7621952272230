/**
 * `photos` and `setAside` are kept, outside cloud backups. `outbox` holds files
 * for the share sheet and `scratch` work in progress; both are emptied at start-up.
 */
export type Folder = 'photos' | 'setAside' | 'outbox' | 'scratch';

export interface FileEntry {
  name: string;
  size: number;
}

export type PickResult =
  | { type: 'picked'; path: string; size: number }
  | { type: 'tooLarge' }
  | { type: 'cancelled' };

/** Whatever writes a file creates its folder first and replaces what is there. */
export interface Files {
  /** An absolute path. Never store one: iOS moves the sandbox on update. */
  path(folder: Folder, name?: string): string;
  /** An address that `Image` can show, or null when the file is missing. */
  imageUri(path: string): Promise<string | null>;
  copy(from: string, to: string): Promise<void>;
  /** Moves a file or a folder. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a folder. A missing one is not an error. */
  remove(path: string): Promise<void>;
  /** Empties `outbox` and `scratch`, and removes what native libraries left behind. */
  clearTemporary(): Promise<void>;
  /** The files directly inside a folder; none if it is missing. */
  list(path: string): Promise<FileEntry[]>;
  writeText(path: string, text: string): Promise<void>;
  /** Reads UTF-8 and keeps a BOM. Bytes that are not UTF-8 come back as U+FFFD. */
  readText(path: string): Promise<string>;
  /** The first bytes of a file, which tell its kind. */
  readStart(path: string, count: number): Promise<Uint8Array>;
  /** SHA-256 in lower-case hex, computed outside JavaScript on the phone. */
  hash(path: string): Promise<string>;
  freeSpace(): Promise<number>;
  /** Opens the system's file picker and copies the choice into `scratch`. */
  pick(maxBytes: number): Promise<PickResult>;
}
