import { MAX_CLASS_SIZE } from '@secantly/domain/rules/classLimits.js';
import { normalizeCode } from '@secantly/domain/rules/codes.js';

import { ApiError, createNotFoundError } from '../ApiError.js';
import { rescheduleOpenExams } from '../assignments/scheduleService.js';
import { sortByName } from '../collections.js';
import { runTransaction } from '../database/query.js';
import { normalizeName } from '../normalizeText.js';
import {
  deleteEnrollment,
  lockClassByCode,
  selectEnrollments,
  selectJoinedClasses,
  updateExtraTimePercent,
  upsertEnrollment,
} from './enrollmentQueries.js';
import { findOwnClass, runTeacherTransaction } from './teacherAccess.js';

export function joinClass({ pool, clock }, student, { code, rosterName }) {
  return runTransaction(pool, async (client) => {
    const classId = (await lockClassByCode(client, normalizeCode(code)))?.id;
    if (!classId) throw new ApiError(404, 'code_not_found', 'Code not found', { field: 'code' });

    const enrollments = await selectEnrollments(client, classId);
    const enrollment = enrollments.find(({ studentId }) => studentId === student.id);
    if (!enrollment && enrollments.length >= MAX_CLASS_SIZE) {
      throw new ApiError(409, 'class_full', `A class holds at most ${MAX_CLASS_SIZE} students`);
    }
    await upsertEnrollment(client, {
      classId,
      studentId: student.id,
      rosterName: normalizeName(rosterName ?? enrollment?.rosterName ?? student.displayName),
      joinedAt: clock.getNow(),
    });
    return (await selectJoinedClasses(client, student.id)).find(({ id }) => id === classId);
  });
}

export async function listJoinedClasses({ pool }, student) {
  return sortByName(await selectJoinedClasses(pool, student.id));
}

export async function leaveClass({ pool }, student, classId) {
  const enrollment = await deleteEnrollment(pool, { classId, studentId: student.id });
  if (!enrollment) throw createNotFoundError('classId');
}

/** Runs `changeEnrollment(database)`, which can change the extra time that open exams wait for. */
function changeRoster(context, teacher, classId, changeEnrollment) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    await findOwnClass(scope, classId);
    if (!(await changeEnrollment(scope.database))) throw createNotFoundError('studentId');
    await rescheduleOpenExams(scope, classId);
  });
}

export function setExtraTime(context, teacher, { classId, studentId, extraTimePercent }) {
  return changeRoster(context, teacher, classId, (database) =>
    updateExtraTimePercent(database, { classId, studentId, extraTimePercent }),
  );
}

export function removeStudent(context, teacher, { classId, studentId }) {
  return changeRoster(context, teacher, classId, (database) =>
    deleteEnrollment(database, { classId, studentId }),
  );
}
