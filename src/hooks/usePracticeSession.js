import { selectNextQuestion } from '@secantly/domain/questions/selectNextQuestion.js';
import { getConceptProgress } from '@secantly/domain/rules/levels.js';

import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';
import { selectEnergy } from './useProgress';
import { useQuizSession } from './useQuizSession';

/** Serves one concept's questions at the student's level, until their energy runs out. */
export function usePracticeSession({ conceptId, questions, misconceptions }) {
  const { progressStore } = useAccount().student;
  const { random } = useAdapters();

  function selectItem(history) {
    const state = progressStore.getState();
    if (!selectEnergy(state).canPractice) return null;
    const question = selectNextQuestion(questions, {
      level: getConceptProgress(state.progress, conceptId).level,
      recentQuestionIds: [...state.recentQuestionIds, ...history.map((turn) => turn.question.id)],
      openMistakeQuestionIds: state.progress.mistakes.map(({ questionId }) => questionId),
      lastMisconceptionId: history.at(-1)?.result?.misconception?.id ?? null,
      getRandom: random.getRandom,
    });
    return { question, misconceptions };
  }

  return useQuizSession({ attemptFields: { source: 'practice' }, selectItem });
}
