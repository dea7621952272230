import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  getFSInfo,
  hash,
  moveFile,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Platform } from 'react-native';
import type { FileEntry, Files, Folder } from '@/services/files';
import { documents } from './documents';
import { fileUri, folderPath, remove, writeAnew } from './sandbox';

/** What the camera, image and PDF libraries write into the system's temporary folder. */
const LEFT_BEHIND = /\.(jpg|png|gif|pdf)$/;

/** Bytes cross to native code as base64. In pieces, they fit Android's small Java heap. */
const PIECE_BYTES = 1_500_000;

function pathIn(folder: Folder, name?: string): string {
  if (name?.split('/').includes('..')) {
    throw new Error('A file name cannot leave its folder');
  }
  return name ? `${folderPath(folder)}/${name}` : folderPath(folder);
}

const itemsIn = async (path: string) =>
  (await exists(path)) ? readDir(path) : [];

async function list(path: string): Promise<FileEntry[]> {
  return (await itemsIn(path))
    .filter(item => item.isFile())
    .map(({ name, size }) => ({ name, size }));
}

async function listFolders(path: string): Promise<string[]> {
  return (await itemsIn(path))
    .filter(item => item.isDirectory())
    .map(({ name }) => name);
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

async function readPieces(
  path: string,
  size: number,
  take: (piece: Uint8Array, at: number) => void,
): Promise<void> {
  for (let at = 0; at < size; at += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, size - at);
    take(fromBase64(await read(path, length, at, 'base64')), at);
  }
}

async function readStart(path: string, count: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(count, (await stat(path)).size));
  await readPieces(path, bytes.length, (piece, at) => bytes.set(piece, at));
  return bytes;
}

/** Decodes each piece as it comes, so that taps get through in between. */
async function readText(path: string): Promise<string> {
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  let text = '';
  await readPieces(path, (await stat(path)).size, piece => {
    text += decoder.decode(piece, { stream: true });
  });
  return text + decoder.decode();
}

const readBytes = (path: string): Promise<Uint8Array> =>
  readStart(path, Infinity);

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const pieceAt = (at: number): string =>
    toBase64(bytes.subarray(at, at + PIECE_BYTES));
  await writeFile(path, pieceAt(0), 'base64');
  for (let at = PIECE_BYTES; at < bytes.length; at += PIECE_BYTES) {
    await appendFile(path, pieceAt(at), 'base64');
  }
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
    // Where the image editor writes on iOS.
    await remove(`${CachesDirectoryPath}/ReactNative_cropped_image_`);
    for (const { name } of await list(TemporaryDirectoryPath)) {
      if (LEFT_BEHIND.test(name)) {
        await remove(`${TemporaryDirectoryPath}/${name}`);
      }
    }
    // Where iOS puts its copy of a chosen file.
    for (const name of await listFolders(TemporaryDirectoryPath)) {
      if (name.endsWith('-Inbox')) {
        await remove(`${TemporaryDirectoryPath}/${name}`);
      }
    }
  },

  list,
  listFolders,
  writeText: (path, text) =>
    writeAnew(path, () => writeBytes(path, utf8fromStringLoose(text))),
  readText,
  readBytes,
  readStart,
  hash: path => hash(path, 'sha256'),

  async freeSpace() {
    const { freeSpace, totalSpace } = await getFSInfo();
    // iOS's figure leaves out what it would purge to make room, so there only a write can tell.
    return Platform.OS === 'ios' ? totalSpace : freeSpace;
  },

  ...documents,
};
