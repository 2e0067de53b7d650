import { randomUUID } from 'node:crypto';

import { checkDueAt, MAX_TITLE_LENGTH } from '@secantly/domain/rules/assignmentFields.js';
import { subMinutes } from 'date-fns/subMinutes';

import { ApiError, createNotFoundError } from '../ApiError.js';
import { selectAssignmentQuestions } from '../assignments/assignmentQuestionQueries.js';
import { getAssignmentState, isOpenExam } from '../assignments/assignmentRules.js';
import {
  findOwnAssignment,
  findPublishedAssignment,
  listQuestionConcepts,
  loadAssignmentSummaries,
  loadFullQuestions,
} from '../assignments/assignmentService.js';
import { assertNoProblem } from '../assignments/createProblemError.js';
import { publishDraft } from '../assignments/publishDraft.js';
import { createTeacherScope, runTeacherTransaction } from '../classes/teacherAccess.js';
import { groupItems, sortByName } from '../collections.js';
import { selectMisconceptions } from '../content/contentQueries.js';
import { listQuestionMisconceptions } from '../content/contentService.js';
import { normalizeName } from '../normalizeText.js';
import { getLocalDate, shiftLocalDate } from '../time/localDates.js';
import { getDayEnd } from '../time/midnights.js';
import { selectCellAnswers } from './insightQueries.js';
import { loadFollowUpSnapshots, loadFollowUpSummary } from './loadResults.js';
import { selectFollowUpQuestions } from './selectFollowUpQuestions.js';

const FOLLOW_UP_DUE_DAYS = 3;

const BLOCKER_MESSAGES = {
  class_archived: 'The class is archived',
  exam_open: 'A follow-up from an exam waits for its close',
  no_students: 'The cell has no students',
  follow_up_exists: 'Every student in the cell has an open follow-up from it',
  no_follow_up_questions: 'No practice question can expose misconceptionId',
};

function listCellStudents(answers) {
  const students = [...groupItems(answers, ({ studentId }) => studentId)].map(([id, rows]) => ({
    id,
    name: rows[0].name,
    answers: rows.map(({ studentId, name, ...answer }) => answer),
  }));
  return sortByName(students);
}

async function loadCell(scope, assignmentId, { conceptId, misconceptionId = null }) {
  const { database } = scope;
  const assignment = await findPublishedAssignment(scope, assignmentId);
  const [questionRows, answers, [misconception = null], followUpSnapshots] = await Promise.all([
    selectAssignmentQuestions(database, assignmentId),
    selectCellAnswers(database, assignmentId, { conceptId, misconceptionId }),
    selectMisconceptions(database, [misconceptionId]),
    loadFollowUpSnapshots(scope, assignmentId),
  ]);
  const concept = listQuestionConcepts(questionRows).find(({ id }) => id === conceptId);
  if (!concept) throw createNotFoundError('conceptId');
  if (misconceptionId && !misconception) throw createNotFoundError('misconceptionId');
  return {
    assignment,
    concept,
    misconception,
    questionRows,
    missedRows: questionRows.filter(({ id }) => answers.some((row) => row.questionId === id)),
    students: listCellStudents(answers),
    followUpSnapshots: followUpSnapshots.filter(
      ({ assignment: followUp }) =>
        followUp.sourceConceptId === conceptId &&
        followUp.sourceMisconceptionId === misconceptionId,
    ),
  };
}

function listStudentIdsWithoutFollowUp({ students, followUpSnapshots }) {
  const assignedIds = followUpSnapshots
    .filter(({ assignment, now }) => getAssignmentState(assignment, now) !== 'closed')
    .flatMap((snapshot) => snapshot.students.map(({ studentId }) => studentId));
  return students.map(({ id }) => id).filter((id) => !assignedIds.includes(id));
}

function findBlocker({ assignment, misconception, students }, { studentIds, questionIds, now }) {
  if (assignment.isClassArchived) return 'class_archived';
  if (isOpenExam(assignment, now)) return 'exam_open';
  if (!misconception) return 'no_misconception';
  if (students.length === 0) return 'no_students';
  if (studentIds.length === 0) return 'follow_up_exists';
  return questionIds.length === 0 ? 'no_follow_up_questions' : null;
}

/** By default, a follow-up is due at 23:59 in the teacher's time zone. */
async function planFollowUp({ database, teacher: { timeZone }, now }, cell) {
  const studentIds = listStudentIdsWithoutFollowUp(cell);
  const questionIds =
    cell.misconception && studentIds.length > 0
      ? await selectFollowUpQuestions(database, cell, studentIds)
      : [];
  const dueDate = shiftLocalDate(getLocalDate(now, timeZone), FOLLOW_UP_DUE_DAYS);
  const subject = cell.misconception?.label ?? cell.concept.title;
  return {
    blocker: findBlocker(cell, { studentIds, questionIds, now }),
    title: `Follow-up: ${subject}`.slice(0, MAX_TITLE_LENGTH),
    dueAt: subMinutes(getDayEnd(dueDate, timeZone), 1).toISOString(),
    studentIds,
    questionIds,
  };
}

export async function getCell(context, teacher, assignmentId, cellIds) {
  const scope = createTeacherScope(context, teacher);
  const cell = await loadCell(scope, assignmentId, cellIds);
  const [{ studentIds, questionIds, ...offer }, questions, ...followUps] = await Promise.all([
    planFollowUp(scope, cell),
    loadFullQuestions(context.pool, cell.missedRows),
    ...cell.followUpSnapshots.map((snapshot) => loadFollowUpSummary(scope, snapshot)),
  ]);
  return {
    concept: cell.concept,
    misconception: cell.misconception,
    students: cell.students,
    questions,
    misconceptions: await listQuestionMisconceptions(context.pool, questions),
    followUpOffer: { ...offer, studentCount: studentIds.length, questionCount: questionIds.length },
    followUps,
  };
}

export function createFollowUp(context, teacher, assignmentId, fields) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    const cell = await loadCell(scope, assignmentId, fields);
    const { blocker, ...plan } = await planFollowUp(scope, cell);
    if (blocker) throw new ApiError(409, blocker, BLOCKER_MESSAGES[blocker]);
    const dueAt = new Date(fields.dueAt ?? plan.dueAt);
    assertNoProblem('dueAt', checkDueAt(dueAt, scope.now));

    const id = randomUUID();
    await publishDraft(scope, {
      ...plan,
      id,
      classId: cell.assignment.classId,
      type: 'homework',
      title: normalizeName(fields.title ?? plan.title),
      dueAt,
      sourceAssignmentId: assignmentId,
      sourceConceptId: fields.conceptId,
      sourceMisconceptionId: fields.misconceptionId,
    });
    const [summary] = await loadAssignmentSummaries(scope, [await findOwnAssignment(scope, id)]);
    return summary;
  });
}
