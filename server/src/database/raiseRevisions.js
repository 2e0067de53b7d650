import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { queryRows } from './query.js';

const REVISION_EPOCH = '2026-01-01T00:00:00Z';

/**
 * After a restore, phones hold later revisions than the database and would ignore its snapshots.
 * No revision grows by 1 a second for long, so a count of seconds exceeds them all, even when the
 * same backup is restored twice.
 */
export function raiseRevisions({ pool, clock }) {
  return queryRows(
    pool,
    `WITH ledgers AS (UPDATE energy_ledgers SET revision = greatest(revision + 1, $1)),
       submissions AS (UPDATE submissions SET revision = greatest(revision + 1, $1))
     UPDATE concepts SET content_revision = greatest(content_revision + 1, $1)`,
    [differenceInSeconds(clock.getNow(), REVISION_EPOCH)],
  );
}
