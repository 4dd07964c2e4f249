/** Caches every result for the lifetime of the returned function. */
export function memoize<Key, Value extends string | number | null>(
  computeValue: (key: Key) => Value
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = computeValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
