import { gradeAnswer, isValidAnswer } from '@secantly/domain/questions/gradeAnswer.js';
import { hasUnlimitedEnergy } from '@secantly/domain/rules/plans.js';

import { getLocalDate, isTimeZone } from '../time/localDates.js';

function findSourceProblem(attempt, question, progress, submissionUpdate) {
  if (attempt.source === 'assignment' || attempt.assignmentId) {
    return submissionUpdate.findRejectionReason(attempt);
  }
  const isRetryOfOpenEntry =
    attempt.source === 'mistake' &&
    progress.mistakes.some(({ questionId }) => questionId === question.id);
  return question.questionPool === 'exam' && !isRetryOfOpenEntry ? 'question_not_found' : null;
}

/** Returns why `attempt` cannot be recorded, or null. It never depends on the answer's outcome. */
export function findRejectionReason(attempt, question, progress, submissionUpdate) {
  if (!question) return 'question_not_found';
  const sourceProblem = findSourceProblem(attempt, question, progress, submissionUpdate);
  if (sourceProblem) return sourceProblem;
  if (!isValidAnswer(question, attempt.answer)) return 'invalid_answer';
  return null;
}

/** @returns {import('@secantly/domain/rules/applyAttempt.js').GradedAttempt} with its request fields */
export function gradeAttempt(attempt, question, { user, now }) {
  const time = Math.min(
    Math.max(Date.parse(attempt.at), Date.parse(user.createdAt)),
    now.getTime(),
  );
  const timeZone = isTimeZone(attempt.timeZone) ? attempt.timeZone : user.timeZone;
  const { id, questionId, assignmentId, answer, source, durationMs } = attempt;
  const { correct, misconceptionId } = gradeAnswer(question, answer);
  // Adding properties after a spread would allocate a hidden class for each attempt.
  return {
    id,
    questionId,
    assignmentId,
    answer,
    source,
    durationMs,
    correct,
    misconceptionId,
    conceptId: question.conceptId,
    level: question.level,
    isVoided: question.isVoided,
    at: new Date(time).toISOString(),
    localDate: getLocalDate(time, timeZone),
    isFree: hasUnlimitedEnergy(user, time),
  };
}
