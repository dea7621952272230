import type { Progress } from '@/helper/progress';

export type ArchiveFailure =
  'wrongPassword' | 'damaged' | 'cancelled' | 'failed';

export class ArchiveError extends Error {
  readonly failure: ArchiveFailure;

  constructor(failure: ArchiveFailure, cause?: unknown) {
    super(`Archive: ${failure}`, { cause });
    this.failure = failure;
  }
}

interface ArchiveEntry {
  name: string;
  /** Bytes once unpacked. */
  size: number;
  encrypted: boolean;
}

export interface ArchiveJob extends Progress {
  password: string;
}

/** AES-256 zip files. Each method rejects with an ArchiveError. */
export interface Archive {
  /** Packs files side by side, each under its own file name. */
  pack(paths: string[], zipPath: string, job: ArchiveJob): Promise<void>;
  /** Reads the directory only, which needs no password. */
  list(zipPath: string): Promise<ArchiveEntry[]>;
  unpack(zipPath: string, folderPath: string, job: ArchiveJob): Promise<void>;
}
