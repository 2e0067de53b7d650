import { selectFollowUps } from '../assignments/assignmentQueries.js';
import { selectAssignmentQuestions } from '../assignments/assignmentQuestionQueries.js';
import { getAssignmentState } from '../assignments/assignmentRules.js';
import { selectMisconceptions } from '../content/contentQueries.js';
import { selectAssignmentStudents } from '../submissions/submissionQueries.js';
import { buildResults } from './buildResults.js';
import { selectAnswerGroups } from './insightQueries.js';

/**
 * @typedef {object} Snapshot Everything that an assignment's results depend on, except the answers.
 *   Each student's `revision` changes with their answers.
 * @property {object} assignment
 * @property {object[]} students
 * @property {object[]} questions
 * @property {Date} now
 */

/** @returns {Promise<Snapshot>} */
export async function loadSnapshot({ database, now }, assignment, loadedQuestions) {
  const [students, questions] = await Promise.all([
    selectAssignmentStudents(database, assignment.id),
    loadedQuestions ?? selectAssignmentQuestions(database, assignment.id),
  ]);
  return { assignment, students, questions, now };
}

export async function loadResults({ database }, snapshot) {
  const studentIds = snapshot.students.map(({ studentId }) => studentId);
  const answerGroups = await selectAnswerGroups(database, snapshot.assignment.id, studentIds);
  return buildResults(snapshot, answerGroups);
}

/** Returns a function from a misconception id to its label. A generic widget miss gives null. */
export async function loadLabelLookup(database, misconceptionIds) {
  const misconceptions = await selectMisconceptions(database, misconceptionIds.filter(Boolean));
  const labelsById = new Map(misconceptions.map(({ id, label }) => [id, label]));
  return (misconceptionId) => labelsById.get(misconceptionId) ?? null;
}

export async function loadFollowUpSnapshots(scope, assignmentId) {
  const followUps = await selectFollowUps(scope.database, assignmentId);
  return Promise.all(followUps.map((followUp) => loadSnapshot(scope, followUp)));
}

export function countOutcome(students, outcome) {
  return students.filter(({ followUpOutcome }) => followUpOutcome === outcome).length;
}

/** Returns the API's FollowUpSummary. */
export async function loadFollowUpSummary(scope, snapshot) {
  const { assignment, now } = snapshot;
  const { students } = await loadResults(scope, snapshot);
  return {
    id: assignment.id,
    title: assignment.title,
    state: getAssignmentState(assignment, now),
    dueAt: assignment.dueAt,
    conceptId: assignment.sourceConceptId,
    misconceptionId: assignment.sourceMisconceptionId,
    studentCount: students.length,
    resolvedCount: countOutcome(students, 'resolved'),
  };
}
