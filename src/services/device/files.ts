import {
  copyFile,
  exists,
  getFSInfo,
  hash,
  moveFile,
  pickFile,
  read,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';
import type { FileEntry, Files, Folder, PickResult } from '@/services/files';
import { fileUri, folderPath, remove, writeAnew } from './sandbox';

/** What the camera and PDF libraries write into the system's temporary folder. */
const LEFT_BEHIND = /\.(jpg|png|gif|pdf)$/;

/** Android's `read` takes its position as a 32-bit integer. */
const LAST_POSITION = 2 ** 31 - 1;

function pathIn(folder: Folder, name?: string): string {
  if (name?.split('/').includes('..')) {
    throw new Error('A file name cannot leave its folder');
  }
  return name ? `${folderPath(folder)}/${name}` : folderPath(folder);
}

async function list(path: string): Promise<FileEntry[]> {
  const entries = (await exists(path)) ? await readDir(path) : [];
  return entries
    .filter(entry => entry.isFile())
    .map(({ name, size }) => ({ name, size }));
}

async function transfer(
  from: string,
  to: string,
  carry: typeof copyFile,
): Promise<void> {
  // A missing source must fail before the destination is cleared.
  await stat(from);
  if (from !== to) {
    await writeAnew(to, () => carry(from, to));
  }
}

/** `stat` cannot size a `content://` address, so this looks for a byte past the limit. */
async function isKnownToExceed(uri: string, bytes: number): Promise<boolean> {
  if (bytes > LAST_POSITION) {
    return false;
  }
  return read(uri, 1, bytes, 'base64').then(Boolean, () => false);
}

async function pick(maxBytes: number): Promise<PickResult> {
  // Providers disagree on the types of CSV and zip files, so none is filtered out.
  const [uri] = await pickFile({ mimeTypes: ['*/*'] });
  if (!uri) {
    return { type: 'cancelled' };
  }
  if (await isKnownToExceed(uri, maxBytes)) {
    return { type: 'tooLarge' };
  }
  // The address is a token, `content://` or `bookmark://`: decoding would break it.
  const path = pathIn('scratch', uuid());
  await writeAnew(path, () => copyFile(uri, path));
  const { size } = await stat(path);
  if (size > maxBytes) {
    await remove(path);
    return { type: 'tooLarge' };
  }
  return { type: 'picked', path, size };
}

export const files: Files = {
  path: pathIn,
  imageUri: async path => ((await exists(path)) ? fileUri(path) : null),
  copy: (from, to) => transfer(from, to, copyFile),
  move: (from, to) => transfer(from, to, moveFile),
  remove,

  async clearTemporary() {
    await remove(folderPath('outbox'));
    await remove(folderPath('scratch'));
    for (const { name } of await list(TemporaryDirectoryPath)) {
      if (LEFT_BEHIND.test(name)) {
        await remove(`${TemporaryDirectoryPath}/${name}`);
      }
    }
  },

  list,
  writeText: (path, text) =>
    writeAnew(path, () => writeFile(path, text, 'utf8')),
  readText: path => readFile(path, 'utf8'),

  async readStart(path, count) {
    const length = Math.min(count, (await stat(path)).size);
    // iOS takes a length of 0 for the whole file. The library's "ascii" is Latin-1.
    const start = length > 0 ? await read(path, length, 0, 'ascii') : '';
    return Uint8Array.from(start, character => character.charCodeAt(0));
  },

  hash: path => hash(path, 'sha256'),
  freeSpace: async () => (await getFSInfo()).freeSpace,
  pick,
};
