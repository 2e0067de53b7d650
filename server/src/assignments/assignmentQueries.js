import { queryRow, queryRows } from '../database/query.js';

/** Needs `assignments` joined with `classes`. */
export const ASSIGNMENT_COLUMNS = `assignments.id, assignments.class_id, classes.name AS class_name,
  classes.is_archived AS is_class_archived, type, title, opens_at, due_at, closes_at,
  time_limit_min, selection, repeat, series_id, source_assignment_id, source_concept_id,
  source_misconception_id,
  (SELECT count(*) FROM scored_questions WHERE assignment_id = assignments.id) AS question_count`;

/** At the instant `$2`: drafts, then open work by due date, then closed work, latest first. */
export const ASSIGNMENT_ORDER = `closes_at > $2 DESC NULLS FIRST,
  CASE WHEN closes_at <= $2 THEN closes_at END DESC, due_at, assignments.id`;

export function selectAssignment(database, teacherId, assignmentId) {
  return queryRow(
    database,
    `SELECT ${ASSIGNMENT_COLUMNS} FROM assignments JOIN classes ON classes.id = class_id
     WHERE teacher_id = $1 AND assignments.id = $2`,
    [teacherId, assignmentId],
  );
}

/** A day of a series that has not opened is listed only when no earlier day is still active. */
export function selectAssignments(database, teacherId, { now, classId, offset, limit }) {
  return queryRows(
    database,
    `SELECT ${ASSIGNMENT_COLUMNS} FROM (
       SELECT assignments.* FROM (
         SELECT assignments.*, min(opens_at) FILTER (WHERE closes_at > $2)
           OVER (PARTITION BY series_id) AS series_opens_at
         FROM assignments JOIN classes ON classes.id = class_id
         WHERE teacher_id = $1 AND (class_id = $3 OR ($3 IS NULL AND NOT is_archived))
       ) AS assignments
       WHERE series_id IS NULL OR opens_at <= greatest($2, series_opens_at)
       ORDER BY ${ASSIGNMENT_ORDER} OFFSET $4 LIMIT $5
     ) AS assignments JOIN classes ON classes.id = class_id
     ORDER BY ${ASSIGNMENT_ORDER}`,
    [teacherId, now, classId, offset, limit],
  );
}

export function selectFollowUps(database, sourceAssignmentId) {
  return queryRows(
    database,
    `SELECT ${ASSIGNMENT_COLUMNS} FROM assignments JOIN classes ON classes.id = class_id
     WHERE source_assignment_id = $1 ORDER BY opens_at DESC, assignments.id`,
    [sourceAssignmentId],
  );
}

export function selectOpenExams(database, classId, now) {
  return queryRows(
    database,
    `SELECT id, type, due_at, closes_at, time_limit_min FROM assignments
     WHERE class_id = $1 AND closes_at > $2 AND type = 'exam'`,
    [classId, now],
  );
}

/** Inserts the assignment with its `questionIds` and, for a follow-up, its `studentIds`. */
export function insertAssignment(client, assignment) {
  return queryRows(
    client,
    `WITH assignment AS (
       INSERT INTO assignments (id, class_id, type, title, opens_at, due_at, closes_at,
         time_limit_min, selection, repeat, series_id, source_assignment_id, source_concept_id,
         source_misconception_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ), students AS (
       INSERT INTO follow_up_students (assignment_id, student_id) SELECT $1, unnest($16::uuid[])
     )
     INSERT INTO assignment_questions (assignment_id, question_id, number)
     SELECT $1, * FROM unnest($15::uuid[]) WITH ORDINALITY`,
    [
      assignment.id,
      assignment.classId,
      assignment.type,
      assignment.title,
      assignment.opensAt,
      assignment.dueAt,
      assignment.closesAt,
      assignment.timeLimitMin,
      assignment.selection,
      assignment.repeat,
      assignment.seriesId,
      assignment.sourceAssignmentId,
      assignment.sourceConceptId,
      assignment.sourceMisconceptionId,
      assignment.questionIds,
      assignment.studentIds,
    ],
  );
}

export function deleteAssignment(client, assignmentId) {
  return queryRows(client, 'DELETE FROM assignments WHERE id = $1', [assignmentId]);
}

/** Waits for a change to the assignment's times, and blocks another until the transaction ends. */
export function lockAssignmentTimes(client, assignmentId) {
  return queryRows(client, 'SELECT FROM assignments WHERE id = $1 FOR SHARE', [assignmentId]);
}

export function updateAssignmentTimes(client, { id, dueAt, closesAt }) {
  return queryRows(client, 'UPDATE assignments SET due_at = $2, closes_at = $3 WHERE id = $1', [
    id,
    dueAt,
    closesAt,
  ]);
}

/**
 * Closes a class's open assignments and deletes those that have not opened.
 * `activeId`, the id of an assignment or of a series, limits this to that one.
 */
export function closeOpenAssignments(client, { classId, activeId, now }) {
  const condition = 'class_id = $1 AND ($2::uuid IS NULL OR coalesce(series_id, id) = $2)';
  return queryRows(
    client,
    `WITH unopened AS (DELETE FROM assignments WHERE ${condition} AND opens_at > $3)
     UPDATE assignments SET closes_at = $3
     WHERE ${condition} AND opens_at <= $3 AND closes_at > $3`,
    [classId, activeId, now],
  );
}
