import { queryRow, queryRows } from '../../database/query.js';

export function upsertPendingImport(database, { id, userId, drafts }) {
  return queryRows(
    database,
    `INSERT INTO pending_imports (user_id, id, drafts) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET id = excluded.id, drafts = excluded.drafts`,
    [userId, id, JSON.stringify(drafts)],
  );
}

/** Returns the deleted row, so that only one of two confirmations receives it. */
export function deletePendingImport(database, { id, userId }) {
  return queryRow(
    database,
    'DELETE FROM pending_imports WHERE user_id = $1 AND id = $2 RETURNING drafts',
    [userId, id],
  );
}
