import { queryRow } from '../../database/query.js';

/** Triggers change the revision with every commit to concepts, questions or misconceptions. */
export async function selectBankRevision(database) {
  const { revision } = await queryRow(
    database,
    'SELECT transaction_id::text AS revision FROM bank_revision',
  );
  return revision;
}
