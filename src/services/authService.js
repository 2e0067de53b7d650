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

/** @returns {Promise<Operations['getSignInOptions']['responses'][200]['content']['application/json']>} */
export function fetchSignInOptions(apiClient) {
  return apiClient.get('/auth/options');
}

export function postSignInCodeRequest(apiClient, email) {
  return apiClient.post('/auth/codes', { email });
}

/** @param {Operations['redeemSignInCode']['requestBody']['content']['application/json']} credentials */
export function postSignInCode(apiClient, credentials) {
  return apiClient.post('/auth/codes/redeem', credentials);
}
