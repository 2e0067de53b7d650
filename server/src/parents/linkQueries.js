import { queryRow, queryRows } from '../database/query.js';

/** Returns undefined when `code` is taken. */
export function insertLinkCode(client, { code, studentId, expiresAt }) {
  return queryRow(
    client,
    `INSERT INTO parent_link_codes (code, student_id, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING code, expires_at`,
    [code, studentId, expiresAt],
  );
}

export function expireLinkCodes(client, studentId, now) {
  return queryRows(
    client,
    'UPDATE parent_link_codes SET expires_at = $2 WHERE student_id = $1 AND expires_at > $2',
    [studentId, now],
  );
}

export function deleteLinkCodes(client, studentId, expiredBefore) {
  return queryRows(
    client,
    'DELETE FROM parent_link_codes WHERE student_id = $1 AND expires_at < $2',
    [studentId, expiredBefore],
  );
}

export function selectActiveLinkCode(database, studentId, now) {
  return queryRow(
    database,
    `SELECT code, expires_at FROM parent_link_codes
     WHERE student_id = $1 AND expires_at > $2 AND NOT is_redeemed`,
    [studentId, now],
  );
}

/** Locks the code's student, then the code: the order in which deleting the student locks them. */
export function lockLinkCode(client, code) {
  return queryRow(
    client,
    `SELECT student_id, expires_at, is_redeemed FROM parent_link_codes
     WHERE code = $1 AND EXISTS (SELECT FROM users WHERE id = student_id FOR KEY SHARE)
     FOR UPDATE`,
    [code],
  );
}

export function markLinkCodeRedeemed(client, code) {
  return queryRows(client, 'UPDATE parent_link_codes SET is_redeemed = true WHERE code = $1', [
    code,
  ]);
}

export function insertParentLink(client, { parentId, studentId, linkedAt }) {
  return queryRows(
    client,
    `INSERT INTO parent_links (parent_id, student_id, linked_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [parentId, studentId, linkedAt],
  );
}

/** Returns undefined when there was no such link. */
export function deleteParentLink(database, { parentId, studentId }) {
  return queryRow(
    database,
    'DELETE FROM parent_links WHERE parent_id = $1 AND student_id = $2 RETURNING linked_at',
    [parentId, studentId],
  );
}

export function selectParents(database, studentId) {
  return queryRows(
    database,
    `SELECT id, display_name, linked_at FROM parent_links JOIN users ON id = parent_id
     WHERE student_id = $1 ORDER BY linked_at, id`,
    [studentId],
  );
}

export function selectChildren(database, parentId) {
  return queryRows(
    database,
    `SELECT id, display_name, linked_at FROM parent_links JOIN users ON id = student_id
     WHERE parent_id = $1 ORDER BY linked_at, id`,
    [parentId],
  );
}
