import { listUnansweredQuestions } from '@/utils/studentWork';

import { useQuizSession } from './useQuizSession';

/** Serves the unanswered questions of homework or a check-in, in the teacher's order. */
export function useHomeworkSession(work) {
  function selectItem(history) {
    const askedIds = history.map(({ question }) => question.id);
    const question = listUnansweredQuestions(work).find(({ id }) => !askedIds.includes(id));
    return question ? { question, misconceptions: work.misconceptions } : null;
  }

  return useQuizSession({
    attemptFields: { source: 'assignment', assignmentId: work.assignment.id },
    selectItem,
  });
}
