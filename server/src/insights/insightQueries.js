import { queryRows } from '../database/query.js';

/**
 * Returns one row per outcome of a question, with its students as indexes into `studentIds`.
 * A full class is then about 160 rows instead of 12,000.
 */
export async function selectAnswerGroups(database, assignmentId, studentIds) {
  const rows = await queryRows(
    database,
    `SELECT question_id, is_late, correct, misconception_id,
       string_agg(student_id::text, ' ') AS student_id_list
     FROM submission_answers WHERE assignment_id = $1
     GROUP BY question_id, is_late, correct, misconception_id`,
    [assignmentId],
  );
  const indexesById = new Map(studentIds.map((id, index) => [id, index]));
  const listIndexes = (idList) =>
    idList
      .split(' ')
      .map((id) => indexesById.get(id))
      .filter(Number.isInteger);
  return rows
    .map(({ studentIdList, ...group }) => ({
      ...group,
      studentIndexes: listIndexes(studentIdList),
    }))
    .filter(({ studentIndexes }) => studentIndexes.length > 0);
}

/** A null `misconceptionId` selects the generic widget misses. */
export function selectCellAnswers(database, assignmentId, { conceptId, misconceptionId }) {
  return queryRows(
    database,
    `SELECT student_id, roster_name AS name, question_id, number AS question_number, answer
     FROM submission_answers
     JOIN scored_questions USING (assignment_id, question_id)
     JOIN assignment_students USING (assignment_id, student_id)
     WHERE assignment_id = $1 AND concept_id = $2 AND NOT correct AND NOT is_late
       AND misconception_id IS NOT DISTINCT FROM $3
     ORDER BY number`,
    [assignmentId, conceptId, misconceptionId],
  );
}

/** Returns how many of the students have attempted each question that any of them has. */
export function selectSeenCounts(database, { studentIds, questionIds }) {
  return queryRows(
    database,
    `SELECT question_id AS id, count(DISTINCT user_id) AS student_count FROM attempts
     WHERE user_id = ANY ($1) AND question_id = ANY ($2) GROUP BY question_id`,
    [studentIds, questionIds],
  );
}
