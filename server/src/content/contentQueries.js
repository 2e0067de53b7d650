import { hideArrayLength, queryRows } from '../database/query.js';

/** The API's Question, correct answer included. */
export const QUESTION_COLUMNS = `questions.id, questions.concept_id, questions.level, questions.kind,
  questions.status, questions.stem, questions.solution, questions.params, questions.correct_answer,
  questions.tolerance,
  (SELECT coalesce(json_agg(json_build_object('id', id, 'text', text, 'isCorrect', is_correct,
     'misconceptionId', misconception_id) ORDER BY sort_order), '[]')
   FROM options WHERE question_id = questions.id) AS options`;

export function selectConcepts(database, curricula) {
  return queryRows(
    database,
    `SELECT id, curriculum, topic, chapter_id, chapter, title, sort_order AS "order",
       content_revision, practice_question_count
     FROM concepts WHERE curriculum = ANY ($1::text[]) ORDER BY sort_order`,
    [curricula],
  );
}

export function selectConceptRevisions(database, { conceptId, chapterId }) {
  return queryRows(
    database,
    'SELECT id, content_revision FROM concepts WHERE id = $1 OR chapter_id = $2 ORDER BY id',
    [conceptId, chapterId],
  );
}

export function selectPracticeQuestions(database, { conceptIds, level }) {
  return queryRows(
    database,
    `SELECT ${QUESTION_COLUMNS} FROM questions
     WHERE concept_id = ANY ($1) AND level = coalesce($2, level)
       AND status = 'published' AND question_pool = 'practice'
     ORDER BY concept_id, level, id`,
    [conceptIds, level],
  );
}

/** The caller must have checked that the user may see these questions' correct answers. */
export function selectQuestionsByIds(database, questionIds) {
  return queryRows(
    database,
    `SELECT ${QUESTION_COLUMNS} FROM questions WHERE id = ANY (${hideArrayLength('$1', 'uuid[]')})`,
    [questionIds],
  );
}

export function selectMisconceptions(database, misconceptionIds) {
  return queryRows(
    database,
    `SELECT id, concept_id, label, explanation FROM misconceptions
     WHERE id = ANY (${hideArrayLength('$1', 'text[]')}) ORDER BY id`,
    [misconceptionIds],
  );
}

/** Call after publishing or retiring questions, or editing their misconceptions: phones then refresh. */
export function incrementContentRevisions(database, conceptIds) {
  return queryRows(
    database,
    `UPDATE concepts SET content_revision = content_revision + 1,
       practice_question_count = (SELECT count(*) FROM questions
         WHERE concept_id = concepts.id AND status = 'published' AND question_pool = 'practice')
     WHERE id = ANY ($1)`,
    [conceptIds],
  );
}
