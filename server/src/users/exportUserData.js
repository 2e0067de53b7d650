import { listAttempts } from '../attempts/attemptService.js';
import { hideSecretMistakes, releaseStudentExams } from '../progress/examRelease.js';
import { selectExportSections } from './exportQueries.js';
import { serializeUser } from './userService.js';

const ALL_ATTEMPTS = { cursor: 0, limit: null };

/** Returns what the database holds about `user`. An open exam stays secret, as it does elsewhere. */
export async function exportUserData(context, user) {
  const secretQuestionIds = await releaseStudentExams(context, user.id);
  const sections = await selectExportSections(context.pool, user.id);
  const { attempts } = await listAttempts(context, user, ALL_ATTEMPTS);
  return {
    exportedAt: context.clock.getNow().toISOString(),
    user: serializeUser(context, user),
    ...hideSecretMistakes(sections, secretQuestionIds),
    attempts,
  };
}
