/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<{ assignments: Schemas['StudentAssignment'][], serverTime: string }>} */
export function fetchStudentAssignments(apiClient) {
  return apiClient.get('/me/assignments');
}

/** @returns {Promise<Schemas['StudentWork']>} */
export function fetchStudentWork(apiClient, assignmentId) {
  return apiClient.get(`/me/assignments/${assignmentId}`);
}

/** @returns {Promise<Schemas['StudentWork']>} */
export function postStartAssignment(apiClient, assignmentId) {
  return apiClient.post(`/assignments/${assignmentId}/start`);
}

/** @returns {Promise<Schemas['StudentWork']>} */
export function postSubmitExam(apiClient, assignmentId) {
  return apiClient.post(`/assignments/${assignmentId}/submit`);
}
