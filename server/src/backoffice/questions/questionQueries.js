import { QUESTION_COLUMNS } from '../../content/contentQueries.js';
import { hideArrayLength, queryRow, queryRows } from '../../database/query.js';

const CONCEPT_TITLE = '(SELECT title FROM concepts WHERE id = concept_id) AS concept_title';

const DETAIL_COLUMNS = `${QUESTION_COLUMNS}, question_pool, is_voided, template_id, version,
  form_fields, original_id, author_id,
  (SELECT display_name FROM users WHERE id = author_id) AS author_name,
  (SELECT display_name FROM users WHERE id = reviewer_id) AS reviewer_name,
  ${CONCEPT_TITLE},
  (SELECT id FROM questions AS correction WHERE correction.original_id = questions.id LIMIT 1)
    AS correction_id,
  ARRAY(SELECT user_id FROM question_events
        WHERE question_id = questions.id AND action = 'edited') AS editor_ids,
  (SELECT comment FROM question_events WHERE question_id = questions.id AND action = 'returned'
   ORDER BY id DESC LIMIT 1) AS return_comment`;

export function selectQuestionDetails(database, questionIds) {
  return queryRows(database, `SELECT ${DETAIL_COLUMNS} FROM questions WHERE id = ANY ($1)`, [
    questionIds,
  ]);
}

export function selectSeedQuestionDetails(database, conceptId) {
  return queryRows(
    database,
    `SELECT ${DETAIL_COLUMNS} FROM questions
     WHERE concept_id = $1 AND template_id IS NOT NULL AND status <> 'retired'
     ORDER BY level, template_id, question_pool DESC, id`,
    [conceptId],
  );
}

/** `NO KEY UPDATE` lets attempts on these questions be recorded meanwhile. */
export function lockQuestionRows(client, questionIds) {
  return queryRows(
    client,
    'SELECT id, version FROM questions WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [questionIds],
  );
}

/** Each filter's condition, given the placeholder of its value. */
const FILTER_CONDITIONS = {
  curriculum: (placeholder) => `curriculum = ${placeholder}::text`,
  chapterId: (placeholder) => `chapter_id = ${placeholder}`,
  conceptId: (placeholder) => `concept_id = ${placeholder}`,
  level: (placeholder) => `level = ${placeholder}`,
  kind: (placeholder) => `kind = ${placeholder}`,
  status: (placeholder) => `status = ${placeholder}`,
  isSeed: (placeholder) => `(template_id IS NOT NULL) = ${placeholder}`,
  authorId: (placeholder) => `author_id = ${placeholder}`,
  excludedAuthorId: (placeholder) => `author_id IS DISTINCT FROM ${placeholder}`,
  search: (placeholder) => `(strpos(search_title || search_stem, (SELECT lower(${placeholder}))) > 0
    OR (length(${placeholder}) = 36 AND questions.id::text = ${placeholder}))`,
};

/**
 * Returns a page's ids, the latest changes first, and the count of all matches. A filter that is
 * undefined is left out of the statement, so that each combination has a plan that suits it.
 * @returns {Promise<{ questionIds: string[], totalCount: number }>}
 */
export function selectQuestionPage(database, filters, { limit, offset }) {
  const names = Object.keys(FILTER_CONDITIONS).filter((name) => filters[name] !== undefined);
  const conditions = names.map((name, index) => FILTER_CONDITIONS[name](`$${index + 3}`));
  return queryRow(
    database,
    `WITH concept AS MATERIALIZED (
       SELECT id, curriculum, chapter_id, sort_order, lower(title || ' ') AS search_title
       FROM concepts),
     matches AS (
       SELECT questions.id, updated_at, sort_order, level
       FROM questions JOIN concept ON concept.id = concept_id
       WHERE ${['true', ...conditions].join(' AND ')})
     SELECT (SELECT count(*) FROM matches) AS total_count,
       ARRAY(SELECT id FROM matches ORDER BY updated_at DESC NULLS LAST, sort_order, level, id
             LIMIT $1 OFFSET $2) AS question_ids`,
    [limit, offset, ...names.map((name) => filters[name])],
  );
}

/** Returns what a list shows of each question, in the order of `questionIds`. */
export function selectQuestionSummaries(database, questionIds) {
  return queryRows(
    database,
    `SELECT id, level, kind, status, stem, question_pool, template_id, original_id, correct_answer,
       tolerance, params, author_id, ${CONCEPT_TITLE},
       status = 'draft' AND EXISTS (SELECT FROM question_events
         WHERE question_id = questions.id AND action = 'returned') AS is_returned
     FROM unnest($1::uuid[]) WITH ORDINALITY AS page (id, position) JOIN questions USING (id)
     ORDER BY position`,
    [questionIds],
  );
}

export function selectAuthors(database, userIds) {
  return queryRows(database, 'SELECT id, display_name FROM users WHERE id = ANY ($1)', [userIds]);
}

/** Counts the answers among each question's latest `sampleSize` attempts, except retries and open exams. */
export function selectAnswerCounts(database, questionIds, sampleSize) {
  return queryRows(
    database,
    `SELECT question_id, answer, correct, count(*) AS answer_count
     FROM unnest(${hideArrayLength('$1', 'uuid[]')}) AS question (question_id),
       LATERAL (SELECT answer, correct, source FROM attempts
                WHERE attempts.question_id = question.question_id
                ORDER BY record_number DESC LIMIT $2) AS sample
     WHERE source <> 'mistake' AND correct IS NOT NULL GROUP BY question_id, answer, correct`,
    [questionIds, sampleSize],
  );
}
