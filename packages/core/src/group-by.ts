/** An item can be in several groups. A null key puts it in none. */
export function groupBy<T>(
  items: Iterable<T>,
  keysOf: (item: T) => (string | null)[],
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      if (key === null) continue;
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
