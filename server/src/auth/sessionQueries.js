import { queryRow, queryRows } from '../database/query.js';
import { USER_COLUMNS } from '../users/userQueries.js';

/** Also deletes the user's expired sessions. */
export function insertSession(database, { tokenHash, userId, now, expiresAt }) {
  return queryRows(
    database,
    `WITH expired AS (DELETE FROM sessions WHERE user_id = $2 AND expires_at <= $3)
     INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $4)`,
    [tokenHash, userId, now, expiresAt],
  );
}

export function selectSessionUser(database, { tokenHash, now }) {
  return queryRow(
    database,
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
}

export function deleteSession(database, tokenHash) {
  return queryRows(database, 'DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
