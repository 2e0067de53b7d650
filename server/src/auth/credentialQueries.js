import { queryRow, queryRows } from '../database/query.js';
import { USER_COLUMNS } from '../users/userQueries.js';

/**
 * Increments `credential_version`, which invalidates the user's sessions. With `expectedVersion`,
 * returns undefined and changes nothing unless that is the current version.
 */
export function updateCredentials(database, userId, credentials) {
  return queryRow(
    database,
    `UPDATE users SET password_hash = $2, is_email_verified = is_email_verified OR $3,
       credential_version = credential_version + 1
     WHERE id = $1 AND credential_version = coalesce($4, credential_version)
     RETURNING ${USER_COLUMNS}`,
    [userId, credentials.passwordHash, credentials.isEmailVerified, credentials.expectedVersion],
  );
}

export function deleteProviderIdentities(database, userId) {
  return queryRows(database, 'DELETE FROM provider_identities WHERE user_id = $1', [userId]);
}
