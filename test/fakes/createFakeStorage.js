const getByteCount = (text) => Buffer.byteLength(text);

/** An in-memory AsyncStorage, with optional limits like Android's. `values` is its Map. */
export function createFakeStorage({ maxValueBytes = Infinity, maxTotalBytes = Infinity } = {}) {
  const values = new Map();

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (value && getByteCount(value) > maxValueBytes)
      throw new Error(`Value of ${key} is too large`);
    return value;
  }

  const storage = {
    values,
    maxTotalBytes,
    getUsedBytes: () => [...values.values()].reduce((sum, value) => sum + getByteCount(value), 0),
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(pairs) {
      const addedBytes = pairs.reduce(
        (sum, [key, value]) => sum + getByteCount(value) - getByteCount(values.get(key) ?? ''),
        0,
      );
      if (
        storage.maxTotalBytes < Infinity &&
        storage.getUsedBytes() + addedBytes > storage.maxTotalBytes
      ) {
        throw new Error('database or disk is full');
      }
      for (const [key, value] of pairs) values.set(key, value);
    },
    removeItem: (key) => storage.multiRemove([key]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}
