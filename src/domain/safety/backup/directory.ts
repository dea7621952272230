// The files in a backup's zip, judged by its directory alone.
import { LIMITS } from '../../records/limits';
import { fileName } from '../../records';
import { refuseUnless } from './fault';

export const DATA_FILE = 'data.json';
export const SUMS_FILE = 'SHA256SUMS';

/** A hash, the longest photo name, and what separates them. */
const MOST_BYTES_PER_SUM = 140;

/** The database stores searched text twice, and keeps a journal while it writes. */
const DATABASE_GROWTH = 3;

interface Sized {
  name: string;
  size: number;
}

export const isEvidenceFile = (name: string): boolean =>
  name !== DATA_FILE && fileName.accepts(name);

export const totalSize = (entries: readonly Sized[]): number =>
  entries.reduce((sum, { size }) => sum + size, 0);

const sizeOf = (entries: readonly Sized[], file: string): number =>
  totalSize(entries.filter(({ name }) => name === file));

export function checkSizes(entries: readonly Sized[], freeSpace: number): void {
  const dataSize = sizeOf(entries, DATA_FILE);
  refuseUnless(entries.length <= LIMITS.backupFiles, 'notABackup');
  refuseUnless(dataSize <= LIMITS.backupJsonBytes, 'tooMuchText');
  refuseUnless(
    totalSize(entries) + DATABASE_GROWTH * dataSize <= freeSpace,
    'noSpace',
  );
}

/** Only bare, known names pass, so nothing can be unpacked outside its folder. */
export function checkDirectory(
  entries: readonly (Sized & { encrypted: boolean })[],
  freeSpace: number,
): void {
  const names = new Set(entries.map(({ name }) => name));
  refuseUnless(names.has(DATA_FILE), 'notABackup');
  checkSizes(entries, freeSpace);
  const others = [...names].filter(name => !isEvidenceFile(name));
  refuseUnless(names.has(SUMS_FILE) && others.length === 2, 'notABackup');
  refuseUnless(
    entries.every(({ encrypted }) => encrypted),
    'notEncrypted',
  );
  refuseUnless(
    names.size === entries.length &&
      sizeOf(entries, SUMS_FILE) <= MOST_BYTES_PER_SUM * entries.length,
    'altered',
  );
}
