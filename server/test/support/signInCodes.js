import { createApiClient } from './apiClient.js';
import { findSignInCode } from './createFakeMailer.js';

/** Requests a sign-in code for `email`, and returns it from the fake mailer. */
export async function requestSignInCode(server, email) {
  await createApiClient(server).post('/auth/codes', { email });
  return findSignInCode(server.context.mailer.messages, email);
}

/** Returns the response of signing in with a new code. */
export async function signInWithCode(server, email, newPassword) {
  const signInCode = await requestSignInCode(server, email);
  return createApiClient(server).post('/auth/codes/redeem', { email, signInCode, newPassword });
}
