import { closeAllAssignments } from '../assignments/scheduleService.js';
import { deleteUserFlows } from '../auth/provider/providerQueries.js';
import { deleteRateLimits } from '../createRateLimiter.js';
import { runTransaction } from '../database/query.js';
import { releaseClosedExams } from '../progress/examRelease.js';
import { deleteEnergyLedger, deleteUser } from './userQueries.js';

/** Deletes `user` and, through the foreign keys, everything of theirs. The caller verifies them. */
export async function deleteAccount(context, user) {
  if (user.role === 'teacher') {
    // An exam's attempts are graded from its submissions, which are deleted with the teacher.
    await closeAllAssignments(context, user);
    await releaseClosedExams(context);
  }
  await runTransaction(context.pool, async (client) => {
    // Recording attempts locks the ledger before the user. The same order avoids a deadlock.
    await deleteEnergyLedger(client, user.id);
    await deleteUserFlows(client, user);
    await deleteUser(client, user.id);
    await deleteRateLimits(client, [user.id, user.email]);
  });
}
