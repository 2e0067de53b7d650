import { queryRows } from '../database/query.js';

export function upsertConcepts(database, concepts) {
  return queryRows(
    database,
    `INSERT INTO concepts (id, curriculum, topic, chapter_id, chapter, title, sort_order, syllabus_codes)
     SELECT * FROM json_to_recordset($1) AS concept (id text, curriculum text, topic text,
       "chapterId" text, chapter text, title text, "order" integer, "syllabusCodes" text[])
     ON CONFLICT (id) DO UPDATE SET curriculum = excluded.curriculum, topic = excluded.topic,
       chapter_id = excluded.chapter_id, chapter = excluded.chapter, title = excluded.title,
       sort_order = excluded.sort_order, syllabus_codes = excluded.syllabus_codes`,
    [JSON.stringify(concepts)],
  );
}

/** A misconception that exists is left alone, since a reviewer may have edited it. */
export function insertMisconceptions(database, misconceptions) {
  return queryRows(
    database,
    `INSERT INTO misconceptions (id, concept_id, label, explanation)
     SELECT * FROM json_to_recordset($1)
       AS misconception (id text, "conceptId" text, label text, explanation text)
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(misconceptions)],
  );
}

export function selectSeedQuestionIds(database) {
  return queryRows(database, 'SELECT id FROM questions WHERE template_id IS NOT NULL');
}

/** Inserts complete questions with their options. */
export async function insertQuestions(database, questions) {
  const options = questions.flatMap((question) =>
    question.options.map((option, index) => ({ ...option, questionId: question.id, index })),
  );
  await queryRows(
    database,
    `INSERT INTO questions (id, concept_id, level, kind, question_pool, stem, solution, params,
       correct_answer, tolerance, status, template_id, author_id, reviewer_id)
     SELECT * FROM json_to_recordset($1) AS question (id uuid, "conceptId" text, level smallint,
       kind text, "questionPool" text, stem text, solution text, params jsonb,
       "correctAnswer" jsonb, tolerance real, status text, "templateId" text, "authorId" uuid,
       "reviewerId" uuid)`,
    [JSON.stringify(questions)],
  );
  await queryRows(
    database,
    `INSERT INTO options (id, question_id, sort_order, text, is_correct, misconception_id)
     SELECT * FROM json_to_recordset($1) AS option (id uuid, "questionId" uuid, index smallint,
       text text, "isCorrect" boolean, "misconceptionId" text)`,
    [JSON.stringify(options)],
  );
}

/** Retires the published questions among `questionIds`, and deletes those never published. */
export function removeSeedQuestions(database, questionIds) {
  return queryRows(
    database,
    `WITH deleted AS (DELETE FROM questions WHERE id = ANY ($1) AND status IN ('draft', 'review'))
     UPDATE questions SET status = 'retired' WHERE id = ANY ($1) AND status = 'published'
     RETURNING concept_id`,
    [questionIds],
  );
}

/** Publishes again those of `questionIds` that an import retired and no reviewer has withdrawn. */
export function restoreSeedQuestions(database, questionIds) {
  return queryRows(
    database,
    `UPDATE questions SET status = 'published'
     WHERE id = ANY ($1) AND status = 'retired' AND NOT is_voided
       AND NOT EXISTS (SELECT FROM question_events WHERE question_id = questions.id AND action = 'retired')
       AND NOT EXISTS (SELECT FROM questions AS correction WHERE correction.original_id = questions.id)
     RETURNING concept_id`,
    [questionIds],
  );
}
