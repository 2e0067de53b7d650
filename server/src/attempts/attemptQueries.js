import { hideArrayLength, queryRows } from '../database/query.js';

export function selectRecordedAttemptIds(client, userId, attemptIds) {
  return queryRows(
    client,
    `SELECT attempt_id AS id FROM unnest(${hideArrayLength('$2', 'uuid[]')}) AS attempt_id
     WHERE (SELECT true FROM attempts WHERE user_id = $1 AND id = attempt_id)`,
    [userId, attemptIds],
  );
}

/** Returns what grading needs. A retired question is still accepted from an offline queue. */
export function selectGradableQuestions(client, questionIds) {
  return queryRows(
    client,
    `SELECT id, concept_id, level, kind, question_pool, correct_answer, tolerance,
       jsonb_build_object('rules', params -> 'rules') AS params,
       (SELECT coalesce(json_agg(json_build_object('id', id, 'isCorrect', is_correct,
          'misconceptionId', misconception_id)), '[]')
        FROM options WHERE question_id = questions.id) AS options
     FROM questions WHERE id = ANY (${hideArrayLength('$1', 'uuid[]')})
       AND status IN ('published', 'retired')`,
    [questionIds],
  );
}

export function selectVoidedQuestionIds(client, questionIds) {
  return queryRows(
    client,
    `SELECT id FROM questions WHERE is_voided AND id = ANY (${hideArrayLength('$1', 'uuid[]')})`,
    [questionIds],
  );
}

export function createAttemptRow(attempt, points) {
  const { id, questionId, answer, correct, misconceptionId, source, assignmentId } = attempt;
  const { at, durationMs } = attempt;
  return {
    id,
    questionId,
    answer,
    correct,
    misconceptionId,
    source,
    assignmentId,
    at,
    durationMs,
    points,
  };
}

/** Record numbers follow the order of `rows`, which come from `createAttemptRow`. */
export function insertAttempts(client, userId, rows, receivedAt) {
  return queryRows(
    client,
    `INSERT INTO attempts (user_id, received_at, id, question_id, answer, correct, misconception_id,
       source, assignment_id, at, duration_ms, points)
     SELECT $1, $2, * FROM json_to_recordset($3) AS attempt (id uuid, "questionId" uuid,
       answer jsonb, correct boolean, "misconceptionId" text, source text, "assignmentId" uuid,
       at timestamptz, "durationMs" integer, points smallint)`,
    [userId, receivedAt, JSON.stringify(rows)],
  );
}

export function selectAttempts(database, userId, { cursor, limit }) {
  return queryRows(
    database,
    `SELECT record_number, id, question_id, answer, correct, misconception_id, source,
       assignment_id, at, duration_ms
     FROM attempts WHERE user_id = $1 AND record_number > $2 ORDER BY record_number LIMIT $3`,
    [userId, cursor, limit],
  );
}
