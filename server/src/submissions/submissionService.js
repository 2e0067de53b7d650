import { hash } from 'node:crypto';

import { removeCorrectAnswer } from '@secantly/domain/questions/removeCorrectAnswer.js';
import {
  getExamDeadline,
  getExtendedDueAt,
  getExtendedTimeLimitMin,
} from '@secantly/domain/rules/examTiming.js';

import { ApiError, createNotFoundError } from '../ApiError.js';
import { lockAssignmentTimes } from '../assignments/assignmentQueries.js';
import { selectAssignmentQuestions } from '../assignments/assignmentQuestionQueries.js';
import {
  getAssignmentState,
  isOpenExam,
  isScoredQuestion,
  summarizeSubmission,
} from '../assignments/assignmentRules.js';
import { listQuestionConcepts, loadFullQuestions } from '../assignments/assignmentService.js';
import { listQuestionMisconceptions } from '../content/contentService.js';
import { runTransaction } from '../database/query.js';
import { selectExamStatus } from '../progress/examQueries.js';
import { lockStudent } from '../progress/progressQueries.js';
import { selectStudentAnswers } from './answerQueries.js';
import {
  insertSubmission,
  selectStudentAssignment,
  selectStudentAssignments,
  updateSubmittedAt,
} from './submissionQueries.js';

const MAX_LISTED_ASSIGNMENT_COUNT = 200;

/** Returns the API's StudentAssignment. */
function serializeStudentAssignment(row, now) {
  const { extraTimePercent } = row;
  const isExam = row.type === 'exam';
  const submission = summarizeSubmission(row, row, now);
  return {
    id: row.id,
    classId: row.classId,
    className: row.className,
    teacherName: row.teacherName,
    type: row.type,
    title: row.title,
    state: getAssignmentState(row, now),
    isFollowUp: row.sourceAssignmentId !== null,
    questionCount: row.questionCount,
    dueAt: isExam ? getExtendedDueAt(row, extraTimePercent) : row.dueAt,
    closesAt: row.closesAt,
    timeLimitMin: isExam ? getExtendedTimeLimitMin(row, extraTimePercent) : null,
    extraTimePercent,
    submission: isOpenExam(row, now) ? { ...submission, correct: null } : submission,
  };
}

/** Returns each assignment's status. It keeps open exams secret, so a parent may see it too. */
export async function listStudentAssignments({ pool, clock }, studentId) {
  const now = clock.getNow();
  const limit = MAX_LISTED_ASSIGNMENT_COUNT;
  const rows = await selectStudentAssignments(pool, studentId, { now, limit });
  return rows.map((row) => serializeStudentAssignment(row, now));
}

async function findStudentAssignment(database, studentId, { assignmentId, now }) {
  const row = await selectStudentAssignment(database, studentId, { assignmentId, now });
  if (!row) throw createNotFoundError('assignmentId');
  return row;
}

/** The order is stable for one student, and independent of which option is correct. */
function orderExamOptions(question, seed) {
  const getSortKey = ({ id }) => hash('sha1', seed + id);
  const options = question.options.toSorted((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  return { ...question, options };
}

function listSavedAnswers(questions, answerRows, isSecret) {
  return questions.flatMap(({ id }) => {
    const row = answerRows.find(({ questionId }) => questionId === id);
    if (!row) return [];
    const { correct, misconceptionId } = isSecret ? { correct: null, misconceptionId: null } : row;
    return { questionId: id, answer: row.answer, isLate: row.isLate, correct, misconceptionId };
  });
}

/** Returns the API's StudentWork. */
export async function getStudentWork({ pool, clock }, student, assignmentId) {
  const now = clock.getNow();
  const [row, questionRows, answerRows, { secretQuestionIds }] = await Promise.all([
    findStudentAssignment(pool, student.id, { assignmentId, now }),
    selectAssignmentQuestions(pool, assignmentId),
    selectStudentAnswers(pool, { assignmentId, studentId: student.id }),
    selectExamStatus(pool, student.id, now),
  ]);
  const assignment = serializeStudentAssignment(row, now);
  const isSecret = isOpenExam(row, now);
  const isVisible = isSecret
    ? () => assignment.submission.state === 'in_progress'
    : ({ id }) => !secretQuestionIds.includes(id);
  const scoredRows = questionRows.filter(isScoredQuestion);
  const visibleRows = scoredRows.filter(isVisible);
  const questions = (await loadFullQuestions(pool, visibleRows)).map((question) =>
    row.type === 'exam' ? orderExamOptions(question, student.id + row.id) : question,
  );
  return {
    assignment,
    questions: isSecret ? questions.map(removeCorrectAnswer) : questions,
    answers: listSavedAnswers(questions, answerRows, isSecret),
    concepts: listQuestionConcepts(visibleRows),
    misconceptions: isSecret ? [] : await listQuestionMisconceptions(pool, questions),
    hiddenQuestionCount: isSecret ? 0 : scoredRows.length - visibleRows.length,
    deadlineAt: row.deadlineAt,
    serverTime: clock.getNow().toISOString(),
  };
}

/** Runs `work(client, row, now)` under the lock that recording attempts takes. */
async function changeSubmission(context, student, assignmentId, work) {
  await runTransaction(context.pool, async (client) => {
    await lockStudent(client, student.id);
    await lockAssignmentTimes(client, assignmentId);
    const now = context.clock.getNow();
    await work(client, await findStudentAssignment(client, student.id, { assignmentId, now }), now);
  });
  return getStudentWork(context, student, assignmentId);
}

function calculateNewDeadline(exam, now) {
  const deadlineAt = getExamDeadline(exam, { ...exam, startedAt: now.toISOString() });
  if (!isOpenExam(exam, now) || Date.parse(deadlineAt) <= now) {
    throw new ApiError(409, 'exam_closed', 'The exam can no longer be started');
  }
  return deadlineAt;
}

export function startAssignment(context, student, assignmentId) {
  return changeSubmission(context, student, assignmentId, async (client, row, now) => {
    if (row.startedAt) return;
    await insertSubmission(client, {
      assignmentId,
      studentId: student.id,
      startedAt: now,
      deadlineAt: row.type === 'exam' ? calculateNewDeadline(row, now) : null,
    });
  });
}

export function submitExam(context, student, assignmentId) {
  return changeSubmission(context, student, assignmentId, async (client, row, now) => {
    if (row.type !== 'exam') throw new ApiError(409, 'not_an_exam', 'Only an exam is submitted');
    const { state } = summarizeSubmission(row, row, now);
    if (state === 'not_started') {
      throw new ApiError(409, 'exam_not_started', 'The exam has not been started');
    }
    if (state === 'submitted') return;
    await updateSubmittedAt(client, { assignmentId, studentId: student.id, submittedAt: now });
  });
}
