// The checks that a file passes both before it is called a backup and before it is restored.
import { photosNamedIn, type Contents } from '@/domain/safety/backup/contents';
import {
  checkDirectory,
  DATA_FILE,
  isEvidenceFile,
  SUMS_FILE,
} from '@/domain/safety/backup/directory';
import {
  BackupFault,
  refuseUnless,
  type FaultKind,
} from '@/domain/safety/backup/fault';
import { parseContents } from '@/domain/safety/backup/parse';
import { listsExactly, type Sums } from '@/domain/safety/backup/sums';
import type { Services } from '@/services';
import { ArchiveError, type ArchiveFailure } from '@/services/archive';
import { nameInPath, type Files } from '@/services/files';
import {
  inSlices,
  stopIfCancelled,
  partOfProgress,
  type Progress,
} from '@/helper/progress';

export interface Unpacked {
  folder: string;
  contents: Contents;
  photos: Sums;
}

interface Source {
  zipPath: string;
  code: string;
  /** Where to unpack. The caller removes it, whatever the result. */
  folder: string;
}

const ZIP_MARK = 'PK';

export async function hashAll(
  files: Files,
  paths: readonly string[],
  progress: Progress,
): Promise<Sums> {
  const sums: Sums = new Map();
  for (const path of paths) {
    stopIfCancelled(progress);
    sums.set(nameInPath(path), await files.hash(path));
    progress.onProgress?.(sums.size / paths.length);
  }
  return sums;
}

const throwAsFault =
  (kinds: Partial<Record<ArchiveFailure, FaultKind>>) =>
  (error: unknown): never => {
    const kind = error instanceof ArchiveError && kinds[error.failure];
    throw kind ? new BackupFault(kind) : error;
  };

/** All that can be checked without the code. Resolves with each entry's size. */
async function inspect(
  { archive, files }: Services,
  zipPath: string,
): Promise<Map<string, number>> {
  const start = await files.readStart(zipPath, ZIP_MARK.length);
  refuseUnless(
    ZIP_MARK.startsWith(String.fromCharCode(...start)),
    'notABackup',
  );
  const entries = await archive
    .list(zipPath)
    .catch(throwAsFault({ damaged: 'cutOff' }));
  checkDirectory(entries, await files.freeSpace());
  return new Map(entries.map(({ name, size }) => [name, size]));
}

export async function unpackAndVerify(
  services: Services,
  { zipPath, code, folder }: Source,
  progress: Progress,
): Promise<Unpacked> {
  const { archive, files } = services;
  const sizes = await inspect(services, zipPath);
  await archive
    .unpack(zipPath, folder, {
      password: code,
      ...partOfProgress(progress, 0, 0.5),
    })
    .catch(throwAsFault({ wrongPassword: 'wrongCode', damaged: 'altered' }));

  // The zip's directory was checked against the limits, but it may have understated the sizes.
  const found = await files.list(folder);
  refuseUnless(
    found.length === sizes.size &&
      found.every(({ name, size }) => sizes.get(name) === size),
    'altered',
  );

  // Read before the hashes, so that a newer format is called newer and not altered.
  const pathOf = (name: string): string => `${folder}/${name}`;
  const contents = await inSlices(
    parseContents(await files.readText(pathOf(DATA_FILE))),
    partOfProgress(progress, 0.5, 0.8),
  );

  const names = [...sizes.keys()].filter(isEvidenceFile);
  const paths = [DATA_FILE, ...names].map(pathOf);
  const sums = await hashAll(files, paths, partOfProgress(progress, 0.8, 1));
  const listed = await files.readText(pathOf(SUMS_FILE));
  const named = photosNamedIn(contents.records);
  refuseUnless(
    listsExactly(listed, sums) && names.every(name => named.has(name)),
    'altered',
  );
  sums.delete(DATA_FILE);
  return { folder, contents, photos: sums };
}
