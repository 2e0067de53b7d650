import { formatInstant, queryRow, queryRows } from '../database/query.js';

export function insertEnergyLedger(database, userId, { balance, lastRefillDate }) {
  return queryRows(
    database,
    'INSERT INTO energy_ledgers (user_id, balance, last_refill_date) VALUES ($1, $2, $3)',
    [userId, balance, lastRefillDate],
  );
}

/** Serialises changes to one student's progress until the transaction ends. */
export function lockStudent(client, userId) {
  return queryRows(client, 'SELECT FROM energy_ledgers WHERE user_id = $1 FOR UPDATE', [userId]);
}

/**
 * One statement, so that its parts are consistent without a transaction. It includes the mistakes
 * that an open exam hides: to show progress to a student or a parent, call `loadProgress`.
 */
export function selectProgress(database, userId) {
  return queryRow(
    database,
    `SELECT revision,
       json_build_object('balance', balance, 'lastRefillDate', last_refill_date) AS energy,
       (SELECT coalesce(json_agg(concept), '[]') FROM (
          SELECT concept_id AS "conceptId", level, streak,
            ${formatInstant('last_practiced_at')} AS "lastPracticedAt"
          FROM concept_progress WHERE user_id = $1) AS concept) AS concepts,
       (SELECT coalesce(json_agg(mistake), '[]') FROM (
          SELECT question_id AS "questionId", concept_id AS "conceptId",
            misconception_id AS "misconceptionId", correct_retries AS "correctRetries",
            ${formatInstant('last_missed_at')} AS "lastMissedAt"
          FROM mistake_entries WHERE user_id = $1 AND state = 'open') AS mistake) AS mistakes
     FROM energy_ledgers WHERE user_id = $1`,
    [userId],
  );
}

/** Writes the ledger, and the given changed `concepts`, changed `mistakes` and points per week. */
export function updateProgress(client, userId, { energy, revision, concepts, mistakes, weeks }) {
  return queryRows(
    client,
    `WITH saved_concepts AS (
       INSERT INTO concept_progress (user_id, concept_id, level, streak, last_practiced_at)
       SELECT $1, * FROM json_to_recordset($5) AS concept ("conceptId" text, level smallint,
         streak smallint, "lastPracticedAt" timestamptz)
       ON CONFLICT (user_id, concept_id) DO UPDATE SET level = excluded.level,
         streak = excluded.streak, last_practiced_at = excluded.last_practiced_at
     ), saved_mistakes AS (
       INSERT INTO mistake_entries (user_id, created_at, question_id, concept_id, misconception_id,
         correct_retries, state, last_missed_at, cleared_at)
       SELECT $1, "lastMissedAt", * FROM json_to_recordset($6) AS mistake ("questionId" uuid,
         "conceptId" text, "misconceptionId" text, "correctRetries" smallint, state text,
         "lastMissedAt" timestamptz, "clearedAt" timestamptz)
       ON CONFLICT (user_id, question_id) DO UPDATE SET misconception_id = excluded.misconception_id,
         correct_retries = excluded.correct_retries, state = excluded.state,
         last_missed_at = excluded.last_missed_at, cleared_at = excluded.cleared_at
     ), saved_weeks AS (
       INSERT INTO weekly_points (user_id, week_start, points)
       SELECT $1, * FROM json_to_recordset($7) AS week ("weekStart" date, points integer)
       ON CONFLICT (user_id, week_start) DO UPDATE SET points = weekly_points.points + excluded.points
         WHERE excluded.points > 0
     )
     UPDATE energy_ledgers SET balance = $2, last_refill_date = $3, revision = $4 WHERE user_id = $1`,
    [
      userId,
      energy.balance,
      energy.lastRefillDate,
      revision,
      ...[concepts, mistakes, weeks].map((rows) => JSON.stringify(rows)),
    ],
  );
}
