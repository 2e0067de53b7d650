import { shuffleItems } from '@secantly/domain/questions/shuffleItems.js';

import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';
import { useQuizSession } from './useQuizSession';

/** Serves the mistakes among `questionIds` in rotation, with shuffled options, until all are cleared. */
export function useRetrySession(questionIds) {
  const { progressStore, mistakeStore } = useAccount().student;
  const { random } = useAdapters();

  function selectItem(history) {
    const { itemsByQuestionId } = mistakeStore.getState();
    const openIds = new Set(
      progressStore.getState().progress.mistakes.map(({ questionId }) => questionId),
    );
    const skippedIds = history.filter(({ result }) => !result).map(({ question }) => question.id);
    const startIndex = questionIds.indexOf(history.at(-1)?.question.id) + 1;
    const nextId = [...questionIds.slice(startIndex), ...questionIds].find(
      (id) => openIds.has(id) && itemsByQuestionId[id] && !skippedIds.includes(id),
    );
    if (!nextId) return null;
    const { question, misconceptions } = itemsByQuestionId[nextId];
    return {
      question: { ...question, options: shuffleItems(question.options, random.getRandom) },
      misconceptions,
    };
  }

  return useQuizSession({ attemptFields: { source: 'mistake' }, selectItem });
}
