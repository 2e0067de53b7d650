/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<{ classes: Schemas['Class'][], usage: Schemas['TeacherUsage'] }>} */
export function fetchClasses(apiClient) {
  return apiClient.get('/classes');
}

/** @returns {Promise<Schemas['ClassDetail']>} */
export function fetchClass(apiClient, classId) {
  return apiClient.get(`/classes/${classId}`);
}

/** @returns {Promise<Schemas['Class']>} */
export function postClass(apiClient, { name, curriculum }) {
  return apiClient.post('/classes', { name, curriculum });
}

/** @returns {Promise<Schemas['Class']>} */
export function patchClass(apiClient, { classId, ...changes }) {
  return apiClient.patch(`/classes/${classId}`, changes);
}

/** @returns {Promise<Schemas['Class']>} */
export function postJoinCode(apiClient, classId) {
  return apiClient.post(`/classes/${classId}/join-code`);
}

export function patchClassStudent(apiClient, { classId, studentId, extraTimePercent }) {
  return apiClient.patch(`/classes/${classId}/students/${studentId}`, { extraTimePercent });
}

export function deleteClassStudent(apiClient, { classId, studentId }) {
  return apiClient.delete(`/classes/${classId}/students/${studentId}`);
}

/** @returns {Promise<{ questions: Schemas['Question'][], misconceptions: Schemas['Misconception'][], usedQuestionIds: string[] }>} */
export function fetchClassQuestions(apiClient, { classId, conceptId, type }) {
  return apiClient.get(`/classes/${classId}/questions`, { params: { conceptId, type } });
}
