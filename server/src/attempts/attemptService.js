import { reconcileEnergy } from '@secantly/domain/rules/energy.js';

import { runTransaction } from '../database/query.js';
import { lockProgress, releaseStudentExams } from '../progress/examRelease.js';
import { serializeProgress } from '../progress/progressService.js';
import { ProgressUpdate } from '../progress/ProgressUpdate.js';
import { selectAnswerableAssignments } from '../submissions/answerQueries.js';
import { SubmissionUpdate } from '../submissions/SubmissionUpdate.js';
import { getLocalDate } from '../time/localDates.js';
import {
  createAttemptRow,
  insertAttempts,
  selectAttempts,
  selectRecordedAttemptIds,
} from './attemptQueries.js';
import { findRejectionReason, gradeAttempt } from './gradeAttempt.js';
import { loadGradableQuestions } from './loadGradableQuestions.js';

const SECRET_OUTCOME = { correct: null, misconceptionId: null };

/** PostgreSQL returns UUIDs in lower case, and ids are compared with what it returns. */
function normalizeIds({ id, questionId, assignmentId, answer, source, at, durationMs, timeZone }) {
  return {
    id: id.toLowerCase(),
    questionId: questionId.toLowerCase(),
    assignmentId: assignmentId?.toLowerCase(),
    answer,
    source,
    at,
    durationMs,
    timeZone,
  };
}

/** The queries share one round trip and run in order, so every read follows the lock. */
async function lockAndLoad(client, userId, attempts, now) {
  const [progress, recordedAttempts, questionsById] = await Promise.all([
    lockProgress(client, userId, now),
    selectRecordedAttemptIds(
      client,
      userId,
      attempts.map(({ id }) => id),
    ),
    loadGradableQuestions(
      client,
      attempts.map(({ questionId }) => questionId),
    ),
  ]);
  // After lockProgress, which may have released an exam.
  const assignmentIds = attempts.map(({ assignmentId }) => assignmentId).filter(Boolean);
  const assignments =
    assignmentIds.length > 0
      ? await selectAnswerableAssignments(client, userId, assignmentIds)
      : [];
  return {
    progress,
    assignments,
    recordedIds: new Set(recordedAttempts.map(({ id }) => id)),
    questionsById,
  };
}

/** Returns the row to store. An exam answer's outcome reaches the progress only at the release. */
function applyGradedAttempt(attempt, progressUpdate, submissionUpdate) {
  const { isExam, isSecret } = attempt.assignmentId ? submissionUpdate.addAttempt(attempt) : {};
  if (!isExam) return createAttemptRow(attempt, progressUpdate.applyAttempt(attempt).points);
  progressUpdate.addPoints(attempt.at, 0);
  return createAttemptRow(isSecret ? { ...attempt, ...SECRET_OUTCOME } : attempt, 0);
}

/** Grades and applies a batch in order, in one transaction. A repeated id changes nothing. */
export function recordAttempts({ pool, clock }, user, batch) {
  const attempts = batch.attempts.map(normalizeIds);
  return runTransaction(pool, async (client, commit) => {
    const { progress, assignments, recordedIds, questionsById } = await lockAndLoad(
      client,
      user.id,
      attempts,
      clock.getNow(),
    );
    const now = clock.getNow();
    const update = new ProgressUpdate(user.id, progress);
    const submissionUpdate = new SubmissionUpdate(user.id, assignments, now);
    const attemptRows = [];

    const results = attempts.map((attempt) => {
      const { id } = attempt;
      if (recordedIds.has(id)) return { id, status: 'duplicate' };
      const question = questionsById.get(attempt.questionId);
      const reason = findRejectionReason(attempt, question, update.progress, submissionUpdate);
      if (reason) return { id, status: 'rejected', reason };

      const gradedAttempt = gradeAttempt(attempt, question, { user, now });
      attemptRows.push(applyGradedAttempt(gradedAttempt, update, submissionUpdate));
      recordedIds.add(id);
      return { id, status: 'recorded' };
    });

    // The device charged for an attempt that was rejected, so its balance would be too low.
    if (batch.energy && results.every(({ status }) => status !== 'rejected')) {
      const state = { localDate: getLocalDate(now, user.timeZone), revision: progress.revision };
      update.setEnergy(reconcileEnergy(update.progress.energy, batch.energy, state));
    }
    if (attemptRows.length > 0 || update.progress.energy !== progress.energy) {
      await Promise.all([
        insertAttempts(client, user.id, attemptRows, now),
        update.save(client),
        submissionUpdate.save(client),
        commit(),
      ]);
    }
    return { results, progress: serializeProgress(user, update.progress, now) };
  });
}

export async function listAttempts(context, user, page) {
  const secretQuestionIds = await releaseStudentExams(context, user.id);
  const rows = await selectAttempts(context.pool, user.id, page);
  return {
    attempts: rows.map(({ recordNumber, ...attempt }) =>
      secretQuestionIds.includes(attempt.questionId) ? { ...attempt, ...SECRET_OUTCOME } : attempt,
    ),
    nextCursor: rows.length === page.limit ? rows.at(-1).recordNumber : null,
  };
}
