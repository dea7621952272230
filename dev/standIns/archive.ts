import type * as ZipLibrary from '@zip.js/zip.js';
import {
  ArchiveError,
  type Archive,
  type ArchiveFailure,
  type ArchiveJob,
} from '@/services/archive';
import type { Sandbox } from './sandbox';

type Zip = typeof ZipLibrary;

const AES_256 = 3;

/** Loads the library on first use, and turns whatever goes wrong into an ArchiveError. */
async function withZip<T>(
  work: (zip: Zip) => Promise<T>,
  signal?: AbortSignal,
): Promise<T> {
  try {
    const zip = await import('@zip.js/zip.js');
    zip.configure({ useWebWorkers: false });
    return await work(zip);
  } catch (error) {
    if (signal?.aborted) {
      throw new ArchiveError('cancelled', error);
    }
    throw error instanceof ArchiveError
      ? error
      : new ArchiveError('failed', error);
  }
}

/** Blames the file for a failure to read it, as opposed to one of the disk. */
function reading<T>(zip: Zip, result: Promise<T>): Promise<T> {
  return result.catch((error: Error) => {
    const failure: ArchiveFailure =
      error.message === zip.ERR_INVALID_PASSWORD ? 'wrongPassword' : 'damaged';
    throw new ArchiveError(failure, error);
  });
}

function entryOptions(job: ArchiveJob, index: number, count: number) {
  return {
    password: job.password,
    signal: job.signal,
    onend: async () => job.onProgress?.((index + 1) / count),
  };
}

export function createArchive(sandbox: Sandbox): Archive {
  async function entriesOf(zip: Zip, zipPath: string) {
    const source = new zip.Uint8ArrayReader(await sandbox.read(zipPath));
    // Names come back as they are, as on a phone: judging them is the app's job.
    const reader = new zip.ZipReader(source, {
      filenameValidation: 'tolerant',
    });
    return reading(zip, reader.getEntries());
  }

  return {
    pack: (paths, zipPath, job) =>
      withZip(async zip => {
        const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter(), {
          encryptionStrength: AES_256,
        });
        for (const [index, path] of paths.entries()) {
          await writer.add(
            path.slice(path.lastIndexOf('/') + 1),
            new zip.Uint8ArrayReader(await sandbox.read(path)),
            entryOptions(job, index, paths.length),
          );
        }
        await sandbox.write(zipPath, await writer.close());
      }, job.signal),

    list: zipPath =>
      withZip(async zip =>
        (await entriesOf(zip, zipPath)).map(entry => ({
          name: entry.filename,
          size: entry.uncompressedSize,
          encrypted: entry.encrypted,
        })),
      ),

    unpack: (zipPath, folderPath, job) =>
      withZip(async zip => {
        const entries = (await entriesOf(zip, zipPath)).filter(
          entry => !entry.directory,
        );
        for (const [index, entry] of entries.entries()) {
          const bytes = await reading(
            zip,
            entry.getData(
              new zip.Uint8ArrayWriter(),
              entryOptions(job, index, entries.length),
            ),
          );
          await sandbox.write(`${folderPath}/${entry.filename}`, bytes);
        }
      }, job.signal),
  };
}
