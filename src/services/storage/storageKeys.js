/** Changing how anything is stored needs a new version, and a migration from this one. */
export const STORAGE_FORMAT_VERSION = 1;

/** Every stored value belongs to one user: `v1/<userId>/<name>`. */
export function getStorageKey(userId, name) {
  return `v${STORAGE_FORMAT_VERSION}/${userId}/${name}`;
}

export async function listStorageKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readJson(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

/** Returns the parsed values of every key that starts with `prefix`, in no particular order. */
export async function readJsonValues(storage, prefix) {
  const keys = await listStorageKeys(storage, prefix);
  if (keys.length === 0) return [];
  return (await storage.multiGet(keys)).map(([, text]) => JSON.parse(text));
}

/** AsyncStorage refuses an empty list of keys. */
export async function removeStorageKeys(storage, keys) {
  if (keys.length > 0) await storage.multiRemove(keys);
}
