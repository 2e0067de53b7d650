import { queryRow, queryRows } from '../database/query.js';

const RELEASABLE_SUBMISSIONS = `submissions JOIN assignments ON assignments.id = assignment_id
  WHERE is_release_pending AND closes_at <= $1`;

/**
 * Returns `secretQuestionIds`, the questions of the student's open exams (including one that they
 * started before leaving its class) and those that they correct, and `releasableExamIds`, closed
 * exams still to be released.
 */
export function selectExamStatus(database, studentId, now) {
  return queryRow(
    database,
    `WITH RECURSIVE secret AS (
       SELECT question_id FROM assignment_questions WHERE assignment_id = ANY (ARRAY(
         SELECT id FROM enrollments JOIN assignments USING (class_id)
         WHERE student_id = $2 AND type = 'exam' AND closes_at > $1
         UNION ALL
         SELECT id FROM submissions JOIN assignments ON id = assignment_id
         WHERE student_id = $2 AND is_release_pending AND closes_at > $1
       ))
       UNION
       SELECT (SELECT original_id FROM questions WHERE id = question_id) FROM secret
     )
     SELECT ARRAY(SELECT question_id FROM secret WHERE question_id IS NOT NULL) AS secret_question_ids,
       ARRAY(SELECT assignment_id FROM ${RELEASABLE_SUBMISSIONS} AND student_id = $2)
         AS releasable_exam_ids`,
    [now, studentId],
  );
}

export function selectStudentsToRelease(database, now) {
  return queryRows(database, `SELECT DISTINCT student_id FROM ${RELEASABLE_SUBMISSIONS}`, [now]);
}

export function selectScoredAnswers(client, studentId, examIds) {
  return queryRows(
    client,
    `SELECT question_id, concept_id, correct, misconception_id, at
     FROM submission_answers JOIN scored_questions USING (assignment_id, question_id)
     WHERE student_id = $1 AND assignment_id = ANY ($2) AND NOT is_late ORDER BY at`,
    [studentId, examIds],
  );
}

export function selectUngradedAttempts(client, studentId, examIds) {
  return queryRows(
    client,
    `SELECT id, question_id, answer FROM attempts
     WHERE user_id = $1 AND assignment_id = ANY ($2) AND correct IS NULL`,
    [studentId, examIds],
  );
}

export function updateAttemptGrades(client, studentId, grades) {
  return queryRows(
    client,
    `UPDATE attempts SET correct = grade.correct, misconception_id = grade."misconceptionId"
     FROM json_to_recordset($2) AS grade (id uuid, correct boolean, "misconceptionId" text)
     WHERE user_id = $1 AND attempts.id = grade.id`,
    [studentId, JSON.stringify(grades)],
  );
}

export function markExamsReleased(client, studentId, examIds) {
  return queryRows(
    client,
    `UPDATE submissions SET is_release_pending = false
     WHERE student_id = $1 AND assignment_id = ANY ($2)`,
    [studentId, examIds],
  );
}
