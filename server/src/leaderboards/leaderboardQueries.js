import { queryRow, queryRows } from '../database/query.js';

/** `point_tenths` is the mean rounded to a tenth. Integers sort several times faster than numerics. */
const SCHOOL_TOTALS = `
  SELECT school_id, sum(student_count) AS student_count,
    (20 * sum(points) + sum(student_count)) / (2 * sum(student_count)) AS point_tenths
  FROM school_point_subtotals WHERE week_start = $1
  GROUP BY school_id HAVING sum(student_count) > 0`;
const SCHOOL_COLUMNS = 'id, point_tenths / 10.0 AS points, name, country, student_count';
const SCHOOL_ORDER = 'point_tenths DESC, student_count DESC, school_id';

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

/** Ranks only the schools up to the end of the page. */
export function selectSchoolRows(database, { weekStart, offset, limit }) {
  return queryRows(
    database,
    `SELECT ${SCHOOL_COLUMNS}, rank() OVER (ORDER BY point_tenths DESC)
     FROM (${SCHOOL_TOTALS} ORDER BY ${SCHOOL_ORDER} LIMIT $2::bigint + $3) AS totals
     JOIN schools ON schools.id = school_id
     ORDER BY ${SCHOOL_ORDER} OFFSET $2`,
    [weekStart, offset, limit],
  );
}

export function selectSchoolRow(database, { weekStart, id }) {
  return queryRow(
    database,
    `WITH totals AS (${SCHOOL_TOTALS})
     SELECT ${SCHOOL_COLUMNS},
       1 + (SELECT count(*) FROM totals WHERE point_tenths > own.point_tenths) AS rank
     FROM totals AS own JOIN schools ON schools.id = school_id WHERE id = $2`,
    [weekStart, id],
  );
}
