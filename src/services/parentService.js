/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ParentLinks']>} */
export function fetchParentLinks(apiClient) {
  return apiClient.get('/parent-links');
}

/** @returns {Promise<Schemas['LinkCode']>} */
export function postLinkCode(apiClient) {
  return apiClient.post('/parent-links');
}

export function deleteParent(apiClient, parentId) {
  return apiClient.delete(`/parents/${parentId}`);
}

/** @returns {Promise<{ studentId: string }>} */
export function postLinkRedemption(apiClient, code) {
  return apiClient.post('/parent-links/redeem', { code });
}

/** @returns {Promise<{ children: Schemas['LinkedUser'][] }>} */
export function fetchChildren(apiClient) {
  return apiClient.get('/children');
}

export function deleteChild(apiClient, studentId) {
  return apiClient.delete(`/children/${studentId}`);
}

/** @returns {Promise<Schemas['ChildProgress']>} */
export function fetchChildProgress(apiClient, studentId) {
  return apiClient.get(`/children/${studentId}/progress`);
}
