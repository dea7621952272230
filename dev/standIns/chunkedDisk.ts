import type { Disk } from './disk';

/** Chromium keeps a value of 64 KiB or more in a file of its own, which is slow to read. */
const CHUNK_BYTES = 32 * 1024;

export interface ChunkStore {
  /** In order, and none for a file that is missing. */
  read(name: string): Promise<Uint8Array[]>;
  /** Stores the numbered chunks and drops those from `count` on: all of that, or nothing. */
  write(
    name: string,
    chunks: [number, Uint8Array][],
    count: number,
  ): Promise<void>;
  names(): Promise<string[]>;
}

/** The last chunk is always short, so that even an empty file has one. */
export function chunksOf(bytes: Uint8Array): Uint8Array[] {
  const length = Math.floor(bytes.length / CHUNK_BYTES) + 1;
  return Array.from({ length }, (_, at) =>
    bytes.subarray(at * CHUNK_BYTES, (at + 1) * CHUNK_BYTES),
  );
}

function joined(chunks: Uint8Array[]): Uint8Array {
  const size = chunks.reduce((sum, { length }) => sum + length, 0);
  const bytes = new Uint8Array(size);
  chunks.forEach((chunk, at) => bytes.set(chunk, at * CHUNK_BYTES));
  return bytes;
}

/** Compares four bytes at a time, so a short chunk always counts as changed. */
function isUnchanged(chunk: Uint8Array, earlier?: Uint8Array): boolean {
  if (chunk.length < CHUNK_BYTES || earlier?.length !== CHUNK_BYTES) {
    return false;
  }
  const [now, then] = [chunk, earlier].map(
    ({ buffer, byteOffset }) =>
      new Int32Array(buffer, byteOffset, CHUNK_BYTES / 4),
  );
  for (let at = 0; at < now.length; at++) {
    if (now[at] !== then[at]) {
      return false;
    }
  }
  return true;
}

/**
 * A Disk that stores only the parts of a file that changed, as SQLite does on a phone.
 * It keeps the bytes that pass through it, so nothing else may change them or write to the store.
 */
export function createChunkedDisk(store: ChunkStore): Disk {
  const stored = new Map<string, Uint8Array>();
  return {
    async get(name) {
      const chunks = stored.has(name) ? [] : await store.read(name);
      if (chunks.length > 0) {
        stored.set(name, joined(chunks));
      }
      return stored.get(name);
    },
    async set(name, bytes) {
      const earlier = chunksOf(stored.get(name) ?? new Uint8Array());
      const chunks = chunksOf(bytes);
      const changed = [...chunks.entries()].filter(
        ([at, chunk]) => !isUnchanged(chunk, earlier[at]),
      );
      // Storing a view would store the whole file behind it.
      await store.write(
        name,
        changed.map(([at, chunk]) => [at, chunk.slice()]),
        chunks.length,
      );
      stored.set(name, bytes);
    },
    async remove(name) {
      await store.write(name, [], 0);
      stored.delete(name);
    },
    names: store.names,
  };
}
