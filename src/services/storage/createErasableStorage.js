import { getStorageKey, listStorageKeys, removeStorageKeys } from './storageKeys';

/**
 * Wraps `storage` for one user's account. `erase` removes that user's values and drops later writes
 * to them, since a throttled save or a late response would otherwise store the data again.
 */
export function createErasableStorage(storage, userId) {
  let isKeyErased = () => false;
  return {
    ...storage,

    async setItem(key, value) {
      if (!isKeyErased(key)) await storage.setItem(key, value);
    },

    async multiSet(pairs) {
      const keptPairs = pairs.filter(([key]) => !isKeyErased(key));
      if (keptPairs.length > 0) await storage.multiSet(keptPairs);
    },

    /** A value whose name starts with one of `keptPrefixes` stays, and can still be written. */
    async erase(keptPrefixes = []) {
      isKeyErased = (key) =>
        !keptPrefixes.some((prefix) => key.startsWith(getStorageKey(userId, prefix)));
      const keys = await listStorageKeys(storage, getStorageKey(userId, ''));
      await removeStorageKeys(storage, keys.filter(isKeyErased));
    },
  };
}
