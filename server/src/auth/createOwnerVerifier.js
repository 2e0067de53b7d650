import { ApiError, createFieldError } from '../ApiError.js';
import { createCredentialVerifier } from './passwordService.js';
import { verifyProviderProof } from './provider/providerAccountService.js';
import { createSignInCodeVerifier } from './signInCodeService.js';

/** The address is already known here, so the error can name the password. */
function rethrowCredentialError(error) {
  if (error.code !== 'invalid_credentials') throw error;
  throw new ApiError(403, 'wrong_password', 'password is incorrect', { field: 'password' });
}

/**
 * Returns `verifyOwner({ email }, proof)`, which guards what a session alone must not allow. It
 * resolves to the user when `proof` holds their `password`, `signInCode` or `providerProof`.
 */
export function createOwnerVerifier(context) {
  const verifyCredentials = createCredentialVerifier(context);
  const verifySignInCode = createSignInCodeVerifier(context);

  return async function verifyOwner({ email }, { password, signInCode, providerProof }) {
    if (signInCode !== undefined) return verifySignInCode({ email, signInCode });
    if (providerProof) return verifyProviderProof(context, { email, providerProof });
    if (password === undefined) throw createFieldError('password', 'or signInCode is required');
    return verifyCredentials({ email, password }).catch(rethrowCredentialError);
  };
}
