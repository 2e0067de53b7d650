import { refillEnergy } from '@secantly/domain/rules/energy.js';
import { getActiveTier } from '@secantly/domain/rules/plans.js';

import { selectQuestionsByIds } from '../content/contentQueries.js';
import { listQuestionMisconceptions } from '../content/contentService.js';
import { runPipeline, runTransaction } from '../database/query.js';
import { getLocalDate } from '../time/localDates.js';
import { selectExamStatus } from './examQueries.js';
import { hideSecretMistakes, lockProgress } from './examRelease.js';
import { selectProgress } from './progressQueries.js';

/** Returns the API's snapshot. It reports a refill that is due without storing it. */
export function serializeProgress(user, { revision, energy, concepts, mistakes }, now) {
  return {
    revision,
    concepts,
    mistakes,
    serverTime: now.toISOString(),
    tier: getActiveTier(user, now),
    tierExpiresAt: user.tierExpiresAt,
    energy: refillEnergy(energy, getLocalDate(now, user.timeZone)),
  };
}

/** Returns the progress that the student or a parent may see, with closed exams' mistakes. */
export async function loadProgress({ pool, clock }, studentId) {
  const now = clock.getNow();
  const [{ secretQuestionIds, releasableExamIds }, progress] = await runPipeline(pool, (client) => [
    selectExamStatus(client, studentId, now),
    selectProgress(client, studentId),
  ]);
  return releasableExamIds.length > 0
    ? runTransaction(pool, (client) => lockProgress(client, studentId, now))
    : hideSecretMistakes(progress, secretQuestionIds);
}

export async function getProgress(context, user) {
  return serializeProgress(user, await loadProgress(context, user.id), context.clock.getNow());
}

export async function listMistakes(context, user) {
  const { pool } = context;
  const { mistakes } = await loadProgress(context, user.id);
  const questions = await selectQuestionsByIds(
    pool,
    mistakes.map(({ questionId }) => questionId),
  );
  const questionsById = new Map(questions.map((question) => [question.id, question]));
  return {
    mistakes: mistakes.map((entry) => ({
      ...entry,
      question: questionsById.get(entry.questionId),
    })),
    misconceptions: await listQuestionMisconceptions(pool, questions),
  };
}
