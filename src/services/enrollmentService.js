/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<{ classes: Schemas['JoinedClass'][] }>} */
export function fetchJoinedClasses(apiClient) {
  return apiClient.get('/me/classes');
}

/**
 * @param {{ code: string, rosterName?: string }} fields
 * @returns {Promise<Schemas['JoinedClass']>}
 */
export function postJoinClass(apiClient, fields) {
  return apiClient.post('/classes/join', fields);
}

export function deleteEnrollment(apiClient, classId) {
  return apiClient.delete(`/me/classes/${classId}`);
}
