import { queryRow } from '../database/query.js';
import { USER_COLUMNS } from '../users/userQueries.js';

/** Returns `{ userId }`, or undefined when no user has `email`. */
export function upsertSignInCode(database, { email, codeHash, expiresAt }) {
  return queryRow(
    database,
    `INSERT INTO sign_in_codes (user_id, code_hash, expires_at)
     SELECT id, $2, $3 FROM users WHERE email = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3
     RETURNING user_id`,
    [email, codeHash, expiresAt],
  );
}

/** Returns the user with `codeHash`, if they have an unexpired code. */
export function selectSignInCodeUser(database, { email, now }) {
  return queryRow(
    database,
    `SELECT ${USER_COLUMNS}, code_hash FROM users JOIN sign_in_codes ON user_id = users.id
     WHERE email = $1 AND expires_at > $2`,
    [email, now],
  );
}

/** Returns undefined when another request has used or replaced the code. */
export function deleteSignInCode(database, { userId, codeHash }) {
  return queryRow(
    database,
    'DELETE FROM sign_in_codes WHERE user_id = $1 AND code_hash = $2 RETURNING user_id',
    [userId, codeHash],
  );
}
