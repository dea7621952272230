/** Ascending order for numbers, days and folded text. */
export function compare<T extends string | number>(a: T, b: T): number {
  return Number(a > b) - Number(a < b);
}

/** Puts each number's length before it, so that "loan 2" comes before "loan 10". */
export function naturalKey(text: string): string {
  return text.replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** Hermes has no `Map.groupBy`. */
export function groupedBy<T, K>(
  items: readonly T[],
  keyOf: (item: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    groups.set(keyOf(item), group);
    group.push(item);
  }
  return groups;
}
