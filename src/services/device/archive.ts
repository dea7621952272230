import { exists, mkdir } from '@dr.pogodin/react-native-fs';
import {
  BEST_SPEED,
  cancel,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  subscribe,
  unzipWithPassword,
  zipWithPassword,
} from 'react-native-zip-archive';
import {
  ArchiveError,
  type Archive,
  type ArchiveFailure,
  type ArchiveJob,
} from '@/services/archive';
import { writeAnew } from './sandbox';

/** iOS blames the password for bad data too, though the password's own check has passed. */
const BAD_DATA = /^failed to (read|extract) zip entry/;

/** Trouble with the disk shares a code with bad data. Android names the errno. */
const BAD_DISK = /\bE[A-Z]+ \(|^failed to write/;

async function whyUnreadable(
  zipPath: string,
  error: unknown,
): Promise<ArchiveFailure> {
  const { code, message } = error as Error & { code?: string };
  switch (code) {
    case ErrorCodes.WRONG_PASSWORD:
      return BAD_DATA.test(message) ? 'damaged' : 'wrongPassword';
    case ErrorCodes.UNZIP:
      return BAD_DISK.test(message) ? 'failed' : 'damaged';
    case ErrorCodes.CORRUPT_ARCHIVE:
    case ErrorCodes.UNSAFE_PATH:
      return 'damaged';
    // Each of these stands both for a missing file and for one that is no zip.
    case ErrorCodes.FILE_NOT_FOUND:
    case ErrorCodes.NOT_PASSWORD_PROTECTED:
      return (await exists(zipPath)) ? 'damaged' : 'failed';
    default:
      return 'failed';
  }
}

/**
 * Settles only once the native side has stopped. The library's own `signal` rejects
 * at once, so a decrypted file could still appear after the caller has cleaned up.
 */
async function runToEnd(
  signal: ArchiveJob['signal'],
  onStep: (progress: number) => void,
  start: () => Promise<unknown>,
): Promise<void> {
  // Progress is 0 at the start, and again after a failure.
  const steps = subscribe(({ progress }) => progress > 0 && onStep(progress));
  signal?.addEventListener('abort', cancel);
  try {
    if (!signal?.aborted) {
      await start();
    }
    if (signal?.aborted) {
      throw new Error('Cancelled');
    }
  } finally {
    signal?.removeEventListener('abort', cancel);
    steps.remove();
  }
}

export const archive: Archive = {
  async pack(paths, zipPath, { password, onProgress, signal }) {
    // Android reports 100% after every file, so the files are counted here.
    let packed = 0;
    const onStep = (): void => {
      packed += 1;
      if (packed < paths.length) {
        onProgress?.(packed / paths.length);
      }
    };
    // Photos, the bulk of a backup, do not shrink however long one tries.
    const start = (): Promise<string> =>
      zipWithPassword(
        paths,
        zipPath,
        password,
        EncryptionMethods.AES_256,
        BEST_SPEED,
      );
    try {
      // Android would add to a zip that is already there.
      await writeAnew(zipPath, () => runToEnd(signal, onStep, start));
    } catch (error) {
      throw new ArchiveError(signal?.aborted ? 'cancelled' : 'failed', error);
    }
    onProgress?.(1);
  },

  async list(zipPath) {
    try {
      return (await listContents(zipPath)).map(entry => ({
        name: entry.path,
        size: entry.size,
        encrypted: entry.isEncrypted,
      }));
    } catch (error) {
      throw new ArchiveError(await whyUnreadable(zipPath, error), error);
    }
  },

  // iOS does not check an entry's AES signature: callers must verify what comes out.
  async unpack(zipPath, folderPath, { password, onProgress, signal }) {
    let passwordHasWorked = false;
    const onStep = (progress: number): void => {
      passwordHasWorked = true;
      if (progress < 1) {
        onProgress?.(progress);
      }
    };
    try {
      await mkdir(folderPath);
      await runToEnd(signal, onStep, () =>
        unzipWithPassword(zipPath, folderPath, password),
      );
    } catch (error) {
      const failure = signal?.aborted
        ? 'cancelled'
        : await whyUnreadable(zipPath, error);
      const altered = failure === 'wrongPassword' && passwordHasWorked;
      throw new ArchiveError(altered ? 'damaged' : failure, error);
    }
    onProgress?.(1);
  },
};
