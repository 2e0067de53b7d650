import { listStorageKeys, readJson, removeStorageKeys } from './storageKeys';

/** Android cannot read back a value above about 2 MB. A chunk is at most 750 kB of UTF-8. */
const CHUNK_PATTERN = /[^]{1,250000}(?![\udc00-\udfff])/g;

const getChunkKey = (key, index) => `${key}#${index}`;

export class StorageFullError extends Error {
  code = 'storage_full';
}

export async function removeChunkedValue(storage, key) {
  const chunkKeys = await listStorageKeys(storage, getChunkKey(key, ''));
  await removeStorageKeys(storage, [key, ...chunkKeys]);
}

/**
 * Stores `text` in chunks and `metadata` under `key`. A failure leaves nothing behind. A single chunk
 * replaces the previous value in place, so that killing the app does not lose both.
 */
export async function writeChunkedValue(storage, key, text, metadata) {
  const chunks = text.match(CHUNK_PATTERN);
  const chunkKeys = chunks.map((chunk, index) => getChunkKey(key, index));
  const manifest = { ...metadata, chunkCount: chunks.length, length: text.length };
  try {
    // iOS writes each chunk separately, and the previous manifest must not describe a mixture.
    if (chunks.length > 1) await storage.removeItem(key);
    await storage.multiSet([
      ...chunks.map((chunk, index) => [chunkKeys[index], chunk]),
      [key, JSON.stringify(manifest)],
    ]);
    const storedKeys = await listStorageKeys(storage, getChunkKey(key, ''));
    await removeStorageKeys(
      storage,
      storedKeys.filter((storedKey) => !chunkKeys.includes(storedKey)),
    );
  } catch (cause) {
    await removeChunkedValue(storage, key);
    throw new StorageFullError(`Cannot store ${text.length} characters: ${cause.message}`);
  }
}

/** Returns the stored metadata with its `text`, or null. */
export async function readChunkedValue(storage, key) {
  const manifest = await readJson(storage, key);
  if (!manifest) return null;
  const chunkKeys = Array.from({ length: manifest.chunkCount }, (_, index) =>
    getChunkKey(key, index),
  );
  const text = (await storage.multiGet(chunkKeys)).map(([, chunk]) => chunk).join('');
  return text.length === manifest.length ? { ...manifest, text } : null;
}
