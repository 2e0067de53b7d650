import { writeWithEviction } from './chapterCache';
import { getStorageKey, readJson, readJsonValues, removeStorageKeys } from './storageKeys';

/**
 * Stores a student's downloaded assignments, and the answers that those copies do not include yet.
 * Failed writes are ignored, because the server has the work and the attempt queue has the answers.
 */
export function createWorkCache({ storage }, userId) {
  const workPrefix = getStorageKey(userId, 'work/');
  const answersKey = getStorageKey(userId, 'localAnswers');
  let lastWrite = Promise.resolve();

  function enqueueWrite(write) {
    lastWrite = lastWrite.then(write).catch(() => {});
  }

  function writeJson(key, value) {
    enqueueWrite(() =>
      writeWithEviction(storage, () => storage.setItem(key, JSON.stringify(value))),
    );
  }

  return {
    async load() {
      return {
        works: await readJsonValues(storage, workPrefix),
        localAnswers: (await readJson(storage, answersKey)) ?? [],
      };
    },

    writeWork: (work) => writeJson(workPrefix + work.assignment.id, work),
    writeLocalAnswers: (localAnswers) => writeJson(answersKey, localAnswers),

    removeWorks(assignmentIds) {
      const keys = assignmentIds.map((id) => workPrefix + id);
      enqueueWrite(() => removeStorageKeys(storage, keys));
    },
  };
}
