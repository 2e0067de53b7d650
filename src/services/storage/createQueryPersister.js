import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { writeWithEviction } from './chapterCache';
import { readChunkedValue, removeChunkedValue, writeChunkedValue } from './chunkedValues';
import { getStorageKey } from './storageKeys';

/** Keeps a user's query results on the device, so that screens open without a connection. */
export function createQueryPersister({ storage }, userId) {
  return createAsyncStoragePersister({
    key: getStorageKey(userId, 'queries'),
    storage: {
      getItem: async (key) => (await readChunkedValue(storage, key))?.text,
      setItem: (key, text) =>
        writeWithEviction(storage, () => writeChunkedValue(storage, key, text)),
      removeItem: (key) => removeChunkedValue(storage, key),
    },
  });
}
