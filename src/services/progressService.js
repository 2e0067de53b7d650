/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Progress']>} */
export function fetchProgress(apiClient) {
  return apiClient.get('/progress');
}

/** @returns {Promise<{ mistakes: (Schemas['MistakeEntry'] & { question: Schemas['Question'] })[], misconceptions: Schemas['Misconception'][] }>} */
export function fetchMistakes(apiClient) {
  return apiClient.get('/mistakes');
}

/**
 * @param {{ attempts: Schemas['NewAttempt'][], energy?: object }} batch
 * @returns {Promise<{ results: { id: string, status: string }[], progress: Schemas['Progress'] }>}
 */
export function postAttempts(apiClient, batch) {
  return apiClient.post('/attempts', batch);
}
