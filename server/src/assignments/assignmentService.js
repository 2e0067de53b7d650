import { getQuestionPool } from '@secantly/domain/rules/assignmentFields.js';

import { ApiError, createNotFoundError } from '../ApiError.js';
import { createTeacherScope, findOwnClass, loadTeacherOverview } from '../classes/teacherAccess.js';
import { groupItems, indexById } from '../collections.js';
import { selectQuestionsByIds } from '../content/contentQueries.js';
import { listQuestionMisconceptions } from '../content/contentService.js';
import { selectSubmissionGroups } from '../submissions/submissionQueries.js';
import { selectAssignment, selectAssignments } from './assignmentQueries.js';
import {
  selectAssignmentQuestions,
  selectPoolQuestions,
  selectQuestionUsage,
} from './assignmentQuestionQueries.js';
import {
  countCompletion,
  getAssignmentState,
  isScoredQuestion,
  summarizeSubmission,
} from './assignmentRules.js';

const PAGE_SIZE = 50;

export async function findOwnAssignment({ database, teacher }, assignmentId) {
  const assignment = await selectAssignment(database, teacher.id, assignmentId);
  if (!assignment) throw createNotFoundError('assignmentId');
  return assignment;
}

export async function findPublishedAssignment(scope, assignmentId) {
  const assignment = await findOwnAssignment(scope, assignmentId);
  if (!assignment.opensAt) throw new ApiError(409, 'not_published', 'The assignment is a draft');
  return assignment;
}

/** Returns the API's Assignment. */
export function serializeAssignment(assignment, now) {
  return {
    id: assignment.id,
    classId: assignment.classId,
    className: assignment.className,
    type: assignment.type,
    title: assignment.title,
    state: getAssignmentState(assignment, now),
    opensAt: assignment.opensAt,
    dueAt: assignment.dueAt,
    closesAt: assignment.closesAt,
    timeLimitMin: assignment.timeLimitMin,
    questionCount: assignment.questionCount,
    seriesId: assignment.seriesId,
    repeat: assignment.repeat,
    isFollowUp: assignment.sourceAssignmentId !== null,
  };
}

/** Returns the concepts of rows from `selectAssignmentQuestions`, in order of first appearance. */
export function listQuestionConcepts(questionRows) {
  const concepts = questionRows.map((row) => ({ id: row.conceptId, title: row.conceptTitle }));
  return [...indexById(concepts).values()];
}

/** Returns the full questions, correct answers included, in the order of `questionRows`. */
export async function loadFullQuestions(database, questionRows) {
  const questionIds = questionRows.map(({ id }) => id);
  const questionsById = indexById(await selectQuestionsByIds(database, questionIds));
  return questionIds.map((id) => questionsById.get(id));
}

/** Returns the API's AssignmentSummary of each assignment. */
export async function loadAssignmentSummaries({ database, now }, assignments) {
  const assignmentIds = assignments.map(({ id }) => id);
  const rows = await selectSubmissionGroups(database, assignmentIds);
  const rowsByAssignmentId = groupItems(rows, ({ assignmentId }) => assignmentId);
  return assignments.map((assignment) => {
    const submissions = (rowsByAssignmentId.get(assignment.id) ?? []).map((row) => ({
      state: summarizeSubmission(assignment, row, now).state,
      studentCount: row.studentCount,
    }));
    return { ...serializeAssignment(assignment, now), completion: countCompletion(submissions) };
  });
}

/** Returns the API's AssignmentDetail. */
export async function loadAssignmentDetail(scope, assignmentId) {
  const { database, now } = scope;
  const assignment = await findOwnAssignment(scope, assignmentId);
  const questionRows = await selectAssignmentQuestions(database, assignmentId);
  const [questions, usage] = await Promise.all([
    loadFullQuestions(database, questionRows),
    selectQuestionUsage(database, {
      classId: assignment.classId,
      questionIds: questionRows.map(({ id }) => id),
      excludedAssignmentId: assignmentId,
    }),
  ]);
  const opensAt = assignment.opensAt ?? now.toISOString();
  return {
    ...serializeAssignment(assignment, now),
    selection: assignment.selection,
    repeatedQuestionCount: usage.filter(({ firstUsedAt }) => firstUsedAt <= opensAt).length,
    questions,
    droppedQuestionIds: questionRows.filter((row) => !isScoredQuestion(row)).map(({ id }) => id),
    concepts: listQuestionConcepts(questionRows),
    misconceptions: await listQuestionMisconceptions(database, questions),
  };
}

export function getAssignment(context, teacher, assignmentId) {
  return loadAssignmentDetail(createTeacherScope(context, teacher), assignmentId);
}

export async function listAssignments(context, teacher, { classId, cursor }) {
  const scope = createTeacherScope(context, teacher);
  if (classId) await findOwnClass(scope, classId);
  const page = { now: scope.now, classId, offset: cursor, limit: PAGE_SIZE + 1 };
  const [rows, { usage }] = await Promise.all([
    selectAssignments(context.pool, teacher.id, page),
    loadTeacherOverview(scope),
  ]);
  return {
    assignments: await loadAssignmentSummaries(scope, rows.slice(0, PAGE_SIZE)),
    nextCursor: rows.length > PAGE_SIZE ? cursor + PAGE_SIZE : null,
    usage,
  };
}

export async function previewQuestions(context, teacher, { classId, conceptId, type }) {
  const { pool } = context;
  await findOwnClass(createTeacherScope(context, teacher), classId);
  const questionPool = getQuestionPool(type);
  const questions = await selectPoolQuestions(pool, { questionPool, conceptId });
  const [misconceptions, usage] = await Promise.all([
    listQuestionMisconceptions(pool, questions),
    selectQuestionUsage(pool, { classId, questionIds: questions.map(({ id }) => id) }),
  ]);
  return { questions, misconceptions, usedQuestionIds: usage.map(({ id }) => id) };
}
