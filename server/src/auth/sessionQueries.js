import { queryRow, queryRows } from '../database/query.js';
import { USER_COLUMNS } from '../users/userQueries.js';

/** Also deletes the user's expired and invalidated sessions. */
export function insertSession(database, session) {
  const { tokenHash, userId, audience, credentialVersion, now, expiresAt } = session;
  return queryRows(
    database,
    `WITH expired AS (
       DELETE FROM sessions WHERE user_id = $2 AND (expires_at <= $3 OR credential_version < $5)
     )
     INSERT INTO sessions (token_hash, user_id, expires_at, credential_version, audience)
     VALUES ($1, $2, $4, $5, $6)`,
    [tokenHash, userId, now, expiresAt, credentialVersion, audience],
  );
}

export function selectSessionUser(database, { tokenHash, audience, now }) {
  return queryRow(
    database,
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND expires_at > $2 AND audience = $3
       AND sessions.credential_version = users.credential_version`,
    [tokenHash, now, audience],
  );
}

export function updateSessionVersion(database, tokenHash, credentialVersion) {
  return queryRows(database, 'UPDATE sessions SET credential_version = $2 WHERE token_hash = $1', [
    tokenHash,
    credentialVersion,
  ]);
}

export function deleteSession(database, tokenHash) {
  return queryRows(database, 'DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
