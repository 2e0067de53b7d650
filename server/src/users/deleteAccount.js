import { closeAllAssignments } from '../assignments/scheduleService.js';
import { deleteUserFlows } from '../auth/provider/providerQueries.js';
import { deleteRateLimits } from '../createRateLimiter.js';
import { runTransaction } from '../database/query.js';
import { releaseExamsInBatches } from '../progress/examRelease.js';
import { deleteEnergyLedger, deleteUser, selectUnreleasedStudents } from './userQueries.js';

/** An exam's attempts are graded from its submissions, which are deleted with the teacher. */
async function releaseTeacherExams(context, teacher) {
  await closeAllAssignments(context, teacher);
  await releaseExamsInBatches(context, await selectUnreleasedStudents(context.pool, teacher.id));
}

/** Deletes `user` and, through the foreign keys, everything of theirs. The caller verifies them. */
export async function deleteAccount(context, user) {
  if (user.role === 'teacher') await releaseTeacherExams(context, user);
  await runTransaction(context.pool, async (client) => {
    // Recording attempts locks the ledger before the user. The same order avoids a deadlock.
    await deleteEnergyLedger(client, user.id);
    await deleteUserFlows(client, user);
    await deleteUser(client, user.id);
    await deleteRateLimits(client, [user.id, user.email]);
  });
}
