import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Disk } from '../standIns/disk';

export const INDEXED_DB = { database: 'fernfold', store: 'disk' };

export function createBrowserDisk(): Disk {
  const store = createStore(INDEXED_DB.database, INDEXED_DB.store);
  return {
    get: name => get(name, store),
    set: (name, bytes) => set(name, bytes, store),
    remove: name => del(name, store),
    names: () => keys<string>(store),
  };
}
