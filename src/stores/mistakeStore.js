import { listMisconceptionIds } from '@secantly/domain/questions/gradeAnswer.js';
import { createStore } from 'zustand/vanilla';

import { fetchMistakes } from '@/services/progressService';
import { writeWithEviction } from '@/services/storage/chapterCache';
import { getStorageKey, readJsonValues, removeStorageKeys } from '@/services/storage/storageKeys';

function createItem(question, misconceptions) {
  const misconceptionIds = listMisconceptionIds(question);
  return {
    question,
    misconceptions: misconceptions.filter(({ id }) => misconceptionIds.includes(id)),
  };
}

const indexItems = (items) => Object.fromEntries(items.map((item) => [item.question.id, item]));

/**
 * Holds `{ question, misconceptions }` for each open mistake, apart from the chapters, so that
 * retries work offline after a chapter is removed. The server has all of it, so a failed write or
 * request only means that it is fetched again after the next sync.
 */
export function createMistakeStore({ adapters: { storage }, apiClient, userId }) {
  const keyPrefix = getStorageKey(userId, 'mistakes/');

  return createStore((set, get) => {
    function addItems(items) {
      if (items.length === 0) return;
      set({ itemsByQuestionId: { ...get().itemsByQuestionId, ...indexItems(items) } });
      const pairs = items.map((item) => [keyPrefix + item.question.id, JSON.stringify(item)]);
      writeWithEviction(storage, () => storage.multiSet(pairs)).catch(() => {});
    }

    function removeItemsExcept(questionIds) {
      const items = Object.values(get().itemsByQuestionId);
      const isKept = ({ question }) => questionIds.has(question.id);
      if (items.every(isKept)) return;
      set({ itemsByQuestionId: indexItems(items.filter(isKept)) });
      const keys = items
        .filter((item) => !isKept(item))
        .map(({ question }) => keyPrefix + question.id);
      removeStorageKeys(storage, keys).catch(() => {});
    }

    const isMissing = (questionId) => !get().itemsByQuestionId[questionId];

    return {
      itemsByQuestionId: {},

      async load() {
        set({ itemsByQuestionId: indexItems(await readJsonValues(storage, keyPrefix)) });
      },

      saveItem({ question, misconceptions }) {
        if (isMissing(question.id)) addItems([createItem(question, misconceptions)]);
      },

      /** Drops the items of closed entries, and fetches those opened on another device. */
      async matchEntries(openEntries) {
        const questionIds = openEntries.map(({ questionId }) => questionId);
        removeItemsExcept(new Set(questionIds));
        if (!questionIds.some(isMissing)) return;
        const response = await fetchMistakes(apiClient).catch(() => ({ mistakes: [] }));
        addItems(
          response.mistakes
            .filter(({ questionId }) => isMissing(questionId))
            .map(({ question }) => createItem(question, response.misconceptions)),
        );
      },
    };
  });
}
