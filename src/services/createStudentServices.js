import { createMistakeStore } from '@/stores/mistakeStore';
import { createProgressStore } from '@/stores/progressStore';
import { createReminderStore } from '@/stores/reminderStore';
import { createWorkStore } from '@/stores/workStore';

import { createProgressSync } from './createProgressSync';
import { createAttemptQueue } from './storage/attemptQueue';
import { createChapterCache } from './storage/chapterCache';

const CLOCK_REFRESH_INTERVAL_MS = 15_000;

/** Builds the stores and the sync that let one student practise with or without a connection. */
export function createStudentServices({ adapters, apiClient, userId, onStorageError }) {
  const attemptQueue = createAttemptQueue(adapters, userId);
  const progressStore = createProgressStore({ adapters, attemptQueue, onStorageError });
  const mistakeStore = createMistakeStore({ adapters, apiClient, userId });
  const workStore = createWorkStore({ adapters, apiClient, userId, progressStore });
  const reminderStore = createReminderStore({ adapters, userId });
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
    workStore,
    reminderStore,
    chapterCache: createChapterCache(adapters, userId),
    syncProgress: sync.syncProgress,
    flushAttemptQueue: sync.flushAttemptQueue,

    /**
     * Grades an answer on the device, queues it and starts sending. Returns at once.
     * @param {{ question: object, misconceptions: object[] }} item
     * @returns {{ correct: boolean, misconceptionId: string | null, effects: object }}
     */
    recordAnswer(item, attemptFields) {
      const { entry, effects } = progressStore
        .getState()
        .recordAnswer(item.question, attemptFields);
      if (effects.mistake) mistakeStore.getState().saveItem(item);
      if (attemptFields.assignmentId) workStore.getState().addLocalAnswer(entry);
      sync.syncProgress();
      const { correct, misconceptionId } = entry.outcome;
      return { correct, misconceptionId, effects };
    },

    /** Queues an exam answer, which only the server can grade, and starts sending. */
    recordExamAnswer(question, attemptFields) {
      const { entry } = progressStore.getState().recordUngradedAnswer(question, attemptFields);
      workStore.getState().addLocalAnswer(entry);
      sync.syncProgress();
    },

    load: () =>
      Promise.all([
        progressStore.getState().load().then(workStore.getState().load),
        mistakeStore.getState().load(),
        reminderStore.getState().load(),
      ]),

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
