/** Caches the result of `compute` for as long as its argument is reachable. */
export function memoize<Key extends object, Value extends object>(
  compute: (key: Key) => Value
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached) {
      return cached;
    }
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
