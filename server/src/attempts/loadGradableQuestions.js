import { LRUCache } from 'lru-cache';

import { selectGradableQuestions, selectVoidedQuestionIds } from './attemptQueries.js';

const MAX_CACHED_QUESTION_COUNT = 12_000;

/** Publishing makes a question immutable, except that it can be voided. A correction has a new id. */
const cachedQuestions = new LRUCache({ max: MAX_CACHED_QUESTION_COUNT });

/** Returns what grading needs, by id. It issues its queries at once, so callers can pipeline them. */
export async function loadGradableQuestions(client, questionIds) {
  const questionsById = new Map(questionIds.map((id) => [id, cachedQuestions.get(id)]));
  const missingIds = questionIds.filter((id) => !questionsById.get(id));
  const [voidedRows, loadedQuestions] = await Promise.all([
    selectVoidedQuestionIds(client, questionIds),
    missingIds.length > 0 ? selectGradableQuestions(client, missingIds) : [],
  ]);
  for (const question of loadedQuestions) {
    cachedQuestions.set(question.id, question);
    questionsById.set(question.id, question);
  }
  for (const { id } of voidedRows)
    questionsById.set(id, { ...questionsById.get(id), isVoided: true });
  return questionsById;
}
