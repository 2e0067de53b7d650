import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

const statementNames = new LRUCache({ max: 1000, memoMethod: (text) => hash('sha1', text) });
const camelCaseNames = new LRUCache({
  max: 1000,
  memoMethod: (name) => name.replace(/_(.)/g, (match, letter) => letter.toUpperCase()),
});

/**
 * Runs `text` as a prepared statement and returns its rows with camelCase keys.
 * `text` must be a constant: every value goes in `values`.
 * @param {import('pg').Pool | import('pg').PoolClient} database
 */
export async function queryRows(database, text, values = []) {
  const name = statementNames.memo(text);
  const { fields, rows } = await database.query({ name, text, values, rowMode: 'array' });
  const keys = fields.map((field) => camelCaseNames.memo(field.name));
  return rows.map((row) => {
    const record = {};
    keys.forEach((key, index) => (record[key] = row[index]));
    return record;
  });
}

/**
 * Returns SQL for an array `parameter`, such as `$1`, of a `type` such as `uuid[]`. PostgreSQL plans
 * a prepared statement again on every call when it can see that the array is short.
 */
export const hideArrayLength = (parameter, type) => `(SELECT ${parameter}::${type})::${type}`;

/** Returns SQL for a timestamp `column` as the API's text, for JSON and for results with many rows. */
export const formatInstant = (column) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Returns the first row, or undefined. */
export async function queryRow(database, text, values) {
  const [row] = await queryRows(database, text, values);
  return row;
}

/** Runs the reads that `listQueries(client)` issues in one round trip, and returns their results. */
export async function runPipeline(pool, listQueries) {
  const client = await pool.connect();
  try {
    const queries = listQueries(client);
    await Promise.allSettled(queries);
    return await Promise.all(queries);
  } finally {
    client.release();
  }
}

/**
 * Runs `work(client, commit)` in a transaction, which commits unless `work` throws. To save a round
 * trip, `work` may call `commit` once its last queries are issued: if one fails, it rolls back.
 */
export async function runTransaction(pool, work) {
  const client = await pool.connect();
  try {
    // BEGIN is pipelined with the first queries of `work`. If it fails, so do they.
    queryRows(client, 'BEGIN').catch(() => {});
    let committed;
    const commit = () => (committed ??= queryRows(client, 'COMMIT'));
    const result = await work(client, commit);
    await commit();
    client.release();
    return result;
  } catch (error) {
    const rollbackError = await client.query('ROLLBACK').then(
      () => undefined,
      (cause) => cause,
    );
    client.release(rollbackError);
    throw error;
  }
}
