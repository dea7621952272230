import { bytesToHex } from '@noble/hashes/utils.js';
import {
  nameInPath,
  takeEach,
  type FileEntry,
  type Files,
  type PickedFile,
  type SaveResult,
  type TooLarge,
} from '@/services/files';
import type { Sandbox } from './sandbox';

interface Host {
  /** What the user picked: nothing if they cancelled. */
  chooseFiles(several: boolean): Promise<File[]>;
  saveFile(file: File): Promise<SaveResult>;
  imageUri(path: string, bytes: Uint8Array<ArrayBuffer>): string;
}

export function createFiles(sandbox: Sandbox, host: Host): Files {
  const copy = async (from: string, to: string) =>
    sandbox.write(to, await sandbox.read(from));

  async function remove(path: string) {
    await Promise.all((await sandbox.pathsAt(path)).map(sandbox.removeFile));
  }

  async function takeIn(
    file: File,
    maxBytes: number,
  ): Promise<PickedFile | TooLarge> {
    const { name, size } = file;
    if (size > maxBytes) {
      return { type: 'tooLarge', name };
    }
    const path = sandbox.path('scratch', crypto.randomUUID());
    await sandbox.write(path, new Uint8Array(await file.arrayBuffer()));
    return { type: 'picked', name, path, size };
  }

  return {
    path: sandbox.path,
    async imageUri(path) {
      const bytes = await sandbox.find(path);
      return bytes ? host.imageUri(path, bytes) : null;
    },
    copy,
    async move(from, to) {
      const paths = await sandbox.pathsAt(from);
      if (paths.length === 0) {
        throw new Error(`No such file or folder: ${from}`);
      }
      await remove(to);
      for (const path of paths) {
        await copy(path, to + path.slice(from.length));
        await sandbox.removeFile(path);
      }
    },
    remove,
    async clearTemporary() {
      for (const folder of ['outbox', 'scratch', 'temporary'] as const) {
        await remove(sandbox.path(folder));
      }
    },
    async list(folder) {
      const entries: FileEntry[] = [];
      for (const path of await sandbox.pathsAt(folder)) {
        const name = path.slice(folder.length + 1);
        if (name && !name.includes('/')) {
          entries.push({ name, size: await sandbox.size(path) });
        }
      }
      return entries;
    },
    async listFolders(folder) {
      const names = (await sandbox.pathsAt(folder))
        .map(path => path.slice(folder.length + 1).split('/'))
        .filter(parts => parts.length > 1)
        .map(([name]) => name);
      return [...new Set(names)];
    },
    writeText: sandbox.write,
    readBytes: sandbox.read,
    readText: async path =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(
        await sandbox.read(path),
      ),
    readStart: async (path, count) =>
      (await sandbox.read(path)).slice(0, count),
    async hash(path) {
      const bytes = await sandbox.read(path);
      return bytesToHex(
        new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
      );
    },
    freeSpace: async () => sandbox.freeSpace(),
    async pick(maxBytes) {
      const [file] = await host.chooseFiles(false);
      return file ? takeIn(file, maxBytes) : { type: 'cancelled' };
    },
    pickMany: async (maxBytes, maxCount) =>
      takeEach(await host.chooseFiles(true), maxCount, file =>
        takeIn(file, maxBytes),
      ),
    save: async (path, type) =>
      host.saveFile(
        new File([await sandbox.read(path)], nameInPath(path), { type }),
      ),
  };
}
