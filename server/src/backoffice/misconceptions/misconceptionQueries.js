import { queryRow, queryRows } from '../../database/query.js';

const COLUMNS = `misconceptions.id, concept_id, label, explanation, version,
  concepts.title AS concept_title`;
const TABLES = 'misconceptions JOIN concepts ON concepts.id = concept_id';

export function selectMisconception(database, misconceptionId) {
  return queryRow(database, `SELECT ${COLUMNS} FROM ${TABLES} WHERE misconceptions.id = $1`, [
    misconceptionId,
  ]);
}

export function selectMisconceptionLabels(database) {
  return queryRows(database, 'SELECT id, concept_id, label FROM misconceptions');
}

/** Returns those of the concept's chapter, the concept's own first, and those in `extraIds`. */
export function selectChapterMisconceptions(database, conceptId, extraIds) {
  return queryRows(
    database,
    `SELECT ${COLUMNS} FROM ${TABLES}
     WHERE chapter_id = (SELECT chapter_id FROM concepts WHERE id = $1)
       OR misconceptions.id = ANY ($2)
     ORDER BY concept_id <> $1, sort_order, label`,
    [conceptId, extraIds],
  );
}

export function selectMisconceptionPage(database, { conceptId, search }, { limit, offset }) {
  return queryRows(
    database,
    `SELECT ${COLUMNS}, count(*) OVER () AS total_count FROM ${TABLES}
     WHERE ($1::text IS NULL OR concept_id = $1)
       AND ($2::text IS NULL OR strpos(lower(label || ' ' || explanation), lower($2)) > 0)
     ORDER BY sort_order, label LIMIT $3 OFFSET $4`,
    [conceptId, search, limit, offset],
  );
}

/** Returns undefined when `version` is no longer the stored one. */
export function updateMisconception(database, { id, version, label, explanation }) {
  return queryRow(
    database,
    `UPDATE misconceptions SET label = $3, explanation = $4, version = version + 1
     WHERE id = $1 AND version = $2 RETURNING id`,
    [id, version, label, explanation],
  );
}

export function selectConceptsUsingMisconception(database, misconceptionId) {
  return queryRows(
    database,
    `SELECT concept_id FROM questions JOIN options ON options.question_id = questions.id
     WHERE misconception_id = $1 AND status = 'published'
     UNION
     SELECT concept_id FROM questions WHERE kind = 'unit_circle' AND status = 'published'
       AND params -> 'rules' @> jsonb_build_array(jsonb_build_object('misconceptionId', $1::text))`,
    [misconceptionId],
  );
}
