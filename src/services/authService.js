/** @typedef {import('./apiTypes').operations} Operations */

/** @param {Operations['signUp']['requestBody']['content']['application/json']} account */
export function postSignUp(apiClient, account) {
  return apiClient.post('/auth/signup', account);
}

/** @param {Operations['signIn']['requestBody']['content']['application/json']} credentials */
export function postSignIn(apiClient, credentials) {
  return apiClient.post('/auth/login', credentials);
}

export function postSignOut(apiClient) {
  return apiClient.post('/auth/logout');
}
