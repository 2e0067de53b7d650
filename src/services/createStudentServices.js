import { createMistakeStore } from '@/stores/mistakeStore';
import { createProgressStore } from '@/stores/progressStore';

import { createProgressSync } from './createProgressSync';
import { createAttemptQueue } from './storage/attemptQueue';
import { createChapterCache } from './storage/chapterCache';

const CLOCK_REFRESH_INTERVAL_MS = 15_000;

/** Builds the stores and the sync that let one student practise with or without a connection. */
export function createStudentServices({ adapters, apiClient, userId, onStorageError }) {
  const attemptQueue = createAttemptQueue(adapters, userId);
  const progressStore = createProgressStore({ adapters, attemptQueue, onStorageError });
  const mistakeStore = createMistakeStore({ adapters, apiClient, userId });
  const sync = createProgressSync({
    apiClient,
    progressStore,
    attemptQueue,
    getRandom: adapters.random.getRandom,
    onSynced: () =>
      mistakeStore.getState().matchEntries(progressStore.getState().progress.mistakes),
  });
  let clockTimer;

  return {
    progressStore,
    mistakeStore,
    chapterCache: createChapterCache(adapters, userId),
    syncProgress: sync.syncProgress,

    /**
     * Grades an answer on the device, queues it and starts sending. Returns at once.
     * @param {{ question: object, misconceptions: object[] }} item
     */
    recordAnswer(item, attemptFields) {
      const result = progressStore.getState().recordAnswer(item.question, attemptFields);
      if (result.effects.mistake) mistakeStore.getState().saveItem(item);
      sync.syncProgress();
      return result;
    },

    load: () => Promise.all([progressStore.getState().load(), mistakeStore.getState().load()]),

    start() {
      clockTimer = setInterval(progressStore.getState().refreshClock, CLOCK_REFRESH_INTERVAL_MS);
    },

    refresh() {
      progressStore.getState().refreshClock();
      return sync.syncProgress();
    },

    stop() {
      clearInterval(clockTimer);
      sync.stop();
    },
  };
}
