// A zip does not bind an entry's bytes to its name, and iOS does not check their signature.
// So a backup lists the hash of each file, in the form that `sha256sum` reads and writes.

/** SHA-256 in hex, by file name. */
export type Sums = Map<string, string>;

export function sumsText(sums: Sums): string {
  return [...sums].map(([name, hash]) => `${hash}  ${name}\n`).join('');
}

/** Whether `text` lists exactly these files with these hashes, in any order. */
export function listsExactly(text: string, sums: Sums): boolean {
  const linesOf = (list: string): string =>
    list.replace(/ \*/g, '  ').trim().split(/\r?\n/).sort().join('\n');
  return linesOf(text) === linesOf(sumsText(sums));
}
