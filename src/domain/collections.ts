/** Keeps the first item of each id. */
export function removeDuplicateIds<Item extends { id: string }>(items: readonly Item[]): Item[] {
  const seenIds = new Set<string>();
  return items.filter((item) => !seenIds.has(item.id) && seenIds.add(item.id));
}

type ResultCache<Key, Value> = {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): void;
};

/** Caches each result of `compute` for the lifetime of the returned function. */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  results: ResultCache<Key, Value> = new Map()
): (key: Key) => Value {
  return (key) => {
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(key);
    results.set(key, result);
    return result;
  };
}

/** Caches the result of `compute` for as long as its immutable argument is referenced. */
export function memoizeByReference<Key extends object, Value>(
  compute: (key: Key) => Value
): (key: Key) => Value {
  return memoize(compute, new WeakMap());
}

/** Keeps the order of `items`, within each group and among the groups. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
