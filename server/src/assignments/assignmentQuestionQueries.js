import { QUESTION_COLUMNS } from '../content/contentQueries.js';
import { queryRows } from '../database/query.js';

/** Returns the questions in order, without their text, dropped and voided ones included. */
export function selectAssignmentQuestions(database, assignmentId) {
  return queryRows(
    database,
    `SELECT questions.id, number, concept_id, concepts.title AS concept_title, level, is_dropped,
       is_voided
     FROM assignment_questions JOIN questions ON questions.id = question_id
     JOIN concepts ON concepts.id = concept_id
     WHERE assignment_id = $1 ORDER BY number`,
    [assignmentId],
  );
}

export function updateQuestionIsDropped(client, { assignmentId, questionId, isDropped }) {
  return queryRows(
    client,
    'UPDATE assignment_questions SET is_dropped = $3 WHERE assignment_id = $1 AND question_id = $2',
    [assignmentId, questionId, isDropped],
  );
}

/** Returns the pool's published questions that are in `conceptIds` or in `questionIds`. */
export function selectAssignableQuestions(database, { questionPool, conceptIds, questionIds }) {
  return queryRows(
    database,
    `SELECT id, concept_id, level FROM questions
     WHERE (concept_id = ANY ($2) OR id = ANY ($3)) AND question_pool = $1 AND status = 'published'`,
    [questionPool, conceptIds ?? [], questionIds ?? []],
  );
}

export function selectPoolQuestions(database, { questionPool, conceptId }) {
  return queryRows(
    database,
    `SELECT ${QUESTION_COLUMNS} FROM questions
     WHERE concept_id = $2 AND question_pool = $1 AND status = 'published' ORDER BY level, id`,
    [questionPool, conceptId],
  );
}

/** Returns when the class first and last had each of `questionIds` that it has had. */
export function selectQuestionUsage(database, { classId, questionIds, excludedAssignmentId }) {
  return queryRows(
    database,
    `SELECT question_id AS id, min(opens_at) AS first_used_at, max(opens_at) AS last_used_at
     FROM assignments JOIN assignment_questions ON assignment_id = assignments.id
     WHERE class_id = $1 AND opens_at IS NOT NULL AND question_id = ANY ($2)
       AND assignments.id IS DISTINCT FROM $3
     GROUP BY question_id`,
    [classId, questionIds, excludedAssignmentId],
  );
}
