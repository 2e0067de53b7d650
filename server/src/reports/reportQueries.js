import { queryRow, queryRows } from '../database/query.js';

/** Returns undefined for a question that was never published. */
export function upsertReport(database, { questionId, userId, reason, comment, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO question_reports (question_id, user_id, reason, comment, created_at)
     SELECT id, $2, $3, $4, $5 FROM questions WHERE id = $1 AND status IN ('published', 'retired')
     ON CONFLICT (question_id, user_id) DO UPDATE SET reason = excluded.reason,
       comment = excluded.comment, created_at = excluded.created_at
     RETURNING id`,
    [questionId, userId, reason, comment, createdAt],
  );
}

/** Returns the questions with reports, the most reported first. */
export function selectReportedQuestions(database, { limit, offset }) {
  return queryRows(
    database,
    `SELECT questions.id, stem, level, status, concepts.title AS concept_title, reports.*,
       count(*) OVER () AS total_count
     FROM (SELECT question_id, count(*) AS report_count, max(created_at) AS last_reported_at,
             array_agg(DISTINCT reason) AS reasons
           FROM question_reports GROUP BY question_id) AS reports
       JOIN questions ON questions.id = reports.question_id
       JOIN concepts ON concepts.id = questions.concept_id
     ORDER BY report_count DESC, last_reported_at, questions.id LIMIT $1 OFFSET $2`,
    [limit, offset],
  );
}

/** Reviewers are not told who sent a report. */
export function selectReports(database, questionId, limit) {
  return queryRows(
    database,
    `SELECT id, reason, comment, created_at FROM question_reports
     WHERE question_id = $1 ORDER BY created_at DESC LIMIT $2`,
    [questionId, limit],
  );
}

export function deleteReports(database, questionId, createdUntil) {
  return queryRows(
    database,
    'DELETE FROM question_reports WHERE question_id = $1 AND created_at <= $2',
    [questionId, createdUntil],
  );
}
