import { randomUUID } from 'node:crypto';

import { listRepeatDates } from '@secantly/domain/rules/assignmentFields.js';

import { assertCanActivateAssignment } from '../classes/teacherAccess.js';
import { getLocalDate } from '../time/localDates.js';
import { getDayEnd, getDayStart } from '../time/midnights.js';
import { insertAssignment } from './assignmentQueries.js';
import { selectAssignableQuestions } from './assignmentQuestionQueries.js';
import { QuestionSelector } from './QuestionSelector.js';
import { calculateClosesAt } from './scheduleService.js';

/** A series of picked questions continues with others of the same concepts and levels. */
async function inferSelection(database, { questionIds }) {
  const questions = await selectAssignableQuestions(database, {
    questionPool: 'practice',
    questionIds,
  });
  const levels = questions.map(({ level }) => level);
  return {
    conceptIds: questions.map(({ conceptId }) => conceptId),
    minLevel: Math.min(...levels),
    maxLevel: Math.max(...levels),
  };
}

/** Every day is stored now and opens by its `opensAt`, so no job has to run at midnight. */
async function buildSeries({ database, teacher: { timeZone }, now }, draft) {
  const selection = draft.selection ?? (await inferSelection(database, draft));
  const selector = await QuestionSelector.load(database, draft, selection);
  const today = getLocalDate(now, timeZone);
  const seriesId = randomUUID();

  return listRepeatDates(draft.repeat, today).map((date, index) => {
    const opensAt = date === today ? now.toISOString() : getDayStart(date, timeZone);
    const dueAt = getDayEnd(date, timeZone);
    const questionIds =
      index === 0 ? draft.questionIds : selector.selectQuestionIds(draft.questionIds.length);
    selector.markUsed(questionIds, opensAt);
    const id = index === 0 ? draft.id : randomUUID();
    return { ...draft, id, seriesId, opensAt, dueAt, closesAt: dueAt, questionIds };
  });
}

/** Stores `draft`, which has no row yet, as published work. */
export async function publishDraft(scope, draft) {
  const { database, now } = scope;
  await assertCanActivateAssignment(scope);
  const assignments = draft.repeat
    ? await buildSeries(scope, draft)
    : [{ ...draft, opensAt: now, closesAt: await calculateClosesAt(database, draft) }];
  await Promise.all(assignments.map((assignment) => insertAssignment(database, assignment)));
}
