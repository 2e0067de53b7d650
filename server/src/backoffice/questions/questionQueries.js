import { QUESTION_COLUMNS } from '../../content/contentQueries.js';
import { queryRows } from '../../database/query.js';

const AUTHOR_NAME = '(SELECT display_name FROM users WHERE id = author_id) AS author_name';

const DETAIL_COLUMNS = `${QUESTION_COLUMNS}, question_pool, is_voided, template_id, version,
  form_fields, original_id, author_id, ${AUTHOR_NAME},
  (SELECT display_name FROM users WHERE id = reviewer_id) AS reviewer_name,
  (SELECT title FROM concepts WHERE id = concept_id) AS concept_title,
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
    'SELECT FROM questions WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [questionIds],
  );
}

/** A filter that is undefined matches every question. The latest changes come first. */
export function selectQuestionPage(database, filters, { limit, offset }) {
  return queryRows(
    database,
    `SELECT questions.id, level, kind, status, stem, question_pool, template_id, original_id,
       correct_answer, tolerance, params, concept_title, total_count, ${AUTHOR_NAME},
       status = 'draft' AND EXISTS (SELECT FROM question_events
         WHERE question_id = questions.id AND action = 'returned') AS is_returned
     FROM (SELECT questions.id, concepts.title AS concept_title, concepts.sort_order,
             count(*) OVER () AS total_count
           FROM questions JOIN concepts ON concepts.id = concept_id
           WHERE ($1::text IS NULL OR curriculum = $1) AND ($2::text IS NULL OR chapter_id = $2)
             AND ($3::text IS NULL OR concept_id = $3) AND ($4::smallint IS NULL OR level = $4)
             AND ($5::text IS NULL OR kind = $5) AND ($6::text IS NULL OR status = $6)
             AND ($7::boolean IS NULL OR (template_id IS NOT NULL) = $7)
             AND ($8::uuid IS NULL OR author_id = $8)
             AND ($9::text IS NULL OR questions.id::text = $9
               OR strpos(lower(concepts.title || ' ' || stem), lower($9)) > 0)
           ORDER BY updated_at DESC NULLS LAST, sort_order, level, questions.id
           LIMIT $10 OFFSET $11) AS page
       JOIN questions USING (id)
     ORDER BY updated_at DESC NULLS LAST, sort_order, level, id`,
    [
      filters.curriculum,
      filters.chapterId,
      filters.conceptId,
      filters.level,
      filters.kind,
      filters.status,
      filters.isSeed,
      filters.authorId,
      filters.search,
      limit,
      offset,
    ],
  );
}

/** Counts the answers among each question's latest `sampleSize` attempts, except retries and open exams. */
export function selectAnswerCounts(database, questionIds, sampleSize) {
  return queryRows(
    database,
    `SELECT question_id, answer, correct, count(*) AS answer_count
     FROM unnest($1::uuid[]) AS question (question_id),
       LATERAL (SELECT answer, correct, source FROM attempts
                WHERE attempts.question_id = question.question_id
                ORDER BY record_number DESC LIMIT $2) AS sample
     WHERE source <> 'mistake' AND correct IS NOT NULL GROUP BY question_id, answer, correct`,
    [questionIds, sampleSize],
  );
}
