import { RequestError } from './apiClient';

/** @typedef {import('./apiTypes').operations} Operations */

/** Signs in at the provider in a browser. Resolves to a `providerProof`, or null if cancelled. */
export async function requestProviderProof(apiClient, authBrowser) {
  const { authorizationUrl, returnUrl, flowSecret } = await apiClient.post('/auth/provider/start');
  const resultUrl = await authBrowser.openAuthSession(authorizationUrl, returnUrl);
  if (!resultUrl) return null;
  const { searchParams } = new URL(resultUrl);
  const returnCode = searchParams.get('returnCode');
  if (returnCode) return { flowSecret, returnCode };
  const code = searchParams.get('error') ?? 'provider_failed';
  throw new RequestError({ code, message: `The provider flow ended with ${code}` });
}

/** @returns {Promise<Operations['signInWithProvider']['responses'][200]['content']['application/json']>} */
export function postProviderSignIn(apiClient, providerProof) {
  return apiClient.post('/auth/provider/login', { providerProof });
}

/** @param {Operations['signUpWithProvider']['requestBody']['content']['application/json']} account */
export function postProviderSignUp(apiClient, account) {
  return apiClient.post('/auth/provider/signup', account);
}

/** @param {Operations['linkProvider']['requestBody']['content']['application/json']} proofs */
export function postProviderLink(apiClient, proofs) {
  return apiClient.post('/auth/provider/link', proofs);
}
