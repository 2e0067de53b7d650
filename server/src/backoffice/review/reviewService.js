import { ApiError } from '../../ApiError.js';
import { incrementContentRevisions } from '../../content/contentQueries.js';
import { runTransaction } from '../../database/query.js';
import { deleteReports } from '../../reports/reportQueries.js';
import { createConflictError } from '../createConflictError.js';
import { createFormFields } from '../editor/formFields.js';
import { insertEvents } from '../questions/eventQueries.js';
import { lockQuestion, lockUnchangedQuestions } from '../questions/questionLocks.js';
import {
  deleteOpenEntries,
  lockStudentsWithOpenEntries,
  publishQuestions,
  updateQuestionsToDrafts,
  updateQuestionToRetired,
} from './reviewQueries.js';

/** Whoever changed a draft counts as one of its authors, and cannot approve it. */
export function isWrittenBy(question, user) {
  return question.authorId === user.id || question.editorIds.includes(user.id);
}

async function removeOpenEntries(client, questionId) {
  const students = await lockStudentsWithOpenEntries(client, questionId);
  await deleteOpenEntries(
    client,
    questionId,
    students.map(({ userId }) => userId),
  );
}

/** Returns the question's concept id. The caller increments that concept's content revision. */
async function retireInTransaction(client, { questionId, isVoided }, actor) {
  const question = await lockQuestion(client, questionId);
  if (!['published', 'retired'].includes(question.status)) {
    throw createConflictError('Only a published question can be retired.');
  }
  await updateQuestionToRetired(client, questionId, { isVoided, now: actor.now });
  await deleteReports(client, questionId, actor.now);
  if (question.status === 'published') {
    await insertEvents(client, [questionId], { ...actor, action: 'retired' });
  }
  if (isVoided && !question.isVoided) {
    await insertEvents(client, [questionId], { ...actor, action: 'voided' });
    await removeOpenEntries(client, questionId);
  }
  return question.conceptId;
}

/** Retires a question without a replacement. `isVoided` says that its correct answer was wrong. */
export function retireQuestion({ pool, clock }, user, retirement) {
  return runTransaction(pool, async (client) => {
    const conceptId = await retireInTransaction(client, retirement, { user, now: clock.getNow() });
    await incrementContentRevisions(client, [conceptId]);
  });
}

/** Publishes all of the questions or none, and retires the originals of those that correct one. */
export function approveQuestions({ pool, clock }, user, references) {
  return runTransaction(pool, async (client) => {
    const questions = await lockUnchangedQuestions(client, references, 'review');
    if (questions.some((question) => isWrittenBy(question, user))) {
      throw new ApiError(403, 'forbidden', 'Another reviewer must approve what you have written.');
    }
    const actor = { user, now: clock.getNow() };
    const questionIds = questions.map(({ id }) => id);
    await publishQuestions(client, questionIds, actor);
    await insertEvents(client, questionIds, { ...actor, action: 'approved' });

    const conceptIds = new Set(questions.map(({ conceptId }) => conceptId));
    for (const { originalId, formFields } of questions.filter((question) => question.originalId)) {
      const retirement = {
        questionId: originalId,
        isVoided: formFields.isOriginalWrong === 'true',
      };
      conceptIds.add(await retireInTransaction(client, retirement, actor));
    }
    await incrementContentRevisions(client, [...conceptIds]);
  });
}

/** Turns questions in review back into drafts. Only their author may do so without a comment. */
export function returnQuestions({ pool, clock }, user, { references, comment }) {
  return runTransaction(pool, async (client) => {
    const questions = await lockUnchangedQuestions(client, references, 'review');
    if (comment === '' && !questions.every((question) => isWrittenBy(question, user))) {
      const message = 'Go back and write a comment, so that the author knows what to change.';
      throw new ApiError(400, 'invalid_request', message);
    }
    const now = clock.getNow();
    const drafts = questions.map((question) => ({
      id: question.id,
      formFields: question.formFields ?? createFormFields(question),
    }));
    await updateQuestionsToDrafts(client, drafts, now);
    const questionIds = drafts.map(({ id }) => id);
    await insertEvents(client, questionIds, { user, now, comment, action: 'returned' });
  });
}
