// Import this before the driver: the file library looks for its native side as it loads.
import { posix } from 'node:path';
import { NativeModules, Platform } from 'react-native';
import { SQLitePlugin } from 'react-native-sqlite-storage/lib/sqlite.core';
import { loadSql } from '../repository/fixtures';
import { createNativeSqlite } from './sqliteNative';

const files = new Map();

const inside = folder =>
  [...files.keys()].filter(path => posix.dirname(path) === folder);
const exists = path => files.has(path) || inside(path).length > 0;

function mustExist(path) {
  if (!exists(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

NativeModules.ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: '/data/user/0/app/files',
    LibraryDirectoryPath: '/var/mobile/App/Library',
  }),
  exists: async path => exists(path),
  async mkdir() {},
  async readDir(folder) {
    mustExist(folder);
    return inside(folder).map(path => ({ path, name: posix.basename(path) }));
  },
  async stat(path) {
    mustExist(path);
    return { size: files.get(path).length };
  },
  async moveFile(from, to) {
    mustExist(from);
    if (Platform.OS === 'ios' && exists(to)) {
      throw new Error('An item with the same name already exists');
    }
    files.set(to, files.get(from));
    files.delete(from);
  },
  async unlink(path) {
    mustExist(path);
    files.delete(path);
  },
};

/** A phone with the app freshly installed. */
export async function newPhone(os) {
  Platform.OS = os;
  files.clear();
  // The library remembers open databases for as long as JavaScript runs.
  SQLitePlugin.prototype.openDBs = {};
  const { module, ...controls } = createNativeSqlite(
    os,
    await loadSql(),
    files,
  );
  NativeModules.SQLite = module;
  return { files, ...controls };
}
