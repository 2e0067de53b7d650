import { queryRow, queryRows } from '../database/query.js';

const RANKED_SCHOOLS = `
  SELECT *, rank() OVER (ORDER BY points DESC) FROM (
    SELECT school_id, sum(student_count) AS student_count,
      round(sum(points)::numeric / sum(student_count), 1) AS points
    FROM school_point_subtotals WHERE week_start = $1
    GROUP BY school_id HAVING sum(student_count) > 0) AS totals`;

/** Reads the school's index range only as far as the end of the page. */
export function selectStudentRows(database, { weekStart, schoolId, offset, limit }) {
  return queryRows(
    database,
    `SELECT user_id AS id, rank, points, (SELECT display_name FROM users WHERE id = user_id) AS name
     FROM (
       SELECT user_id, points, rank() OVER (ORDER BY points DESC ROWS UNBOUNDED PRECEDING)
       FROM weekly_points WHERE week_start = $1 AND school_id = $2
       ORDER BY points DESC, user_id OFFSET $3 LIMIT $4) AS page
     ORDER BY rank, user_id`,
    [weekStart, schoolId, offset, limit],
  );
}

export function selectStudentRow(database, { weekStart, id }) {
  return queryRow(
    database,
    `SELECT user_id AS id, points, (SELECT display_name FROM users WHERE id = $2) AS name,
       1 + (SELECT count(*) FROM weekly_points AS other WHERE other.week_start = $1
         AND other.school_id = own.school_id AND other.points > own.points) AS rank
     FROM weekly_points AS own WHERE week_start = $1 AND user_id = $2 AND school_id IS NOT NULL`,
    [weekStart, id],
  );
}

export function selectSchoolRows(database, { weekStart, offset, limit }) {
  return queryRows(
    database,
    `SELECT id, rank, points, name, country, student_count
     FROM (${RANKED_SCHOOLS} ORDER BY rank, student_count DESC, school_id OFFSET $2 LIMIT $3) AS page
     JOIN schools ON schools.id = school_id
     ORDER BY rank, student_count DESC, school_id`,
    [weekStart, offset, limit],
  );
}

export function selectSchoolRow(database, { weekStart, id }) {
  return queryRow(
    database,
    `SELECT id, rank, points, name, country, student_count
     FROM (${RANKED_SCHOOLS}) AS ranked JOIN schools ON schools.id = school_id WHERE id = $2`,
    [weekStart, id],
  );
}
