import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { documentDialogsDouble } from './documentDialogs';
import { nativeError } from './platform';

const sandboxes = [];
export function removeSandboxes() {
  sandboxes.splice(0).forEach(root => fs.rmSync(root, { recursive: true }));
}
// The benchmark uses this double too, outside Jest.
globalThis.afterEach?.(removeSandboxes);

const FOLDERS = {
  android: {
    DocumentDirectoryPath: 'files',
    CachesDirectoryPath: 'cache',
    TemporaryDirectoryPath: 'cache',
  },
  ios: {
    DocumentDirectoryPath: 'Documents',
    LibraryDirectoryPath: 'Library',
    CachesDirectoryPath: 'Library/Caches',
    TemporaryDirectoryPath: 'tmp/',
  },
};

/** The native side of @dr.pogodin/react-native-fs, on a real temporary folder, with the file dialogs. */
export function fileSystemDouble(os) {
  const android = os === 'android';
  // The name shows up any address that is not encoded and decoded properly.
  const root = fs.mkdtempSync(join(tmpdir(), 'fernfold é#%41 '));
  sandboxes.push(root);
  const folders = {};
  for (const [name, path] of Object.entries(FOLDERS[os])) {
    folders[name] = join(root, 'app', path);
    fs.mkdirSync(folders[name], { recursive: true });
  }

  const excluded = new Set();
  const dialogs = documentDialogsDouble(os, {
    outside: join(root, 'outside'),
    temporary: folders.TemporaryDirectoryPath,
  });
  const describe = path => {
    const info = fs.statSync(path);
    return { size: info.size, type: info.isDirectory() ? '1' : '0' };
  };
  const write = (path, bytes) => {
    fs.writeFileSync(path, bytes.subarray(0, disk.free));
    if (bytes.length > disk.free) {
      throw nativeError('RNFS', 'write failed: ENOSPC (No space left)');
    }
  };
  const refuseToReplaceOnIos = path => {
    if (!android && fs.existsSync(path)) {
      throw nativeError('NSCocoaErrorDomain:516', 'The item already exists');
    }
  };

  const native = {
    getConstants: () => ({
      ...folders,
      FileTypeRegular: '0',
      FileTypeDirectory: '1',
    }),
    exists: async path => fs.existsSync(path),
    stat: async path => describe(path),
    async mkdir(path, options) {
      fs.mkdirSync(path, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) {
        excluded.add(path);
      }
    },
    async unlink(path) {
      if (!fs.existsSync(path)) {
        throw nativeError(android ? 'RNFS' : 'ENOENT', 'File does not exist');
      }
      fs.rmSync(path, { recursive: true });
      excluded.delete(path);
    },
    async copyFile(from, to) {
      refuseToReplaceOnIos(to);
      write(to, fs.readFileSync(dialogs.open(from)));
    },
    async moveFile(from, to) {
      refuseToReplaceOnIos(to);
      fs.renameSync(from, to);
    },
    readDir: async path =>
      fs
        .readdirSync(path)
        .map(name => ({ name, ...describe(join(path, name)) })),
    writeFile: async (path, data) => write(path, Buffer.from(data, 'base64')),
    appendFile: async (path, data) =>
      write(
        path,
        Buffer.concat([fs.readFileSync(path), Buffer.from(data, 'base64')]),
      ),
    async read(path, length, position) {
      const end = length > 0 || android ? position + length : undefined;
      return fs.readFileSync(path).subarray(position, end).toString('base64');
    },
    hash: async (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: disk.free }),
  };

  const disk = {
    modules: { ReactNativeFs: native, RNDocumentPicker: dialogs.native },
    cache: folders.CachesDirectoryPath,
    temporary: folders.TemporaryDirectoryPath,
    free: 5e9,
    dialogs,
    put(path, content) {
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, content);
      return path;
    },
    text: path => fs.readFileSync(path, 'utf8'),
    /** The name of every file that the app holds. */
    names: () =>
      fs
        .readdirSync(join(root, 'app'), {
          recursive: true,
          withFileTypes: true,
        })
        .filter(entry => entry.isFile())
        .map(entry => entry.name)
        .sort(),
    goesToICloud: path =>
      ![disk.cache, disk.temporary, ...excluded].some(folder =>
        path.startsWith(folder),
      ),
  };
  return disk;
}
