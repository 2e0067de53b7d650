import { queryRow, queryRows } from '../../database/query.js';
import { listSelectedMisconceptionIds } from './formFields.js';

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

/** Stores the drafts' complete content and options, with the status `review`. */
export function updateDraftsToReview(database, questions) {
  const options = questions.flatMap((question) =>
    question.options.map((option, index) => ({ ...option, questionId: question.id, index })),
  );
  const contents = questions.map(({ id, solution, params, correctAnswer, tolerance }) => ({
    id,
    solution,
    params,
    correctAnswer,
    tolerance,
  }));
  return queryRows(
    database,
    `WITH inserted AS (
       INSERT INTO options (id, question_id, sort_order, text, is_correct, misconception_id)
       SELECT * FROM json_to_recordset($2) AS option (id uuid, "questionId" uuid, index smallint,
         text text, "isCorrect" boolean, "misconceptionId" text))
     UPDATE questions SET status = 'review', solution = content.solution, params = content.params,
       correct_answer = content."correctAnswer", tolerance = content.tolerance, version = version + 1
     FROM json_to_recordset($1) AS content (id uuid, solution text, params jsonb,
       "correctAnswer" jsonb, tolerance real)
     WHERE questions.id = content.id`,
    [JSON.stringify(contents), JSON.stringify(options)],
  );
}

export function selectAuthorDrafts(database, authorId) {
  return queryRows(
    database,
    `SELECT id, version, form_fields, original_id,
       (SELECT action FROM question_events WHERE question_id = questions.id
        ORDER BY id DESC LIMIT 1) AS last_action
     FROM questions WHERE author_id = $1 AND status = 'draft' ORDER BY updated_at DESC, id`,
    [authorId],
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

/** Returns those of the concepts and misconceptions named in `fieldRecords` that exist. */
export async function selectKnownIds(database, fieldRecords) {
  const { conceptIds, misconceptionIds } = await queryRow(
    database,
    `SELECT ARRAY(SELECT id FROM concepts WHERE id = ANY ($1)) AS concept_ids,
       ARRAY(SELECT id FROM misconceptions WHERE id = ANY ($2)) AS misconception_ids`,
    [
      fieldRecords.map(({ conceptId }) => conceptId),
      fieldRecords.flatMap(listSelectedMisconceptionIds),
    ],
  );
  return { conceptIds: new Set(conceptIds), misconceptionIds: new Set(misconceptionIds) };
}
