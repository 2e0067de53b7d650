import {
  readChunkedValue,
  removeChunkedValue,
  StorageFullError,
  writeChunkedValue,
} from './chunkedValues';
import { getStorageKey } from './storageKeys';

const getChapterKey = (userId, chapterId) => getStorageKey(userId, `chapters/${chapterId}`);

/** Returns the manifests of every user's chapters, oldest first. */
async function listManifests(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => /\/chapters\/[^#]+$/.test(key));
  if (keys.length === 0) return [];
  return (await storage.multiGet(keys))
    .map(([key, text]) => ({ key, ...JSON.parse(text) }))
    .sort((first, second) => first.savedAt - second.savedAt);
}

/** Runs `write`, evicting the oldest chapter on the device each time that it fails. */
export async function writeWithEviction(storage, write) {
  for (;;) {
    try {
      return await write();
    } catch (cause) {
      const [oldestChapter] = await listManifests(storage);
      if (!oldestChapter)
        throw new StorageFullError(`No chapter is left to evict: ${cause.message}`);
      await removeChunkedValue(storage, oldestChapter.key);
    }
  }
}

export function createChapterCache({ storage, clock }, userId) {
  return {
    /** Returns `{ revision, content }`, or null. */
    async readChapter(chapterId) {
      const value = await readChunkedValue(storage, getChapterKey(userId, chapterId));
      return value && { revision: value.revision, content: JSON.parse(value.text) };
    },

    writeChapter({ id, title, revision }, content) {
      const metadata = { id, title, revision, savedAt: clock.getNow().getTime() };
      return writeChunkedValue(
        storage,
        getChapterKey(userId, id),
        JSON.stringify(content),
        metadata,
      );
    },

    removeChapter: (chapterId) => removeChunkedValue(storage, getChapterKey(userId, chapterId)),

    /** Returns `{ id, title, revision, length }` for each of this user's chapters. */
    async listChapters() {
      const manifests = await listManifests(storage);
      return manifests.filter(({ key, id }) => key === getChapterKey(userId, id));
    },
  };
}
