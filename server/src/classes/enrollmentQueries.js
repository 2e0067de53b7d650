import { queryRow, queryRows } from '../database/query.js';

/** Serialises joining until the transaction ends, so that the class size limit holds. */
export function lockClassByCode(client, joinCode) {
  return queryRow(
    client,
    'SELECT id FROM classes WHERE join_code = $1 AND NOT is_archived FOR NO KEY UPDATE',
    [joinCode],
  );
}

export function selectEnrollments(database, classId) {
  return queryRows(
    database,
    'SELECT student_id, roster_name, extra_time_percent FROM enrollments WHERE class_id = $1',
    [classId],
  );
}

export function upsertEnrollment(client, { classId, studentId, rosterName, joinedAt }) {
  return queryRows(
    client,
    `INSERT INTO enrollments (class_id, student_id, roster_name, joined_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (class_id, student_id) DO UPDATE SET roster_name = excluded.roster_name`,
    [classId, studentId, rosterName, joinedAt],
  );
}

/** Returns undefined when the student is not enrolled. */
export function updateExtraTimePercent(client, { classId, studentId, extraTimePercent }) {
  return queryRow(
    client,
    `UPDATE enrollments SET extra_time_percent = $3 WHERE class_id = $1 AND student_id = $2
     RETURNING student_id`,
    [classId, studentId, extraTimePercent],
  );
}

/** Returns undefined when the student is not enrolled. */
export function deleteEnrollment(database, { classId, studentId }) {
  return queryRow(
    database,
    'DELETE FROM enrollments WHERE class_id = $1 AND student_id = $2 RETURNING student_id',
    [classId, studentId],
  );
}

export function selectJoinedClasses(database, studentId) {
  return queryRows(
    database,
    `SELECT classes.id, name, classes.curriculum, display_name AS teacher_name, roster_name,
       extra_time_percent, joined_at
     FROM enrollments JOIN classes ON classes.id = class_id JOIN users ON users.id = teacher_id
     WHERE student_id = $1 AND NOT is_archived`,
    [studentId],
  );
}

export function selectRoster(database, classId, { conceptIds, masteredLevel }) {
  return queryRows(
    database,
    `SELECT student_id AS id, roster_name AS name, joined_at, extra_time_percent, mastery.*,
       (SELECT at FROM attempts WHERE user_id = student_id ORDER BY record_number DESC LIMIT 1)
         AS last_active_at
     FROM enrollments, LATERAL (
       SELECT count(*) AS practiced_count, count(*) FILTER (WHERE level = $3) AS mastered_count,
         round(avg(level), 1) AS average_level
       FROM concept_progress WHERE user_id = student_id AND concept_id IN (SELECT unnest($2::text[]))
     ) AS mastery
     WHERE class_id = $1`,
    [classId, conceptIds, masteredLevel],
  );
}
