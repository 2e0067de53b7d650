import {
  checkQuestionCount,
  getQuestionPool,
  listAssignmentProblems,
  listRepeatDates,
  QUESTION_COUNT_LIMITS,
} from '@secantly/domain/rules/assignmentFields.js';
import { MAX_QUESTION_LEVEL } from '@secantly/domain/rules/levels.js';

import { assertClassIsUnarchived, findOwnClass } from '../classes/teacherAccess.js';
import { normalizeName } from '../normalizeText.js';
import { getLocalDate } from '../time/localDates.js';
import { getDayEnd, roundUpToMidnight } from '../time/midnights.js';
import { selectAssignableQuestions } from './assignmentQuestionQueries.js';
import { assertNoProblem, createProblemError } from './createProblemError.js';
import { QuestionSelector } from './QuestionSelector.js';

async function checkPickedQuestions(database, { type, questionIds: pickedIds }) {
  const questionIds = [...new Set(pickedIds.map((id) => id.toLowerCase()))];
  const questionPool = getQuestionPool(type);
  const questions = await selectAssignableQuestions(database, { questionPool, questionIds });
  assertNoProblem('questionIds', checkQuestionCount(type, questionIds.length));
  if (questions.length < questionIds.length) {
    throw createProblemError({ field: 'questionIds', code: 'question_unavailable' });
  }
  return { questionIds, selection: null };
}

async function selectFromConcepts(database, fields) {
  const selection = {
    conceptIds: [...new Set(fields.conceptIds)],
    minLevel: fields.minLevel ?? 1,
    maxLevel: fields.maxLevel ?? MAX_QUESTION_LEVEL,
    questionCount: fields.questionCount ?? QUESTION_COUNT_LIMITS[fields.type].default,
  };
  const selector = await QuestionSelector.load(database, fields, selection);
  const questionIds = selector.selectQuestionIds(selection.questionCount);
  assertNoProblem('conceptIds', checkQuestionCount(fields.type, questionIds.length));
  return { questionIds, selection };
}

function resolveDueAt({ type, dueAt, repeat }, { localDate, timeZone }) {
  if (type !== 'checkin') return new Date(dueAt).toISOString();
  if (repeat) return getDayEnd(listRepeatDates(repeat, localDate)[0], timeZone);
  return dueAt ? roundUpToMidnight(dueAt, timeZone) : getDayEnd(localDate, timeZone);
}

/** Validates the API's AssignmentFields and returns the draft to store, with its questions. */
export async function buildDraft(scope, fields) {
  const { database, teacher, now } = scope;
  const { id: classId, isArchived } = await findOwnClass(scope, fields.classId);
  assertClassIsUnarchived(isArchived);
  const localDate = getLocalDate(now, teacher.timeZone);
  const [problem] = listAssignmentProblems(fields, { now, localDate });
  if (problem) throw createProblemError(problem);

  const { type } = fields;
  const resolveQuestions = fields.questionIds?.length ? checkPickedQuestions : selectFromConcepts;
  return {
    classId,
    type,
    title: normalizeName(fields.title),
    dueAt: resolveDueAt(fields, { localDate, timeZone: teacher.timeZone }),
    timeLimitMin: type === 'exam' ? fields.timeLimitMin : null,
    repeat: type === 'checkin' ? fields.repeat : null,
    ...(await resolveQuestions(database, { ...fields, classId })),
  };
}
