import {
  countCompletion,
  isScoredQuestion,
  summarizeSubmission,
} from '../assignments/assignmentRules.js';
import { groupItems, indexById, sortByName } from '../collections.js';

/** Most students first. Ties keep a fixed order, so that the map does not jump between polls. */
function sortByStudentCount(items, getKey) {
  return items.sort(
    (first, second) =>
      second.studentCount - first.studentCount || (getKey(first) < getKey(second) ? -1 : 1),
  );
}

const getMisconceptionKey = ({ id }) => id ?? '';
const getCellKey = ({ conceptId, misconceptionId }) => `${conceptId} ${misconceptionId}`;

function countStudents(groups) {
  const indexes = new Set();
  for (const group of groups) for (const index of group.studentIndexes) indexes.add(index);
  return indexes.size;
}

function countMisconceptions(wrongGroups) {
  const groupsById = groupItems(wrongGroups, ({ misconceptionId }) => misconceptionId);
  const rows = [...groupsById].map(([id, groups]) => ({ id, studentCount: countStudents(groups) }));
  return sortByStudentCount(rows, getMisconceptionKey);
}

function countCells(wrongGroups) {
  const cells = [...groupItems(wrongGroups, getCellKey).values()].map((groups) => ({
    conceptId: groups[0].conceptId,
    misconceptionId: groups[0].misconceptionId,
    studentCount: countStudents(groups),
  }));
  return sortByStudentCount(cells, getCellKey);
}

/** Keeps the answers to scored questions, and adds their concept. */
function filterAnswerGroups(questions, answerGroups) {
  const questionsById = indexById(questions.filter(isScoredQuestion));
  return answerGroups
    .filter(({ questionId }) => questionsById.has(questionId))
    .map((group) => ({ ...group, conceptId: questionsById.get(group.questionId).conceptId }));
}

/** `targetCount` counts the answers with the misconception that a follow-up tests. */
function countStudentAnswers({ assignment, students }, groups) {
  const createCounts = () => ({ scoredCount: 0, correctCount: 0, lateCount: 0, targetCount: 0 });
  const countsByIndex = students.map(createCounts);
  for (const { isLate, correct, misconceptionId, studentIndexes } of groups) {
    const isTarget = misconceptionId === assignment.sourceMisconceptionId;
    for (const index of studentIndexes) {
      const counts = countsByIndex[index];
      counts[isLate ? 'lateCount' : 'scoredCount'] += 1;
      if (!isLate && correct) counts.correctCount += 1;
      if (!isLate && isTarget) counts.targetCount += 1;
    }
  }
  return countsByIndex;
}

function getFollowUpOutcome({ sourceAssignmentId, questionCount }, { scoredCount, targetCount }) {
  if (!sourceAssignmentId) return null;
  if (targetCount > 0) return 'persisting';
  return scoredCount > 0 && scoredCount === questionCount ? 'resolved' : 'pending';
}

function getScorePercent({ type, questionCount }, state, { scoredCount, correctCount }) {
  const hasScore =
    state === 'submitted' && questionCount > 0 && (type === 'exam' || scoredCount > 0);
  return hasScore ? Math.round((100 * correctCount) / questionCount) : null;
}

function buildStudentResults(snapshot, groups) {
  const { assignment, students, now } = snapshot;
  const countsByIndex = countStudentAnswers(snapshot, groups);
  const results = students.map((student, index) => {
    const counts = countsByIndex[index];
    const submission = summarizeSubmission(assignment, { ...student, ...counts }, now);
    const { state, answered, correct, lateCount, submittedAt } = submission;
    return {
      id: student.studentId,
      name: student.name,
      state,
      answered,
      correct,
      lateCount,
      submittedAt,
      scorePercent: getScorePercent(assignment, state, counts),
      followUpOutcome: getFollowUpOutcome(assignment, counts),
    };
  });
  return sortByName(results);
}

function buildQuestionResults(questions, scoredGroups) {
  const groupsByQuestionId = groupItems(scoredGroups, ({ questionId }) => questionId);
  const countAnswers = (groups) =>
    groups.reduce((sum, group) => sum + group.studentIndexes.length, 0);
  return questions.map((question) => {
    const groups = groupsByQuestionId.get(question.id) ?? [];
    return {
      ...question,
      answered: countAnswers(groups),
      correct: countAnswers(groups.filter(({ correct }) => correct)),
      misconceptions: countMisconceptions(groups.filter(({ correct }) => !correct)),
    };
  });
}

function getAveragePercent(students) {
  const percents = students.map(({ scorePercent }) => scorePercent).filter(Number.isInteger);
  if (percents.length === 0) return null;
  return Math.round(percents.reduce((sum, percent) => sum + percent) / percents.length);
}

/**
 * Computes an assignment's figures.
 * @param {import('./loadResults.js').Snapshot} snapshot
 * @param {object[]} answerGroups from `selectAnswerGroups`
 */
export function buildResults(snapshot, answerGroups) {
  const groups = filterAnswerGroups(snapshot.questions, answerGroups);
  const scoredGroups = groups.filter(({ isLate }) => !isLate);
  const wrongGroups = scoredGroups.filter(({ correct }) => !correct);
  const students = buildStudentResults(snapshot, groups);
  return {
    completion: countCompletion(students),
    averagePercent: getAveragePercent(students),
    misconceptions: countMisconceptions(wrongGroups),
    cells: countCells(wrongGroups),
    students,
    questions: buildQuestionResults(snapshot.questions, scoredGroups),
    answerGroups: groups,
  };
}
