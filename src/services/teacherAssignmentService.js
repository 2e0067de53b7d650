/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<{ assignments: Schemas['AssignmentSummary'][], nextCursor: number | null, usage: Schemas['TeacherUsage'] }>} */
export function fetchAssignments(apiClient, { classId, cursor }) {
  return apiClient.get('/assignments', { params: { classId, cursor } });
}

/** @returns {Promise<Schemas['AssignmentDetail']>} */
export function fetchAssignment(apiClient, assignmentId) {
  return apiClient.get(`/assignments/${assignmentId}`);
}

/**
 * Replaces the draft `draftId`, or creates a draft without it.
 * @returns {Promise<Schemas['AssignmentDetail']>}
 */
export function saveDraft(apiClient, { draftId, fields }) {
  return draftId
    ? apiClient.put(`/assignments/${draftId}`, fields)
    : apiClient.post('/assignments', fields);
}

export function deleteDraft(apiClient, draftId) {
  return apiClient.delete(`/assignments/${draftId}`);
}

/** @returns {Promise<Schemas['AssignmentDetail']>} */
export function publishDraft(apiClient, draftId) {
  return apiClient.post(`/assignments/${draftId}/publish`);
}

/** @returns {Promise<Schemas['AssignmentDetail']>} */
export function copyAssignment(apiClient, { assignmentId, classId }) {
  return apiClient.post(`/assignments/${assignmentId}/copy`, { classId });
}

/** @returns {Promise<Schemas['AssignmentDetail']>} */
export function extendAssignment(apiClient, { assignmentId, dueAt }) {
  return apiClient.post(`/assignments/${assignmentId}/extend`, { dueAt });
}

export function closeAssignment(apiClient, assignmentId) {
  return apiClient.post(`/assignments/${assignmentId}/close`);
}

export function patchAssignmentQuestion(apiClient, { assignmentId, questionId, isDropped }) {
  return apiClient.patch(`/assignments/${assignmentId}/questions/${questionId}`, { isDropped });
}
