import { queryRow, queryRows } from '../database/query.js';

const CLASS_COLUMNS = `id, name, curriculum, join_code, is_archived, created_at,
  (SELECT count(*) FROM enrollments WHERE class_id = classes.id) AS student_count`;

/** Serialises changes to one teacher's classes and assignments until the transaction ends. */
export function lockTeacher(client, teacherId) {
  return queryRows(client, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [teacherId]);
}

export function selectClasses(database, teacherId) {
  return queryRows(
    database,
    `SELECT ${CLASS_COLUMNS} FROM classes WHERE teacher_id = $1 ORDER BY is_archived, created_at, id`,
    [teacherId],
  );
}

export function selectClass(database, teacherId, classId) {
  return queryRow(
    database,
    `SELECT ${CLASS_COLUMNS} FROM classes WHERE teacher_id = $1 AND id = $2`,
    [teacherId, classId],
  );
}

export function insertClass(client, { teacherId, name, curriculum, joinCode, createdAt }) {
  return queryRow(
    client,
    `INSERT INTO classes (teacher_id, name, curriculum, join_code, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [teacherId, name, curriculum, joinCode, createdAt],
  );
}

/** A field that is undefined keeps its value. */
export function updateClassFields(client, classId, { name, joinCode, isArchived }) {
  return queryRows(
    client,
    `UPDATE classes SET name = coalesce($2, name), join_code = coalesce($3, join_code),
       is_archived = coalesce($4, is_archived)
     WHERE id = $1`,
    [classId, name, joinCode, isArchived],
  );
}

/** Returns one row per active assignment. The days of a repeating check-in share an `activeId`. */
export function selectActiveAssignments(database, teacherId, now) {
  return queryRows(
    database,
    `SELECT DISTINCT class_id, coalesce(series_id, assignments.id) AS active_id
     FROM classes JOIN assignments ON class_id = classes.id
     WHERE teacher_id = $1 AND closes_at > $2`,
    [teacherId, now],
  );
}

export function selectCommonMisconceptions(database, classId, limit) {
  return queryRows(
    database,
    `SELECT misconceptions.id, label, explanation, concept_id, concepts.title AS concept_title,
       student_count, assignment_count
     FROM (
       SELECT misconception_id, count(DISTINCT student_id) AS student_count,
         count(DISTINCT assignment_id) AS assignment_count
       FROM assignments
       JOIN submission_answers ON assignment_id = assignments.id
       JOIN scored_questions USING (assignment_id, question_id)
       JOIN enrollments USING (class_id, student_id)
       WHERE class_id = $1 AND misconception_id IS NOT NULL AND NOT is_late
       GROUP BY misconception_id
       ORDER BY student_count DESC, assignment_count DESC, misconception_id LIMIT $2
     ) AS counts
     JOIN misconceptions ON misconceptions.id = misconception_id
     JOIN concepts ON concepts.id = concept_id
     ORDER BY student_count DESC, assignment_count DESC, misconception_id`,
    [classId, limit],
  );
}
