import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileDisk } from '../standIns/disk';

export const FILE_STORE = { database: 'fernfold-files', store: 'files' };

/** Keeps each file as a Blob, whose size is known without reading it. */
export function createBrowserDisk(): FileDisk {
  const store = createStore(FILE_STORE.database, FILE_STORE.store);
  return {
    async get(name) {
      const blob = await get<Blob>(name, store);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    set: (name, bytes) => set(name, new Blob([bytes as BlobPart]), store),
    size: async name => (await get<Blob>(name, store))?.size ?? 0,
    remove: name => del(name, store),
    names: () => keys<string>(store),
  };
}
