import { queryRow, queryRows } from '../database/query.js';

export function selectSchools(database, { likePatterns, limit }) {
  return queryRows(
    database,
    `SELECT id, name, country FROM schools
     WHERE search_name LIKE ALL ($1) ORDER BY search_name, country LIMIT $2`,
    [likePatterns, limit],
  );
}

/** Returns the existing row when the country has a school with this search name. */
export function upsertSchool(database, { name, country, searchName }) {
  return queryRow(
    database,
    `INSERT INTO schools (name, country, search_name) VALUES ($1, $2, $3)
     ON CONFLICT (search_name, country) DO UPDATE SET name = schools.name
     RETURNING id, name, country`,
    [name, country, searchName],
  );
}

/** Returns the rows that were added. */
export function insertSchools(database, schools) {
  return queryRows(
    database,
    `INSERT INTO schools (name, country, search_name)
     SELECT * FROM json_to_recordset($1) AS school (name text, country text, "searchName" text)
     ON CONFLICT (search_name, country) DO NOTHING RETURNING id`,
    [JSON.stringify(schools)],
  );
}
