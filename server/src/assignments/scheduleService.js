import { checkDueAt } from '@secantly/domain/rules/assignmentFields.js';
import { getExamClosesAt, getExamDeadline } from '@secantly/domain/rules/examTiming.js';
import { max as getLatestDate } from 'date-fns/max';

import { ApiError, createNotFoundError } from '../ApiError.js';
import { selectClasses } from '../classes/classQueries.js';
import { selectEnrollments } from '../classes/enrollmentQueries.js';
import {
  assertCanActivateAssignment,
  assertClassIsUnarchived,
  runTeacherTransaction,
} from '../classes/teacherAccess.js';
import { clearLateFlags } from '../submissions/answerQueries.js';
import { selectAssignmentStudents, updateDeadlines } from '../submissions/submissionQueries.js';
import { roundUpToMidnight } from '../time/midnights.js';
import {
  closeOpenAssignments,
  selectOpenExams,
  updateAssignmentTimes,
} from './assignmentQueries.js';
import { selectAssignmentQuestions, updateQuestionIsDropped } from './assignmentQuestionQueries.js';
import { getAssignmentState, isScoredQuestion } from './assignmentRules.js';
import { findPublishedAssignment, loadAssignmentDetail } from './assignmentService.js';
import { assertNoProblem } from './createProblemError.js';

export async function calculateClosesAt(database, assignment) {
  if (assignment.type !== 'exam') return assignment.dueAt;
  const enrollments = await selectEnrollments(database, assignment.classId);
  const percents = enrollments.map(({ extraTimePercent }) => extraTimePercent);
  return getExamClosesAt(assignment, Math.max(0, ...percents));
}

/** Stores an open exam's times and running deadlines. Nothing moves into the past or restarts. */
async function rescheduleExam({ database, now }, exam) {
  const closesAt = getLatestDate([await calculateClosesAt(database, exam), now]);
  // The update waits for starts in progress, so that their submissions are read below.
  await updateAssignmentTimes(database, { ...exam, closesAt });
  const deadlines = (await selectAssignmentStudents(database, exam.id))
    .filter(({ submittedAt, deadlineAt }) => !submittedAt && Date.parse(deadlineAt) > now)
    .map((student) => ({
      studentId: student.studentId,
      deadlineAt: getLatestDate([getExamDeadline(exam, student), now]),
    }));
  await updateDeadlines(database, exam.id, deadlines);
}

/** Call after a change to the class's extra time. */
export async function rescheduleOpenExams(scope, classId) {
  for (const exam of await selectOpenExams(scope.database, classId, scope.now)) {
    await rescheduleExam(scope, { ...exam, classId });
  }
}

async function assertCanExtend(scope, assignment, dueAt) {
  const state = getAssignmentState(assignment, scope.now);
  assertClassIsUnarchived(assignment.isClassArchived);
  if (state === 'scheduled') {
    throw new ApiError(409, 'not_published', 'The assignment has not opened');
  }
  if (state === 'published') {
    return assertNoProblem('dueAt', dueAt > assignment.dueAt ? null : 'due_date_not_later');
  }
  if (assignment.type === 'exam') {
    throw new ApiError(409, 'exam_closed', 'A closed exam cannot be reopened');
  }
  await assertCanActivateAssignment(scope, assignment.seriesId);
}

export function extendAssignment(context, teacher, assignmentId, fields) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    const assignment = await findPublishedAssignment(scope, assignmentId);
    assertNoProblem('dueAt', checkDueAt(fields.dueAt, scope.now));
    const dueAt =
      assignment.type === 'checkin'
        ? roundUpToMidnight(fields.dueAt, teacher.timeZone)
        : new Date(fields.dueAt).toISOString();
    await assertCanExtend(scope, assignment, dueAt);

    if (assignment.type === 'exam') {
      await rescheduleExam(scope, { ...assignment, dueAt });
    } else {
      await updateAssignmentTimes(scope.database, { id: assignmentId, dueAt, closesAt: dueAt });
      // The new close is in the future, so every stored answer precedes it.
      await clearLateFlags(scope.database, assignmentId);
    }
    return loadAssignmentDetail(scope, assignmentId);
  });
}

export function closeAssignment(context, teacher, assignmentId) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    const { database, now } = scope;
    const assignment = await findPublishedAssignment(scope, assignmentId);
    if (getAssignmentState(assignment, now) === 'closed') return;
    const activeId = assignment.seriesId ?? assignment.id;
    await closeOpenAssignments(database, { classId: assignment.classId, activeId, now });
  });
}

export function closeAllAssignments(context, teacher) {
  return runTeacherTransaction(context, teacher, async ({ database, now }) => {
    for (const { id: classId } of await selectClasses(database, teacher.id)) {
      await closeOpenAssignments(database, { classId, now });
    }
  });
}

export function setQuestionDropped(context, teacher, { assignmentId, questionId, isDropped }) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    const { questionCount } = await findPublishedAssignment(scope, assignmentId);
    const questions = await selectAssignmentQuestions(scope.database, assignmentId);
    const question = questions.find(({ id }) => id === questionId.toLowerCase());
    if (!question) throw createNotFoundError('questionId');
    if (isDropped && isScoredQuestion(question) && questionCount === 1) {
      throw new ApiError(409, 'last_question', 'The last scored question cannot be dropped');
    }
    await updateQuestionIsDropped(scope.database, { assignmentId, questionId, isDropped });
  });
}
