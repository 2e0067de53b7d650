import { reconcileEnergy } from '@secantly/domain/rules/energy.js';

import { runTransaction } from '../database/query.js';
import { lockStudent, selectProgress } from '../progress/progressQueries.js';
import { serializeProgress } from '../progress/progressService.js';
import { ProgressUpdate } from '../progress/ProgressUpdate.js';
import { getLocalDate } from '../time/localDates.js';
import {
  insertAttempts,
  selectAttempts,
  selectGradableQuestions,
  selectRecordedAttemptIds,
} from './attemptQueries.js';
import { findRejectionReason, gradeAttempt } from './gradeAttempt.js';

/** PostgreSQL returns UUIDs in lower case, and ids are compared with what it returns. */
function normalizeIds(attempt) {
  return { ...attempt, id: attempt.id.toLowerCase(), questionId: attempt.questionId.toLowerCase() };
}

/** The queries run in order, so every read follows the lock. */
async function lockAndLoad(client, userId, attempts) {
  const [, progress, recordedAttempts, questions] = await Promise.all([
    lockStudent(client, userId),
    selectProgress(client, userId),
    selectRecordedAttemptIds(
      client,
      userId,
      attempts.map(({ id }) => id),
    ),
    selectGradableQuestions(
      client,
      attempts.map(({ questionId }) => questionId),
    ),
  ]);
  return {
    progress,
    recordedIds: new Set(recordedAttempts.map(({ id }) => id)),
    questionsById: new Map(questions.map((question) => [question.id, question])),
  };
}

/** Grades and applies a batch in order, in one transaction. A repeated id changes nothing. */
export function recordAttempts({ pool, clock }, user, batch) {
  const attempts = batch.attempts.map(normalizeIds);
  return runTransaction(pool, async (client) => {
    const { progress, recordedIds, questionsById } = await lockAndLoad(client, user.id, attempts);
    const now = clock.getNow();
    const update = new ProgressUpdate(user.id, progress);
    const attemptRows = [];

    const results = attempts.map((attempt) => {
      const { id } = attempt;
      if (recordedIds.has(id)) return { id, status: 'duplicate' };
      const question = questionsById.get(attempt.questionId);
      const reason = findRejectionReason(attempt, question, update.progress);
      if (reason) return { id, status: 'rejected', reason };

      const gradedAttempt = gradeAttempt(attempt, question, { user, now });
      const { points } = update.applyAttempt(gradedAttempt);
      attemptRows.push({ ...gradedAttempt, points });
      recordedIds.add(id);
      return { id, status: 'recorded' };
    });

    // The device charged for an attempt that was rejected, so its balance would be too low.
    if (batch.energy && results.every(({ status }) => status !== 'rejected')) {
      const state = { localDate: getLocalDate(now, user.timeZone), revision: progress.revision };
      update.setEnergy(reconcileEnergy(update.progress.energy, batch.energy, state));
    }
    if (attemptRows.length > 0 || update.progress.energy !== progress.energy) {
      await Promise.all([insertAttempts(client, user.id, attemptRows, now), update.save(client)]);
    }
    return { results, progress: serializeProgress(user, update.progress, now) };
  });
}

export async function listAttempts({ pool }, user, page) {
  const rows = await selectAttempts(pool, user.id, page);
  return {
    attempts: rows.map(({ recordNumber, ...attempt }) => attempt),
    nextCursor: rows.length === page.limit ? rows.at(-1).recordNumber : null,
  };
}
