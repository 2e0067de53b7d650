import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { runTransaction } from '../../database/query.js';
import { createConflictError } from '../createConflictError.js';
import { insertEvents } from '../questions/eventQueries.js';
import { lockQuestion, lockUnchangedQuestions } from '../questions/questionLocks.js';
import { checkClassification, checkFormFields } from './checkFormFields.js';
import {
  deleteQuestion,
  insertDrafts,
  selectKnownIds,
  selectPendingCorrection,
  updateDraft,
  updateDraftsToReview,
} from './draftQueries.js';
import { createFormFields } from './formFields.js';
import { parseFormFields } from './parseFormFields.js';

/** Bounds the memory and the synchronous work of one statement when an import has 5,000 drafts. */
export const SUBMISSION_BATCH_SIZE = 250;

function createDraftRow(id, formFields) {
  const { conceptId, level, kind, questionPool, stem = '' } = formFields;
  return { id, conceptId, level: Number(level), kind, questionPool, stem, formFields };
}

/** Inserts one draft for each record of fields in `fieldRecords`, and returns the drafts. */
export async function createDrafts(client, fieldRecords, { user, now, originalId }) {
  const drafts = fieldRecords.map((fields) => createDraftRow(randomUUID(), fields));
  const questionIds = drafts.map(({ id }) => id);
  await insertDrafts(client, drafts, { authorId: user.id, originalId, now });
  await insertEvents(client, questionIds, { user, now, action: 'created' });
  return drafts;
}

/** Ids are random, so that they reveal nothing about the correct answer. */
function createCompleteQuestion(id, fields) {
  const question = parseFormFields(fields);
  const options = question.options.map((option) => ({ ...option, id: randomUUID() }));
  const correctAnswer = question.correctAnswer ?? {
    optionId: options.find(({ isCorrect }) => isCorrect).id,
  };
  return { ...question, id, options, correctAnswer };
}

/** Sends `drafts` for review. Each must be locked or new, and must have passed `checkFormFields`. */
export async function submitDrafts(client, drafts, actor) {
  for (let index = 0; index < drafts.length; index += SUBMISSION_BATCH_SIZE) {
    const batch = drafts.slice(index, index + SUBMISSION_BATCH_SIZE);
    const questions = batch.map(({ id, formFields }) => createCompleteQuestion(id, formFields));
    await updateDraftsToReview(client, questions);
  }
  const questionIds = drafts.map(({ id }) => id);
  await insertEvents(client, questionIds, { ...actor, action: 'submitted' });
}

async function storeDraft(client, { reference, fields }, actor) {
  if (!reference) return (await createDrafts(client, [fields], actor))[0];
  const [draft] = await lockUnchangedQuestions(client, [reference], 'draft');
  if (!isDeepStrictEqual(draft.formFields, fields)) {
    await updateDraft(client, createDraftRow(draft.id, fields), actor.now);
    await insertEvents(client, [draft.id], { ...actor, action: 'edited' });
  }
  return draft;
}

/**
 * Saves a draft, however incomplete. With `isSubmitting`, one without problems goes to review.
 * @param {{ id: string, version: number } | undefined} form.reference undefined for a new draft
 * @returns {Promise<{ questionId?: string, problems: object[] }>} no id when nothing was saved
 */
export async function saveDraft({ pool, clock }, user, form) {
  const { fields, isSubmitting } = form;
  const knownIds = await selectKnownIds(pool, [fields]);
  const classificationProblems = checkClassification(fields, knownIds);
  if (classificationProblems.length > 0) return { problems: classificationProblems };

  return runTransaction(pool, async (client) => {
    const actor = { user, now: clock.getNow() };
    const { id, originalId } = await storeDraft(client, form, actor);
    if (!isSubmitting) return { questionId: id, problems: [] };
    const problems = checkFormFields(fields, knownIds, { isCorrection: Boolean(originalId) });
    if (problems.length === 0) await submitDrafts(client, [{ id, formFields: fields }], actor);
    return { questionId: id, problems };
  });
}

/** Returns the id of the published question's pending correction, which it starts if need be. */
export function startCorrection({ pool, clock }, user, originalId) {
  return runTransaction(pool, async (client) => {
    const original = await lockQuestion(client, originalId);
    const pendingCorrection = await selectPendingCorrection(client, originalId);
    if (pendingCorrection) return pendingCorrection.id;
    if (original.status !== 'published') {
      throw createConflictError('Only a published question can be corrected.');
    }
    const actor = { user, now: clock.getNow(), originalId };
    const [correction] = await createDrafts(client, [createFormFields(original)], actor);
    return correction.id;
  });
}

export function deleteDraft({ pool }, reference) {
  return runTransaction(pool, async (client) => {
    const [draft] = await lockUnchangedQuestions(client, [reference], 'draft');
    if (draft.templateId) {
      throw createConflictError('A starter question stays a draft: an import would bring it back.');
    }
    await deleteQuestion(client, draft.id);
  });
}
