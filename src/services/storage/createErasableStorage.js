import { getStorageKey, listStorageKeys, removeStorageKeys } from './storageKeys';

/**
 * Wraps `storage` for one user's account. `erase` removes that user's values and drops every later
 * write, since a throttled save or a late response would otherwise store their data again.
 */
export function createErasableStorage(storage, userId) {
  let isErased = false;
  return {
    ...storage,
    setItem: async (key, value) => (isErased ? undefined : storage.setItem(key, value)),
    multiSet: async (pairs) => (isErased ? undefined : storage.multiSet(pairs)),
    async erase() {
      isErased = true;
      await removeStorageKeys(storage, await listStorageKeys(storage, getStorageKey(userId, '')));
    },
  };
}
