import { queryRow, queryRows } from '../../database/query.js';
import { USER_COLUMNS } from '../../users/userQueries.js';

/** Also deletes the expired flows. */
export function insertFlow(database, { secretHash, state, nonce, codeVerifier, now, expiresAt }) {
  return queryRows(
    database,
    `WITH expired AS (DELETE FROM provider_flows WHERE expires_at <= $5)
     INSERT INTO provider_flows (secret_hash, state, nonce, code_verifier, expires_at)
     VALUES ($1, $2, $3, $4, $6)`,
    [secretHash, state, nonce, codeVerifier, now, expiresAt],
  );
}

/** Returns the unexpired flow that had `state`, to one caller only. */
export function clearFlowState(database, { state, now }) {
  return queryRow(
    database,
    `UPDATE provider_flows SET state = NULL WHERE state = $1 AND expires_at > $2
     RETURNING secret_hash, nonce, code_verifier`,
    [state, now],
  );
}

export function updateFlowIdentity(database, { secretHash, returnCodeHash }, identity) {
  return queryRows(
    database,
    `UPDATE provider_flows SET return_code_hash = $2, issuer = $3, subject = $4, email = $5,
       is_email_verified = $6, display_name = $7
     WHERE secret_hash = $1`,
    [
      secretHash,
      returnCodeHash,
      identity.issuer,
      identity.subject,
      identity.email,
      identity.isEmailVerified,
      identity.displayName,
    ],
  );
}

export function selectFinishedFlow(database, { secretHash, returnCodeHash, now }) {
  return queryRow(
    database,
    `SELECT secret_hash, issuer, subject, email, is_email_verified, display_name FROM provider_flows
     WHERE secret_hash = $1 AND return_code_hash = $2 AND expires_at > $3`,
    [secretHash, returnCodeHash, now],
  );
}

/** Returns undefined when another request has used the flow. */
export function deleteFlow(database, secretHash) {
  return queryRow(database, 'DELETE FROM provider_flows WHERE secret_hash = $1 RETURNING email', [
    secretHash,
  ]);
}

/** Deletes the unused flows that hold the user's address or one of their identities. */
export function deleteUserFlows(database, { id, email }) {
  return queryRows(
    database,
    `DELETE FROM provider_flows WHERE email = $2
       OR (issuer, subject) IN (SELECT issuer, subject FROM provider_identities WHERE user_id = $1)`,
    [id, email],
  );
}

export function selectIdentityUser(database, { issuer, subject }) {
  return queryRow(
    database,
    `SELECT ${USER_COLUMNS} FROM provider_identities JOIN users ON users.id = user_id
     WHERE issuer = $1 AND subject = $2`,
    [issuer, subject],
  );
}

/** Returns undefined if the identity is taken, or `user`'s credentials changed since it was read. */
export function insertIdentity(database, { issuer, subject }, user, now) {
  return queryRow(
    database,
    `INSERT INTO provider_identities (issuer, subject, user_id, created_at)
     SELECT $1, $2, id, $5 FROM users WHERE id = $3 AND credential_version = $4 FOR SHARE
     ON CONFLICT DO NOTHING RETURNING user_id`,
    [issuer, subject, user.id, user.credentialVersion, now],
  );
}
