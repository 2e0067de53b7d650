import { formatInstant, hideArrayLength, queryRow } from '../database/query.js';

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

/** One JSON value parses faster than hundreds of rows. */
export async function selectAttemptsSince(database, studentId, since) {
  const { attempts } = await queryRow(
    database,
    `SELECT coalesce(json_agg(attempt), '[]') AS attempts FROM (
       SELECT ${formatInstant('at')} AS at, duration_ms AS "durationMs", points FROM attempts
       WHERE user_id = $1 AND at >= $2) AS attempt`,
    [studentId, since],
  );
  return attempts;
}

/** Returns `titles` by concept id and `labels` by misconception id. */
export function selectNames(database, { conceptIds, misconceptionIds }) {
  return queryRow(
    database,
    `SELECT
       (SELECT coalesce(json_object_agg(id, title), '{}') FROM concepts
        WHERE id = ANY (${hideArrayLength('$1', 'text[]')})) AS titles,
       (SELECT coalesce(json_object_agg(id, label), '{}') FROM misconceptions
        WHERE id = ANY (${hideArrayLength('$2', 'text[]')})) AS labels`,
    [conceptIds, misconceptionIds],
  );
}
