/** Named bytes that outlive the app: what the stand-ins have in place of a phone's storage. */
export interface Disk {
  get(name: string): Promise<Uint8Array | undefined>;
  set(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

export interface FileDisk extends Disk {
  /** Does not read the file. 0 if it is missing. */
  size(name: string): Promise<number>;
}

/** Copies on the way in and out, as a real disk does. */
export function createMemoryDisk(): FileDisk {
  const files = new Map<string, Uint8Array>();
  return {
    async get(name) {
      return files.get(name)?.slice();
    },
    async set(name, bytes) {
      files.set(name, new Uint8Array(bytes));
    },
    async remove(name) {
      files.delete(name);
    },
    async size(name) {
      return files.get(name)?.length ?? 0;
    },
    async names() {
      return [...files.keys()];
    },
  };
}
