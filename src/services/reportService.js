/** @param {import('./apiTypes').components['schemas']['QuestionReport']} report */
export function postQuestionReport(apiClient, report) {
  return apiClient.post('/question-reports', report);
}
