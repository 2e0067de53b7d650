import { queryRow, queryRows } from '../../database/query.js';

/** A draft's columns serve lists and search. Its content is `formFields`. */
export function insertDrafts(database, drafts, { authorId, originalId, now }) {
  return queryRows(
    database,
    `INSERT INTO questions (status, solution, params, correct_answer, author_id, original_id,
       updated_at, id, concept_id, level, kind, question_pool, stem, form_fields)
     SELECT 'draft', '', '{}', '{}', $2, $3, $4, * FROM json_to_recordset($1) AS draft (id uuid,
       "conceptId" text, level smallint, kind text, "questionPool" text, stem text,
       "formFields" jsonb)`,
    [JSON.stringify(drafts), authorId, originalId, now],
  );
}

export function updateDraft(database, draft, now) {
  return queryRows(
    database,
    `UPDATE questions SET concept_id = $2, level = $3, kind = $4, question_pool = $5, stem = $6,
       form_fields = $7, updated_at = $8, version = version + 1
     WHERE id = $1`,
    [
      draft.id,
      draft.conceptId,
      draft.level,
      draft.kind,
      draft.questionPool,
      draft.stem,
      draft.formFields,
      now,
    ],
  );
}

/** Stores a draft's complete content and options, with the status `review`. */
export function updateDraftToReview(database, question) {
  const options = question.options.map((option, index) => ({ ...option, index }));
  return queryRows(
    database,
    `WITH inserted AS (
       INSERT INTO options (question_id, id, sort_order, text, is_correct, misconception_id)
       SELECT $1, * FROM json_to_recordset($6) AS option (id uuid, index smallint, text text,
         "isCorrect" boolean, "misconceptionId" text))
     UPDATE questions SET status = 'review', solution = $2, params = $3, correct_answer = $4,
       tolerance = $5, version = version + 1
     WHERE id = $1`,
    [
      question.id,
      question.solution,
      question.params,
      question.correctAnswer,
      question.tolerance,
      JSON.stringify(options),
    ],
  );
}

export function deleteQuestion(database, questionId) {
  return queryRows(database, 'DELETE FROM questions WHERE id = $1', [questionId]);
}

export function selectPendingCorrection(database, originalId) {
  return queryRow(
    database,
    `SELECT id FROM questions WHERE original_id = $1 AND status IN ('draft', 'review')`,
    [originalId],
  );
}

export async function selectKnownIds(database) {
  const { conceptIds, misconceptionIds } = await queryRow(
    database,
    `SELECT ARRAY(SELECT id FROM concepts) AS concept_ids,
       ARRAY(SELECT id FROM misconceptions) AS misconception_ids`,
  );
  return { conceptIds: new Set(conceptIds), misconceptionIds: new Set(misconceptionIds) };
}
