/** @returns {'draft'|'scheduled'|'published'|'closed'} */
export function getAssignmentState({ opensAt, closesAt }, now) {
  if (!opensAt) return 'draft';
  if (Date.parse(closesAt) <= now) return 'closed';
  return Date.parse(opensAt) <= now ? 'published' : 'scheduled';
}

/** While this is true, nothing that depends on a student's answers may reach them or a parent. */
export function isOpenExam(assignment, now) {
  return assignment.type === 'exam' && getAssignmentState(assignment, now) !== 'closed';
}

export function isScoredQuestion({ isDropped, isVoided }) {
  return !isDropped && !isVoided;
}

/** Returns when an exam submission ends or ended. No job submits it, so a restart cannot matter. */
function getExamEnd(exam, { submittedAt, deadlineAt }) {
  return submittedAt ?? (deadlineAt < exam.closesAt ? deadlineAt : exam.closesAt);
}

/**
 * Returns the API's Submission, with `correct` even for an open exam.
 * @param {object} row of `assignment_students`, with `scoredCount`, `correctCount` and `lateCount`
 */
export function summarizeSubmission(assignment, row, now) {
  const { startedAt, deadlineAt, scoredCount, correctCount, lateCount } = row;
  const isExam = assignment.type === 'exam';
  const answered = isExam ? scoredCount : scoredCount + lateCount;
  const summary = { answered, correct: correctCount, lateCount, startedAt, deadlineAt };
  if (!startedAt) return { ...summary, state: 'not_started', submittedAt: null };

  const endsAt = isExam ? getExamEnd(assignment, row) : (row.lastAnsweredAt ?? startedAt);
  const isSubmitted = isExam
    ? Boolean(row.submittedAt) || Date.parse(endsAt) <= now
    : answered >= assignment.questionCount;
  return isSubmitted
    ? { ...summary, state: 'submitted', submittedAt: endsAt }
    : { ...summary, state: 'in_progress', submittedAt: null };
}

/** @param {{ state: string, studentCount?: number }[]} submissions a missing count is 1 */
export function countCompletion(submissions) {
  const countStudents = (state) =>
    submissions
      .filter((submission) => submission.state === state)
      .reduce((sum, { studentCount = 1 }) => sum + studentCount, 0);
  const submitted = countStudents('submitted');
  const inProgress = countStudents('in_progress');
  const notStarted = countStudents('not_started');
  return { total: submitted + inProgress + notStarted, submitted, inProgress, notStarted };
}
