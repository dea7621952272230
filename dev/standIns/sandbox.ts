import type { Folder } from '@/services/files';
import type { FileDisk } from './disk';

/** `temporary` is where a native library, such as the camera, leaves its files. */
type SandboxFolder = Folder | 'temporary';

/** The app's private folders, which the file, camera, archive and share stand-ins all use. */
export interface Sandbox {
  path(folder: SandboxFolder, name?: string): string;
  find(path: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Like `find`, but rejects when the file is missing. */
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  size(path: string): Promise<number>;
  removeFile(path: string): Promise<void>;
  /** The file at `path`, or every file below that folder. */
  pathsAt(path: string): Promise<string[]>;
  freeSpace(): number;
}

interface Volume {
  root(): string;
  freeSpace(): number;
}

const PREFIX = 'files';
const ROOMY: Volume = { root: () => '/sandbox', freeSpace: () => 8e9 };

export function createSandbox(
  disk: FileDisk,
  { root, freeSpace }: Volume = ROOMY,
): Sandbox {
  function nameOf(path: string) {
    if (
      !`${path}/`.startsWith(`${root()}/`) ||
      path.split('/').includes('..')
    ) {
      throw new Error(`Outside the app's folders: ${path}`);
    }
    return PREFIX + path.slice(root().length);
  }

  const find = async (path: string) =>
    (await disk.get(nameOf(path))) as Uint8Array<ArrayBuffer> | undefined;

  return {
    path: (folder, name) => [root(), folder, name].filter(Boolean).join('/'),
    find,
    async read(path) {
      const bytes = await find(path);
      if (!bytes) {
        throw new Error(`No such file: ${path}`);
      }
      return bytes;
    },
    async write(path, content) {
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      if (bytes.length > freeSpace()) {
        throw new Error('No space left on the device');
      }
      await disk.set(nameOf(path), bytes);
    },
    size: async path => disk.size(nameOf(path)),
    removeFile: async path => disk.remove(nameOf(path)),
    async pathsAt(path) {
      const start = `${nameOf(path)}/`;
      return (await disk.names())
        .filter(name => `${name}/`.startsWith(start))
        .map(name => root() + name.slice(PREFIX.length));
    },
    freeSpace,
  };
}
