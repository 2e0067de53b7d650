import { queryRows } from '../../database/query.js';

export function insertEvents(database, questionIds, { user, action, comment = '', now }) {
  return queryRows(
    database,
    `INSERT INTO question_events (question_id, user_id, action, comment, at)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5`,
    [questionIds, user.id, action, comment, now],
  );
}

export function selectEvents(database, questionId) {
  return queryRows(
    database,
    `SELECT action, comment, at, users.display_name AS user_name
     FROM question_events LEFT JOIN users ON users.id = user_id
     WHERE question_id = $1 ORDER BY question_events.id DESC`,
    [questionId],
  );
}
