import { ASSIGNMENT_COLUMNS, ASSIGNMENT_ORDER } from '../assignments/assignmentQueries.js';
import { queryRow, queryRows } from '../database/query.js';

/** Counts the answers of a row of `assignment_students AS students`. */
const ANSWER_COUNTS = `LATERAL (
  SELECT count(*) FILTER (WHERE NOT is_late) AS scored_count,
    count(*) FILTER (WHERE NOT is_late AND correct) AS correct_count,
    count(*) FILTER (WHERE is_late) AS late_count
  FROM submission_answers
  WHERE assignment_id = students.assignment_id AND student_id = students.student_id
    AND question_id <> ALL (excluded.question_ids)
) AS counts`;

/** The dropped and voided questions of a row of `assignments`. */
const EXCLUDED_QUESTIONS = `LATERAL (
  SELECT coalesce(array_agg(question_id), '{}') AS question_ids FROM (
    SELECT question_id FROM assignment_questions WHERE assignment_id = assignments.id
    EXCEPT SELECT question_id FROM scored_questions WHERE assignment_id = assignments.id
  ) AS difference
) AS excluded`;

/** The work of the student `$1` that has opened by the instant `$2`. */
const STUDENT_ASSIGNMENTS = `SELECT ${ASSIGNMENT_COLUMNS}, users.display_name AS teacher_name,
    extra_time_percent, started_at, last_answered_at, deadline_at, submitted_at, counts.*
  FROM assignment_students AS students
  JOIN assignments ON assignments.id = assignment_id
  JOIN classes ON classes.id = class_id
  JOIN users ON users.id = teacher_id, ${EXCLUDED_QUESTIONS}, ${ANSWER_COUNTS}
  WHERE student_id = $1 AND opens_at <= $2 AND NOT is_archived`;

export function selectStudentAssignments(database, studentId, { now, limit }) {
  return queryRows(database, `${STUDENT_ASSIGNMENTS} ORDER BY ${ASSIGNMENT_ORDER} LIMIT $3`, [
    studentId,
    now,
    limit,
  ]);
}

export async function selectStudentAssignment(database, studentId, { now, assignmentId }) {
  const values = [studentId, now, assignmentId];
  const [row] = await queryRows(database, `${STUDENT_ASSIGNMENTS} AND assignments.id = $3`, values);
  return row;
}

export function selectAssignmentStudents(database, assignmentId) {
  return queryRows(
    database,
    `SELECT student_id, roster_name AS name, extra_time_percent, started_at, last_answered_at,
       revision, deadline_at, submitted_at
     FROM assignment_students WHERE assignment_id = $1 ORDER BY student_id`,
    [assignmentId],
  );
}

/**
 * Returns a hash that changes whenever `selectAssignmentStudents` would, and when a deadline passes.
 * `revision` covers the columns that change with an answer.
 */
export function selectStudentDigest(database, assignmentId, now) {
  return queryRow(
    database,
    `SELECT sha256(convert_to(array_agg((student_id, roster_name, extra_time_percent, revision,
       deadline_at, deadline_at <= $2, submitted_at) ORDER BY student_id)::text, 'UTF8'))::text
     FROM assignment_students WHERE assignment_id = $1`,
    [assignmentId, now],
  );
}

/** Returns one row, with its `studentCount`, for students whose submissions have the same state. */
export function selectSubmissionGroups(database, assignmentIds) {
  return queryRows(
    database,
    `SELECT assignments.id AS assignment_id, groups.*
     FROM assignments, ${EXCLUDED_QUESTIONS}, LATERAL (
       SELECT count(*) AS student_count, min(started_at) AS started_at, deadline_at, submitted_at,
         scored_count, late_count
       FROM assignment_students AS students, ${ANSWER_COUNTS}
       WHERE students.assignment_id = assignments.id
       GROUP BY started_at IS NULL, deadline_at, submitted_at, scored_count, late_count
     ) AS groups
     WHERE assignments.id = ANY ($1)`,
    [assignmentIds],
  );
}

/** A submission with a `deadlineAt` is an exam's, whose results are released at the close. */
export function insertSubmission(client, { assignmentId, studentId, startedAt, deadlineAt }) {
  return queryRows(
    client,
    `INSERT INTO submissions (assignment_id, student_id, started_at, deadline_at, is_release_pending)
     VALUES ($1, $2, $3, $4, $4::timestamptz IS NOT NULL)`,
    [assignmentId, studentId, startedAt, deadlineAt],
  );
}

export function updateSubmittedAt(client, { assignmentId, studentId, submittedAt }) {
  return queryRows(
    client,
    'UPDATE submissions SET submitted_at = $3 WHERE assignment_id = $1 AND student_id = $2',
    [assignmentId, studentId, submittedAt],
  );
}

export function updateDeadlines(client, assignmentId, deadlines) {
  return queryRows(
    client,
    `UPDATE submissions SET deadline_at = "deadlineAt"
     FROM json_to_recordset($2) AS deadline ("studentId" uuid, "deadlineAt" timestamptz)
     WHERE assignment_id = $1 AND student_id = "studentId" AND deadline_at <> "deadlineAt"`,
    [assignmentId, JSON.stringify(deadlines)],
  );
}
