import { queryRow, queryRows } from '../../database/query.js';

export function publishQuestions(database, questionIds, { user, now }) {
  return queryRows(
    database,
    `UPDATE questions SET status = 'published', reviewer_id = $2, updated_at = $3,
       form_fields = NULL, version = version + 1
     WHERE id = ANY ($1)`,
    [questionIds, user.id, now],
  );
}

/** @param {{ id: string, formFields: object }[]} drafts */
export function updateQuestionsToDrafts(database, drafts, now) {
  return queryRows(
    database,
    `WITH draft AS (SELECT * FROM json_to_recordset($1) AS draft (id uuid, "formFields" jsonb)),
       deleted AS (DELETE FROM options WHERE question_id IN (SELECT id FROM draft))
     UPDATE questions SET status = 'draft', form_fields = draft."formFields", updated_at = $2,
       version = version + 1
     FROM draft WHERE questions.id = draft.id`,
    [JSON.stringify(drafts), now],
  );
}

export function updateQuestionToRetired(database, questionId, { isVoided, now }) {
  return queryRows(
    database,
    `UPDATE questions SET status = 'retired', is_voided = is_voided OR $2, updated_at = $3,
       version = version + 1
     WHERE id = $1`,
    [questionId, isVoided, now],
  );
}

/** Takes the lock that `lockStudent` takes, for each student with an open entry for the question. */
export function lockStudentsWithOpenEntries(client, questionId) {
  return queryRows(
    client,
    `SELECT user_id FROM energy_ledgers
     WHERE user_id IN (SELECT user_id FROM mistake_entries WHERE question_id = $1 AND state = 'open')
     ORDER BY user_id FOR UPDATE`,
    [questionId],
  );
}

/** Also increments those students' revisions, so that their phones accept the new snapshot. */
export function deleteOpenEntries(client, questionId, userIds) {
  return queryRows(
    client,
    `WITH deleted AS (DELETE FROM mistake_entries
       WHERE question_id = $1 AND user_id = ANY ($2) AND state = 'open' RETURNING user_id)
     UPDATE energy_ledgers SET revision = revision + 1
     WHERE user_id IN (SELECT user_id FROM deleted)`,
    [questionId, userIds],
  );
}

export function selectReportedQuestionCount(database) {
  return queryRow(
    database,
    'SELECT count(DISTINCT question_id) AS reported_count FROM question_reports',
  );
}
