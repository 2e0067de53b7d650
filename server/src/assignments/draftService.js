import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { checkDueAt, listRepeatDates } from '@secantly/domain/rules/assignmentFields.js';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { ApiError } from '../ApiError.js';
import { runTeacherTransaction } from '../classes/teacherAccess.js';
import { getLocalDate } from '../time/localDates.js';
import { deleteAssignment, insertAssignment } from './assignmentQueries.js';
import { selectAssignmentQuestions } from './assignmentQuestionQueries.js';
import { isScoredQuestion } from './assignmentRules.js';
import { findOwnAssignment, loadAssignmentDetail, loadFullQuestions } from './assignmentService.js';
import { buildDraft } from './buildDraft.js';
import { publishDraft } from './publishDraft.js';

const COPY_DUE_DAYS = 7;

async function saveAssignment(scope, draft, state) {
  if (state === 'published') await publishDraft(scope, draft);
  else await insertAssignment(scope.database, draft);
  return loadAssignmentDetail(scope, draft.id);
}

async function removeDraft(scope, assignmentId) {
  const { opensAt } = await findOwnAssignment(scope, assignmentId);
  if (opensAt) throw new ApiError(409, 'not_a_draft', 'The assignment is already published');
  await deleteAssignment(scope.database, assignmentId);
}

/** Validates a stored assignment as a draft of the same questions, less any since withdrawn. */
async function rebuildDraft(scope, assignment) {
  const questionRows = await selectAssignmentQuestions(scope.database, assignment.id);
  const questions = await loadFullQuestions(scope.database, questionRows.filter(isScoredQuestion));
  const isOverdueCheckin = assignment.type === 'checkin' && checkDueAt(assignment.dueAt, scope.now);
  const draft = await buildDraft(scope, {
    ...assignment,
    dueAt: isOverdueCheckin ? null : assignment.dueAt,
    questionIds: questions.filter(({ status }) => status === 'published').map(({ id }) => id),
  });
  return { ...draft, selection: assignment.selection };
}

export function createAssignment(context, teacher, fields) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    const draft = await buildDraft(scope, fields);
    return saveAssignment(scope, { ...draft, id: randomUUID() }, fields.state);
  });
}

export function replaceDraft(context, teacher, assignmentId, fields) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    await removeDraft(scope, assignmentId);
    const draft = await buildDraft(scope, fields);
    return saveAssignment(scope, { ...draft, id: assignmentId }, fields.state);
  });
}

export function deleteDraft(context, teacher, assignmentId) {
  return runTeacherTransaction(context, teacher, (scope) => removeDraft(scope, assignmentId));
}

export function publishAssignment(context, teacher, assignmentId) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    const assignment = await findOwnAssignment(scope, assignmentId);
    if (assignment.opensAt) return loadAssignmentDetail(scope, assignmentId);
    const draft = await rebuildDraft(scope, assignment);
    await deleteAssignment(scope.database, assignmentId);
    return saveAssignment(scope, { ...draft, id: assignmentId }, 'published');
  });
}

/** Replaces a due date or a repeat that has passed. `rebuildDraft` renews a check-in's due date. */
function renewSchedule({ type, dueAt, repeat }, { teacher: { timeZone }, now }) {
  const renewedDate = addDays(new TZDate(now, timeZone), COPY_DUE_DAYS);
  if (repeat && listRepeatDates(repeat, getLocalDate(now, timeZone)).length === 0) {
    return { repeat: { ...repeat, until: getLocalDate(renewedDate, timeZone) } };
  }
  if (type === 'checkin' || !checkDueAt(dueAt, now)) return {};
  // Whole days in `timeZone` keep the time of day.
  const dueDate = new TZDate(dueAt, timeZone);
  return { dueAt: new Date(addDays(dueDate, differenceInCalendarDays(renewedDate, dueDate))) };
}

export function copyAssignment(context, teacher, assignmentId, { classId }) {
  return runTeacherTransaction(context, teacher, async (scope) => {
    const source = await findOwnAssignment(scope, assignmentId);
    const draft = await rebuildDraft(scope, {
      ...source,
      ...renewSchedule(source, scope),
      classId,
      // Saving a draft that has a `selection` selects its questions again.
      selection: source.repeat ? source.selection : null,
    });
    return saveAssignment(scope, { ...draft, id: randomUUID() }, 'draft');
  });
}
