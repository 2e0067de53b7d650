import { gradeAnswer } from '@secantly/domain/questions/gradeAnswer.js';

import { selectGradableQuestions } from '../attempts/attemptQueries.js';
import { indexById } from '../collections.js';
import { runTransaction } from '../database/query.js';
import {
  markExamsReleased,
  selectExamStatus,
  selectScoredAnswers,
  selectStudentsToRelease,
  selectUngradedAttempts,
  updateAttemptGrades,
} from './examQueries.js';
import { lockStudent, selectProgress } from './progressQueries.js';
import { ProgressUpdate } from './ProgressUpdate.js';

const RELEASE_INTERVAL_MS = 60_000;
/** Leaves most of the pool's connections to requests. */
const RELEASE_BATCH_SIZE = 4;

async function gradeExamAttempts(client, studentId, examIds) {
  const attempts = await selectUngradedAttempts(client, studentId, examIds);
  const questionIds = attempts.map(({ questionId }) => questionId);
  const questionsById = indexById(await selectGradableQuestions(client, questionIds));
  const grades = attempts.map(({ id, questionId, answer }) => ({
    id,
    ...gradeAnswer(questionsById.get(questionId), answer),
  }));
  await updateAttemptGrades(client, studentId, grades);
}

/** Grades closed exams' attempts and opens their mistakes. Returns the student's new progress. */
async function releaseExams(client, studentId, progress, examIds) {
  const update = new ProgressUpdate(studentId, progress);
  // On the date of the last refill, an assignment answer leaves the energy as it is.
  const localDate = progress.energy.lastRefillDate;
  for (const answer of await selectScoredAnswers(client, studentId, examIds)) {
    update.applyAttempt({ ...answer, source: 'assignment', localDate });
  }
  await Promise.all([
    gradeExamAttempts(client, studentId, examIds),
    markExamsReleased(client, studentId, examIds),
    update.save(client),
  ]);
  return update.progress;
}

/** An entry would give away the correct answer to a question of the student's open exam. */
export function hideSecretMistakes(progress, secretQuestionIds) {
  const isVisible = ({ questionId }) => !secretQuestionIds.includes(questionId);
  return { ...progress, mistakes: progress.mistakes.filter(isVisible) };
}

/** Locks the student, releases their closed exams and returns the progress that they may see. */
export async function lockProgress(client, studentId, now) {
  const [, storedProgress, { secretQuestionIds, releasableExamIds }] = await Promise.all([
    lockStudent(client, studentId),
    selectProgress(client, studentId),
    selectExamStatus(client, studentId, now),
  ]);
  const progress =
    releasableExamIds.length > 0
      ? await releaseExams(client, studentId, storedProgress, releasableExamIds)
      : storedProgress;
  return progress && hideSecretMistakes(progress, secretQuestionIds);
}

/** Releases the student's closed exams, if any. Returns the questions of their open exams. */
export async function releaseStudentExams({ pool, clock }, studentId) {
  const now = clock.getNow();
  const { secretQuestionIds, releasableExamIds } = await selectExamStatus(pool, studentId, now);
  if (releasableExamIds.length > 0) {
    await runTransaction(pool, (client) => lockProgress(client, studentId, now));
  }
  return secretQuestionIds;
}

/** Safe to run on several servers at once, because each student is released under their lock. */
export async function releaseExamsInBatches(context, students) {
  for (let index = 0; index < students.length; index += RELEASE_BATCH_SIZE) {
    const batch = students.slice(index, index + RELEASE_BATCH_SIZE);
    await Promise.all(batch.map(({ studentId }) => releaseStudentExams(context, studentId)));
  }
}

export async function releaseClosedExams(context) {
  const students = await selectStudentsToRelease(context.pool, context.clock.getNow());
  await releaseExamsInBatches(context, students);
}

/**
 * A student's own requests release their exams. This timer covers students who make none, whose
 * results would be lost if the teacher deleted their account. Returns a function that stops it.
 */
export function startExamReleaseTimer(context) {
  let activeRelease = null;
  const timer = setInterval(() => {
    activeRelease ??= releaseClosedExams(context)
      .catch((error) => context.logger.error({ error }, 'Releasing closed exams failed'))
      .finally(() => (activeRelease = null));
  }, RELEASE_INTERVAL_MS);
  timer.unref();
  return () => clearInterval(timer);
}
