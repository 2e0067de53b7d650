/** @typedef {import('./apiTypes').components['schemas']['School']} School */

/** @returns {Promise<{ schools: School[] }>} */
export function fetchSchools(apiClient, query) {
  return apiClient.get('/schools', { params: { query } });
}

/** @returns {Promise<School>} */
export function postSchool(apiClient, { name, country }) {
  return apiClient.post('/schools', { name, country });
}
