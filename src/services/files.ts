/**
 * `photos` and `setAside` are kept, outside cloud backups. `outbox` holds files
 * for the share sheet and `scratch` work in progress; both are emptied at start-up.
 */
export type Folder = 'photos' | 'setAside' | 'outbox' | 'scratch';

export interface FileEntry {
  name: string;
  size: number;
}

/** A copy in `scratch`, which the caller moves or removes. */
export interface PickedFile {
  type: 'picked';
  /** The name that the user knows it by. It may be empty, and is never safe as a path. */
  name: string;
  path: string;
  size: number;
}

export interface TooLarge {
  type: 'tooLarge';
  name: string;
}

export type PickResult = PickedFile | TooLarge | { type: 'cancelled' };

/** What became of one of several chosen files. */
export type Choice =
  | PickedFile
  | TooLarge
  | { type: 'tooMany'; name: string }
  | { type: 'failed'; name: string; error: unknown };

/** `name` is the one that the file got, which the user may have changed. */
export type SaveResult =
  { type: 'saved'; name: string } | { type: 'cancelled' };

export const nameInPath = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

/** Copies chosen files in one by one, so that one which fails costs none of the others. */
export async function takeEach<Source extends { name: string }>(
  sources: readonly Source[],
  maxCount: number,
  take: (source: Source) => Promise<Choice>,
): Promise<Choice[]> {
  const choices: Choice[] = [];
  let room = maxCount;
  for (const source of sources) {
    const { name } = source;
    const choice: Choice =
      room > 0
        ? await take(source).catch(error => ({ type: 'failed', name, error }))
        : { type: 'tooMany', name };
    room -= choice.type === 'picked' ? 1 : 0;
    choices.push(choice);
  }
  return choices;
}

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
  /** The names of the folders directly inside a folder. */
  listFolders(path: string): Promise<string[]>;
  writeText(path: string, text: string): Promise<void>;
  /** Reads UTF-8 and keeps a BOM. Bytes that are not UTF-8 come back as U+FFFD. */
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** The first bytes of a file, which tell its kind. */
  readStart(path: string, count: number): Promise<Uint8Array>;
  /** SHA-256 in lower-case hex, computed outside JavaScript on the phone. */
  hash(path: string): Promise<string>;
  /** No more than this many bytes can be written. Fewer may still find the disk full. */
  freeSpace(): Promise<number>;
  /** Opens the system's file picker and copies the choice into `scratch`. */
  pick(maxBytes: number): Promise<PickResult>;
  /** The same for several files, in the picker's order. Cancelling gives an empty list. */
  pickMany(maxBytes: number, maxCount: number): Promise<Choice[]>;
  /** Opens the system's save dialog under the file's own name, and answers once the copy is written. */
  save(path: string, mimeType: string): Promise<SaveResult>;
}
