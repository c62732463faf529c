type Cache<Key, Value> = {
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => unknown;
};

function memoizeInCache<Key, Value extends object>(
  computeValue: (key: Key) => Value,
  cache: Cache<Key, Value>
): (key: Key) => Value {
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue) {
      return cachedValue;
    }
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}

/** Caches the result of `computeValue` for as long as its argument is reachable. */
export function memoize<Key extends object, Value extends object>(
  computeValue: (key: Key) => Value
): (key: Key) => Value {
  return memoizeInCache(computeValue, new WeakMap<Key, Value>());
}

/** Caches the result of `computeValue` permanently, for a numeric id or for no argument. */
export function memoizeById<Id extends number | void, Value extends object>(
  computeValue: (id: Id) => Value
): (id: Id) => Value {
  return memoizeInCache(computeValue, new Map<Id, Value>());
}
