import { createStore, keys, promisifyRequest } from 'idb-keyval';
import type { ChunkStore } from '../../standIns/chunkedDisk';

/** Each key is a file's name and a chunk's number. */
export const CHUNK_STORE = { database: 'fernfold-database', store: 'chunks' };

const from = (name: string, first: number): IDBKeyRange =>
  IDBKeyRange.bound([name, first], [name, Infinity]);

export function createChunkStore(): ChunkStore {
  const inTransaction = createStore(CHUNK_STORE.database, CHUNK_STORE.store);
  return {
    read: name =>
      inTransaction('readonly', store =>
        promisifyRequest(store.getAll(from(name, 0))),
      ),
    write: (name, chunks, count) =>
      inTransaction('readwrite', store => {
        chunks.forEach(([at, chunk]) => store.put(chunk, [name, at]));
        store.delete(from(name, count));
        return promisifyRequest(store.transaction);
      }),
    async names() {
      const all = await keys<[string, number]>(inTransaction);
      return [...new Set(all.map(([name]) => name))];
    },
  };
}
