import { JOIN_CODE_LENGTH } from '@secantly/domain/rules/classLimits.js';
import { MASTERED_LEVEL } from '@secantly/domain/rules/levels.js';

import { createNotFoundError } from '../ApiError.js';
import { closeOpenAssignments } from '../assignments/assignmentQueries.js';
import { sortByName } from '../collections.js';
import { listConcepts } from '../content/contentService.js';
import { createRandomCode } from '../createRandomCode.js';
import { normalizeName } from '../normalizeText.js';
import { insertClass, selectCommonMisconceptions, updateClassFields } from './classQueries.js';
import { selectRoster } from './enrollmentQueries.js';
import {
  assertCanAddClass,
  createTeacherScope,
  findOwnClass,
  loadTeacherOverview,
  runTeacherTransaction,
} from './teacherAccess.js';

const COMMON_MISCONCEPTION_COUNT = 10;

/** Calls `saveCode` with new codes until one is not in use. */
async function saveUniqueCode(saveCode) {
  try {
    return await saveCode(createRandomCode(JOIN_CODE_LENGTH));
  } catch (error) {
    if (error.constraint !== 'classes_join_code_key') throw error;
    return saveUniqueCode(saveCode);
  }
}

async function loadClass(scope, classId) {
  const { classes } = await loadTeacherOverview(scope);
  const ownClass = classes.find(({ id }) => id === classId.toLowerCase());
  if (!ownClass) throw createNotFoundError('classId');
  return ownClass;
}

export async function listClasses(context, teacher) {
  const { classes, usage } = await loadTeacherOverview(createTeacherScope(context, teacher));
  return { classes, usage };
}

export function createClass(context, teacher, { name, curriculum }) {
  return saveUniqueCode((joinCode) =>
    runTeacherTransaction(context, teacher, async (scope) => {
      await assertCanAddClass(scope);
      const { id } = await insertClass(scope.database, {
        teacherId: teacher.id,
        name: normalizeName(name),
        curriculum,
        joinCode,
        createdAt: scope.now,
      });
      return loadClass(scope, id);
    }),
  );
}

export async function getClass(context, teacher, classId) {
  const ownClass = await loadClass(createTeacherScope(context, teacher), classId);
  const conceptIds = (await listConcepts(context, ownClass.curriculum)).map(({ id }) => id);
  const [students, misconceptions] = await Promise.all([
    selectRoster(context.pool, classId, { conceptIds, masteredLevel: MASTERED_LEVEL }),
    selectCommonMisconceptions(context.pool, classId, COMMON_MISCONCEPTION_COUNT),
  ]);
  return {
    ...ownClass,
    conceptCount: conceptIds.length,
    students: sortByName(students),
    misconceptions,
  };
}

export function updateClass(context, teacher, classId, { name, isArchived }) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    const { database, now } = scope;
    const ownClass = await findOwnClass(scope, classId);
    if (ownClass.isArchived && isArchived === false) await assertCanAddClass(scope);
    if (isArchived) await closeOpenAssignments(database, { classId, now });
    await updateClassFields(database, classId, { name: name && normalizeName(name), isArchived });
    return loadClass(scope, classId);
  });
}

export function replaceJoinCode(context, teacher, classId) {
  return saveUniqueCode((joinCode) =>
    runTeacherTransaction(context, teacher, async (scope) => {
      await findOwnClass(scope, classId);
      await updateClassFields(scope.database, classId, { joinCode });
      return loadClass(scope, classId);
    }),
  );
}
