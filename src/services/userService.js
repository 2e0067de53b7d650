/** @typedef {import('./apiTypes').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export function fetchCurrentUser(apiClient) {
  return apiClient.get('/me');
}

/** @returns {Promise<User>} */
export function patchCurrentUser(apiClient, profile) {
  return apiClient.patch('/me', profile);
}
