const RECENT_CLOSE_WINDOW_MS = 2 * 86_400_000;

export const isExam = ({ type }) => type === 'exam';
export const isOpen = ({ state }) => state === 'published';
export const isSubmitted = ({ submission }) => submission.state === 'submitted';
export const formatScore = ({ submission, questionCount }) =>
  `${submission.correct}/${questionCount}`;

const hasPassed = (instant, now) => Date.parse(instant) <= now.getTime();

/** A started exam ends at the student's own deadline. Everything else ends when it is due. */
export function getEndsAt(assignment) {
  return (isExam(assignment) && assignment.submission.deadlineAt) || assignment.dueAt;
}

/** Whether the student can still do the assignment in time. */
export function isToDo(assignment, now) {
  return isOpen(assignment) && !isSubmitted(assignment) && !hasPassed(getEndsAt(assignment), now);
}

export function isExamRunning(assignment, now) {
  return isExam(assignment) && assignment.submission.startedAt !== null && isToDo(assignment, now);
}

export function findAnswer({ answers }, questionId) {
  return answers.find((answer) => answer.questionId === questionId);
}

export function listUnansweredQuestions(work) {
  return work.questions.filter(({ id }) => !findAnswer(work, id));
}

/** Homework keeps the first answer to a question, and an exam the last. */
function mergeAnswers(work, newAnswers) {
  const answersByQuestionId = new Map();
  for (const answer of [...work.answers, ...newAnswers]) {
    if (isExam(work.assignment) || !answersByQuestionId.has(answer.questionId))
      answersByQuestionId.set(answer.questionId, answer);
  }
  return [...answersByQuestionId.values()];
}

function updateSubmission(assignment, answers) {
  const { submission, questionCount } = assignment;
  const answered = Math.max(submission.answered, answers.length);
  if (isExam(assignment)) return { ...submission, answered };
  const correctCount = answers.filter(({ correct, isLate }) => correct && !isLate).length;
  return {
    ...submission,
    answered,
    correct: Math.max(submission.correct, correctCount),
    state: answered >= questionCount ? 'submitted' : 'in_progress',
  };
}

/**
 * Returns the server's copy `work` with the device's newer answers. Once an exam is submitted,
 * only the server knows which answers arrived in time, so none is added.
 */
export function applyLocalAnswers(work, localAnswers) {
  const { assignment } = work;
  const isFinal = isExam(assignment) && (isSubmitted(assignment) || !isOpen(assignment));
  const newAnswers = localAnswers
    .filter(({ assignmentId }) => assignmentId === assignment.id)
    .filter(({ questionId }) => work.questions.some(({ id }) => id === questionId));
  if (isFinal || newAnswers.length === 0) return work;
  const answers = mergeAnswers(work, newAnswers);
  const submission = updateSubmission(assignment, answers);
  return { ...work, answers, assignment: { ...assignment, submission } };
}

/** Returns the work still to do in the list's order, except that a running exam comes first. */
export function listToDo(assignments, now) {
  const getPriority = (assignment) => Number(isExamRunning(assignment, now));
  return assignments
    .filter((assignment) => isToDo(assignment, now))
    .sort((first, second) => getPriority(second) - getPriority(first));
}

/** Returns the exams with a new score, and the unfinished homework, that closed in the last 2 days. */
export function listRecentlyClosed(assignments, now) {
  const needsAttention = (assignment) =>
    isExam(assignment)
      ? !isOpen(assignment) && assignment.submission.startedAt !== null
      : assignment.type === 'homework' && !isSubmitted(assignment) && !isToDo(assignment, now);
  return assignments
    .filter(({ closesAt }) => now - Date.parse(closesAt) < RECENT_CLOSE_WINDOW_MS)
    .filter(needsAttention);
}

/** Returns `{ question, number, savedAnswer }` for each question whose solution may be shown. */
export function listReviewItems(work) {
  const items = work.questions.map((question, index) => ({
    question,
    number: index + 1,
    savedAnswer: findAnswer(work, question.id),
  }));
  if (isExam(work.assignment)) return isOpen(work.assignment) ? [] : items;
  // Homework can still be finished late, so an unanswered question keeps its solution.
  return items.filter(({ savedAnswer }) => savedAnswer);
}
