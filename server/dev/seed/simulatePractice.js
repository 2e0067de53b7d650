import { randomUUID } from 'node:crypto';

import { isAngleQuestion } from '@secantly/domain/questions/questionKinds.js';
import { STREAK_TO_LEVEL_UP } from '@secantly/domain/rules/levels.js';

import { recordAttempts } from '../../src/attempts/attemptService.js';
import { selectPracticeQuestions } from '../../src/content/contentQueries.js';

const ANSWER_DURATION_MS = 70_000;

/** Returns `context` with its clock stopped at `date`, to produce history through the real rules. */
export function freezeClock(context, date) {
  return { ...context, clock: { getNow: () => date } };
}

export function createDemoAttempt(context, question, { isCorrect, ...fields }) {
  const wrongAnswer = isAngleQuestion(question)
    ? { angleDegrees: Math.round(question.params.rules[0].angleDegrees) }
    : { optionId: question.options.find((option) => !option.isCorrect).id };
  return {
    id: randomUUID(),
    questionId: question.id,
    answer: isCorrect ? question.correctAnswer : wrongAnswer,
    source: 'practice',
    at: context.clock.getNow().toISOString(),
    durationMs: ANSWER_DURATION_MS,
    ...fields,
  };
}

/** Practises a new concept up to `level`, then misses `mistakeCount` questions of that level. */
export async function simulatePractice(context, student, { conceptId, level, mistakeCount = 0 }) {
  const questions = await selectPracticeQuestions(context.pool, { conceptIds: [conceptId] });
  const createAttempts = (questionLevel, count, isCorrect) =>
    questions
      .filter((question) => question.level === questionLevel)
      .slice(0, count)
      .map((question) => createDemoAttempt(context, question, { isCorrect }));
  const attempts = [
    ...Array.from({ length: level - 1 }, (_, index) =>
      createAttempts(index + 1, STREAK_TO_LEVEL_UP, true),
    ).flat(),
    ...createAttempts(level, mistakeCount, false),
  ];
  await recordAttempts(context, student, { attempts });
}
