/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const CHAPTER_TIMEOUT_MS = 60_000;

/** @returns {Promise<{ concepts: Schemas['Concept'][] }>} */
export function fetchConcepts(apiClient, curriculum) {
  return apiClient.get('/concepts', { params: { curriculum } });
}

/** @returns {Promise<{ questions: Schemas['Question'][], misconceptions: Schemas['Misconception'][] }>} */
export function fetchChapterQuestions(apiClient, chapterId) {
  return apiClient.get('/questions', { params: { chapterId }, timeout: CHAPTER_TIMEOUT_MS });
}
