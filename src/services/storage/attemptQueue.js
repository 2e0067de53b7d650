import { writeWithEviction } from './chapterCache';
import { getStorageKey, readJson, readJsonValues, removeStorageKeys } from './storageKeys';

/**
 * Stores a user's last snapshot and the attempts that follow it. Each entry has its own key, so
 * appending costs the same however long the queue is. Writes run one at a time, in order.
 */
export function createAttemptQueue({ storage }, userId) {
  const checkpointKey = getStorageKey(userId, 'checkpoint');
  const entryPrefix = getStorageKey(userId, 'queue/');
  const getEntryKey = ({ sequenceNumber }) => `${entryPrefix}${sequenceNumber}`;
  let lastWrite = Promise.resolve();

  function writeJson(key, value) {
    const write = lastWrite.then(() =>
      writeWithEviction(storage, () => storage.setItem(key, JSON.stringify(value))),
    );
    lastWrite = write.catch(() => {});
    return write;
  }

  const removeEntries = (entries) => removeStorageKeys(storage, entries.map(getEntryKey));

  return {
    /** Returns the checkpoint, or null, and the unacknowledged entries in order. */
    async load() {
      const checkpoint = await readJson(storage, checkpointKey);
      const storedEntries = await readJsonValues(storage, entryPrefix);
      const isAcknowledged = ({ sequenceNumber }) =>
        sequenceNumber <= (checkpoint?.lastAcknowledgedSequenceNumber ?? 0);
      await removeEntries(storedEntries.filter(isAcknowledged));
      const entries = storedEntries
        .filter((entry) => !isAcknowledged(entry))
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      return { checkpoint, entries };
    },

    appendEntry: (entry) => writeJson(getEntryKey(entry), entry),

    /** The snapshot and what it acknowledges are one write. Removing entries is only clean-up. */
    async saveCheckpoint(checkpoint, acknowledgedEntries) {
      await writeJson(checkpointKey, checkpoint);
      await removeEntries(acknowledgedEntries);
    },

    waitForWrites: () => lastWrite,
  };
}
