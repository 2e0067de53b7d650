/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const BYTE_ORDER_MARK = '\uFEFF';

/** @returns {Promise<Schemas['Insights']>} */
export function fetchInsights(apiClient, assignmentId) {
  return apiClient.get(`/insights/${assignmentId}`);
}

/** @returns {Promise<Schemas['CellDetail']>} */
export function fetchInsightsCell(apiClient, { assignmentId, conceptId, misconceptionId }) {
  return apiClient.get(`/insights/${assignmentId}/cell`, {
    params: { conceptId, misconceptionId },
  });
}

/** @returns {Promise<{ student: Schemas['StudentResult'], answers: Schemas['StudentAnswer'][] }>} */
export function fetchStudentResults(apiClient, { assignmentId, studentId }) {
  return apiClient.get(`/insights/${assignmentId}/students/${studentId}`);
}

/** @returns {Promise<Schemas['AssignmentSummary']>} */
export function postFollowUp(apiClient, { assignmentId, ...fields }) {
  return apiClient.post(`/insights/${assignmentId}/follow-ups`, fields);
}

/** Returns the CSV with the byte order mark that Excel needs, which text decoding can remove. */
export async function fetchResultsCsv(apiClient, assignmentId) {
  const text = await apiClient.get(`/insights/${assignmentId}/export`);
  return text.startsWith(BYTE_ORDER_MARK) ? text : `${BYTE_ORDER_MARK}${text}`;
}
