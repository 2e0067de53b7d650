import { createFieldError } from '../ApiError.js';
import { createCredentialVerifier } from './passwordService.js';
import { createSignInCodeVerifier } from './signInCodeService.js';

/**
 * Returns `verifyOwner(user, proof)`, which guards the actions that a session alone must not allow.
 * It throws unless `proof` holds the user's `password` or `signInCode`.
 */
export function createOwnerVerifier(context) {
  const verifyCredentials = createCredentialVerifier(context);
  const verifySignInCode = createSignInCodeVerifier(context);

  return async function verifyOwner({ email }, { password, signInCode }) {
    if (signInCode !== undefined) await verifySignInCode({ email, signInCode });
    else if (password !== undefined) await verifyCredentials({ email, password });
    else throw createFieldError('password', 'or signInCode is required');
  };
}
