import { getTeacherLimits, isLimitReached } from '@secantly/domain/rules/classLimits.js';
import { getActiveTier } from '@secantly/domain/rules/plans.js';

import { ApiError, createNotFoundError } from '../ApiError.js';
import { runTransaction } from '../database/query.js';
import {
  lockTeacher,
  selectActiveAssignments,
  selectClass,
  selectClasses,
} from './classQueries.js';

/**
 * @typedef {object} TeacherScope What every query on a teacher's behalf needs.
 * @property {import('pg').Pool | import('pg').PoolClient} database
 * @property {object} teacher
 * @property {Date} now
 */

/** @returns {TeacherScope} for reading */
export function createTeacherScope({ pool, clock }, teacher) {
  return { database: pool, teacher, now: clock.getNow() };
}

/** Runs `work(scope)` under the teacher's lock, so that limits hold for concurrent requests. */
export function runTeacherTransaction({ pool, clock }, teacher, work) {
  return runTransaction(pool, async (client) => {
    await lockTeacher(client, teacher.id);
    return work({ database: client, teacher, now: clock.getNow() });
  });
}

export async function findOwnClass({ database, teacher }, classId) {
  const ownClass = await selectClass(database, teacher.id, classId);
  if (!ownClass) throw createNotFoundError('classId');
  return ownClass;
}

export function assertClassIsUnarchived(isArchived) {
  if (isArchived) throw new ApiError(409, 'class_archived', 'The class is archived');
}

/** Returns the teacher's classes, their active assignments and the API's TeacherUsage. */
export async function loadTeacherOverview({ database, teacher, now }) {
  const [classes, activeAssignments] = await Promise.all([
    selectClasses(database, teacher.id),
    selectActiveAssignments(database, teacher.id, now),
  ]);
  return {
    classes: classes.map((row) => ({
      ...row,
      activeAssignmentCount: activeAssignments.filter(({ classId }) => classId === row.id).length,
    })),
    activeAssignments,
    usage: {
      classCount: classes.filter(({ isArchived }) => !isArchived).length,
      activeAssignmentCount: activeAssignments.length,
      ...getTeacherLimits(getActiveTier(teacher, now)),
    },
  };
}

export async function assertCanAddClass(scope) {
  const { classCount, classLimit } = (await loadTeacherOverview(scope)).usage;
  if (isLimitReached(classCount, classLimit)) {
    throw new ApiError(403, 'class_limit_reached', `The free plan allows ${classLimit} class`);
  }
}

/** @param {string|null} [seriesId] a series that is already active may reopen one of its days */
export async function assertCanActivateAssignment(scope, seriesId) {
  const { activeAssignments, usage } = await loadTeacherOverview(scope);
  if (activeAssignments.some(({ activeId }) => activeId === seriesId)) return;
  if (isLimitReached(usage.activeAssignmentCount, usage.activeAssignmentLimit)) {
    const message = `The free plan allows ${usage.activeAssignmentLimit} active assignments`;
    throw new ApiError(403, 'assignment_limit_reached', message);
  }
}
