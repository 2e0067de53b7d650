import { hideArrayLength, queryRows } from '../database/query.js';

/** Returns what recording an answer needs, for those of `assignmentIds` that the student has. */
export function selectAnswerableAssignments(client, studentId, assignmentIds) {
  return queryRows(
    client,
    `SELECT id, type, opens_at, closes_at, deadline_at, submitted_at, is_release_pending,
       ARRAY(SELECT question_id FROM assignment_questions WHERE assignment_id = id) AS question_ids,
       ARRAY(SELECT question_id FROM submission_answers WHERE assignment_id = id AND student_id = $1)
         AS answered_question_ids
     FROM assignment_students JOIN assignments ON id = assignment_id
     WHERE student_id = $1 AND id = ANY (${hideArrayLength('$2', 'uuid[]')})`,
    [studentId, assignmentIds],
  );
}

/** Also starts the submissions that do not exist yet. */
export function upsertAnswers(client, studentId, answers, receivedAt) {
  return queryRows(
    client,
    `WITH answers AS (
       SELECT * FROM json_to_recordset($3) AS answer ("assignmentId" uuid, "questionId" uuid,
         "isLate" boolean, answer jsonb, correct boolean, "misconceptionId" text, at timestamptz)
     ), started AS (
       INSERT INTO submissions (assignment_id, student_id, started_at, last_answered_at, revision)
       SELECT "assignmentId", $1, $2, max(at), 1 FROM answers GROUP BY "assignmentId"
       ON CONFLICT (assignment_id, student_id) DO UPDATE SET revision = submissions.revision + 1,
         last_answered_at = greatest(submissions.last_answered_at, excluded.last_answered_at)
     )
     INSERT INTO submission_answers (student_id, received_at, assignment_id, question_id, is_late,
       answer, correct, misconception_id, at)
     SELECT $1, $2, * FROM answers
     ON CONFLICT (assignment_id, student_id, question_id, is_late) DO UPDATE SET
       answer = excluded.answer, correct = excluded.correct, at = excluded.at,
       misconception_id = excluded.misconception_id, received_at = excluded.received_at`,
    [studentId, receivedAt, JSON.stringify(answers)],
  );
}

/** For one question, a late answer follows the one in time. */
export function selectStudentAnswers(database, { assignmentId, studentId }) {
  return queryRows(
    database,
    `SELECT question_id, answer, correct, misconception_id, is_late, at, received_at
     FROM submission_answers WHERE assignment_id = $1 AND student_id = $2 ORDER BY is_late`,
    [assignmentId, studentId],
  );
}

export function clearLateFlags(client, assignmentId) {
  return queryRows(
    client,
    'UPDATE submission_answers SET is_late = false WHERE assignment_id = $1 AND is_late',
    [assignmentId],
  );
}
