const MAX_ENTRY_COUNT = 300;

/** Caches `compute` by its arguments, which must be JSON values. A full cache starts again. */
export function memoize(compute) {
  const results = new Map();
  return (...parameters) => {
    const key = JSON.stringify(parameters);
    if (results.size >= MAX_ENTRY_COUNT) results.clear();
    if (!results.has(key)) results.set(key, compute(...parameters));
    return results.get(key);
  };
}
