/** @typedef {import('./apiTypes').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export function fetchCurrentUser(apiClient) {
  return apiClient.get('/me');
}

/** @returns {Promise<User>} */
export function patchCurrentUser(apiClient, profile) {
  return apiClient.patch('/me', profile);
}

/** @returns {Promise<User>} */
export function putPassword(apiClient, change) {
  return apiClient.put('/me/password', change);
}

/** @returns {Promise<import('./apiTypes').components['schemas']['DataExport']>} */
export function fetchDataExport(apiClient) {
  return apiClient.get('/me/export');
}

export function deleteCurrentUser(apiClient, ownerProof) {
  return apiClient.delete('/me', { data: ownerProof });
}
