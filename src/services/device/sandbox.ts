import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { Folder } from '@/services/files';

function keptRoot(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Records`
    : DocumentDirectoryPath;
}

export function folderPath(folder: Folder | 'preferences'): string {
  // No backup takes the cache, and Android's share sheet can reach nothing else.
  const temporary = folder === 'outbox' || folder === 'scratch';
  return `${temporary ? CachesDirectoryPath : keptRoot()}/${folder}`;
}

/**
 * Keeps the kept folders out of iCloud; on Android the manifest does that. The
 * mark is on their parent, so it outlasts a restore that swaps one of them.
 */
export function excludeFromBackup(): Promise<void> {
  return mkdir(keptRoot(), { NSURLIsExcludedFromBackupKey: true });
}

export function fileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function pathOfUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function remove(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android gives a missing file no error code of its own.
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Clears the way for `write` to create `path`, and leaves no half-written file. */
export async function writeAnew(
  path: string,
  write: () => Promise<unknown>,
): Promise<void> {
  if (path.startsWith(keptRoot())) {
    await excludeFromBackup();
  }
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  await remove(path);
  try {
    await write();
  } catch (error) {
    await remove(path);
    throw error;
  }
}
