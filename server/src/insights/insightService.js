import { hash } from 'node:crypto';

import { createNotFoundError } from '../ApiError.js';
import { getAssignmentState, isScoredQuestion } from '../assignments/assignmentRules.js';
import {
  findPublishedAssignment,
  listQuestionConcepts,
  serializeAssignment,
} from '../assignments/assignmentService.js';
import { createTeacherScope } from '../classes/teacherAccess.js';
import { selectStudentAnswers } from '../submissions/answerQueries.js';
import {
  countOutcome,
  loadFollowUpSnapshots,
  loadFollowUpSummary,
  loadLabelLookup,
  loadResults,
  loadSnapshot,
} from './loadResults.js';

/** Replaces the time with its effects: the state, and how many exam deadlines have passed. */
function describeSnapshot({ now, ...snapshot }) {
  const expiredStudents = snapshot.students.filter(
    ({ deadlineAt }) => Date.parse(deadlineAt) <= now,
  );
  return [snapshot, getAssignmentState(snapshot.assignment, now), expiredStudents.length];
}

/** Returns what `loadInsights` needs, and a `version` that is known without reading any answer. */
export async function findInsights(context, teacher, assignmentId) {
  const scope = createTeacherScope(context, teacher);
  const assignment = await findPublishedAssignment(scope, assignmentId);
  const [snapshot, followUpSnapshots] = await Promise.all([
    loadSnapshot(scope, assignment),
    loadFollowUpSnapshots(scope, assignmentId),
  ]);
  const description = JSON.stringify([snapshot, ...followUpSnapshots].map(describeSnapshot));
  return { scope, snapshot, followUpSnapshots, version: hash('sha1', description, 'base64url') };
}

function describeFollowUp(assignment, students, getLabel) {
  if (!assignment.sourceAssignmentId) return null;
  return {
    sourceAssignmentId: assignment.sourceAssignmentId,
    conceptId: assignment.sourceConceptId,
    misconceptionId: assignment.sourceMisconceptionId,
    label: getLabel(assignment.sourceMisconceptionId),
    resolvedCount: countOutcome(students, 'resolved'),
    persistingCount: countOutcome(students, 'persisting'),
    pendingCount: countOutcome(students, 'pending'),
  };
}

export async function loadInsights({ scope, snapshot, followUpSnapshots }) {
  const { assignment, questions } = snapshot;
  const [{ answerGroups, ...results }, ...followUps] = await Promise.all([
    loadResults(scope, snapshot),
    ...followUpSnapshots.map((followUp) => loadFollowUpSummary(scope, followUp)),
  ]);
  const getLabel = await loadLabelLookup(scope.database, [
    ...results.misconceptions.map(({ id }) => id),
    assignment.sourceMisconceptionId,
  ]);
  return {
    ...results,
    assignment: serializeAssignment(assignment, scope.now),
    concepts: listQuestionConcepts(questions.filter(isScoredQuestion)),
    misconceptions: results.misconceptions.map((row) => ({ ...row, label: getLabel(row.id) })),
    followUp: describeFollowUp(assignment, results.students, getLabel),
    followUps,
  };
}

export async function getStudentResults(context, teacher, { assignmentId, studentId }) {
  const scope = createTeacherScope(context, teacher);
  const snapshot = await loadSnapshot(scope, await findPublishedAssignment(scope, assignmentId));
  const [{ students }, answers] = await Promise.all([
    loadResults(scope, snapshot),
    selectStudentAnswers(context.pool, { assignmentId, studentId }),
  ]);
  const student = students.find(({ id }) => id === studentId.toLowerCase());
  if (!student) throw createNotFoundError('studentId');

  const misconceptionIds = answers.map(({ misconceptionId }) => misconceptionId);
  const getLabel = await loadLabelLookup(context.pool, misconceptionIds);
  const listAnswers = (question) =>
    answers
      .filter(({ questionId }) => questionId === question.id)
      .map((answer) => ({
        ...answer,
        questionNumber: question.number,
        conceptTitle: question.conceptTitle,
        misconceptionLabel: getLabel(answer.misconceptionId),
        isScored: !answer.isLate && isScoredQuestion(question),
      }));
  return { student, answers: snapshot.questions.flatMap(listAnswers) };
}
