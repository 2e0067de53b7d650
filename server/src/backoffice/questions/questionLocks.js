import { createNotFoundError } from '../../ApiError.js';
import { createConflictError } from '../createConflictError.js';
import { lockQuestionRows, selectQuestionDetails } from './questionQueries.js';

async function lockQuestions(client, questionIds) {
  await lockQuestionRows(client, questionIds);
  return selectQuestionDetails(client, questionIds);
}

export async function lockQuestion(client, questionId) {
  const [question] = await lockQuestions(client, [questionId]);
  if (!question) throw createNotFoundError('That question');
  return question;
}

/**
 * Locks and returns the questions, or throws a 409 unless each is as the reviewer's page showed it.
 * @param {{ id: string, version: number }[]} references
 */
export async function lockUnchangedQuestions(client, references, expectedStatus) {
  const versionsById = new Map(references.map(({ id, version }) => [id.toLowerCase(), version]));
  const questions = await lockQuestions(client, [...versionsById.keys()]);
  const unchangedQuestions = questions.filter(
    ({ id, version, status }) => version === versionsById.get(id) && status === expectedStatus,
  );
  if (unchangedQuestions.length < versionsById.size) {
    throw createConflictError(
      'Someone changed this after you opened it, so nothing was done. Go back and reload the page.',
    );
  }
  return questions;
}
