import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database/query.js';
import { deleteProviderIdentities, updateCredentials } from './credentialQueries.js';
import { hashPassword } from './passwordService.js';
import { updateSessionVersion } from './sessionQueries.js';
import { hashToken } from './sessionService.js';

/**
 * Prepares the account of a signed-out `user` who has just entered a sign-in code, and returns it.
 * `newPassword` ends every session. Until the address is verified, someone else may have registered
 * it, so the first code also revokes the existing password, sessions and provider identities.
 */
export async function claimAccount({ pool }, user, newPassword) {
  if (user.isEmailVerified && !newPassword) return user;
  const passwordHash = newPassword ? await hashPassword(newPassword) : null;
  return runTransaction(pool, async (client) => {
    const claimedUser = await updateCredentials(client, user.id, {
      passwordHash,
      isEmailVerified: true,
    });
    if (!claimedUser) throw new ApiError(401, 'invalid_credentials', 'The account was deleted');
    if (!user.isEmailVerified) await deleteProviderIdentities(client, user.id);
    return claimedUser;
  });
}

/** Sets the signed-in user's password, and ends every session except that of `token`. */
export async function changePassword({ pool }, { user, token, newPassword, isEmailVerified }) {
  const passwordHash = await hashPassword(newPassword);
  return runTransaction(pool, async (client) => {
    const updatedUser = await updateCredentials(client, user.id, {
      passwordHash,
      isEmailVerified,
      expectedVersion: user.credentialVersion,
    });
    if (!updatedUser) throw new ApiError(401, 'unauthenticated', 'The session has ended');
    await updateSessionVersion(client, hashToken(token), updatedUser.credentialVersion);
    return updatedUser;
  });
}
