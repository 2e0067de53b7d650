import { formatInstant, hideArrayLength, queryRow, queryRows } from '../database/query.js';

/** Returns undefined unless the student is linked to the parent. */
export function selectChild(database, { parentId, studentId }) {
  return queryRow(
    database,
    `SELECT id, display_name, time_zone,
       (SELECT max(at) FROM attempts WHERE user_id = $2) AS last_practiced_at
     FROM parent_links JOIN users ON id = student_id WHERE parent_id = $1 AND student_id = $2`,
    [parentId, studentId],
  );
}

export function selectAttemptsSince(database, studentId, since) {
  return queryRows(
    database,
    `SELECT ${formatInstant('at')} AS at, duration_ms, points FROM attempts
     WHERE user_id = $1 AND at >= $2`,
    [studentId, since],
  );
}

export function selectConceptTitles(database, conceptIds) {
  return queryRows(
    database,
    `SELECT id, title FROM concepts WHERE id = ANY (${hideArrayLength('$1', 'text[]')})`,
    [conceptIds],
  );
}
