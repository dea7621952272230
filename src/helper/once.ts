/** Makes a value on first use and keeps it. `Intl` formatters are slow to construct on Android. */
export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}
