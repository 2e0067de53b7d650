import { addMinutes } from 'date-fns/addMinutes';

import { createRandom } from '../../content/generation/createRandom.js';
import { recordAttempts } from '../../src/attempts/attemptService.js';
import { startAssignment, submitExam } from '../../src/submissions/submissionService.js';
import { createDemoAttempt, freezeClock } from './simulatePractice.js';

const WORK_DURATION_MINUTES = 15;
const FIRST_DISTRACTOR_PERCENT = 70;

/** Most wrong answers share a misconception, as they do in a real class. */
function drawDistractor(question, random) {
  const distractors = question.options
    .filter(({ isCorrect }) => !isCorrect)
    .sort((first, second) => first.misconceptionId.localeCompare(second.misconceptionId));
  const isTypical = random.drawInteger(1, 100) <= FIRST_DISTRACTOR_PERCENT;
  return isTypical ? distractors[0] : random.drawItem(distractors);
}

/**
 * Has `student` answer the first `answerCount` questions, each correctly with `accuracyPercent`.
 * The work ends at the time of `context`.
 */
export async function simulateAssignment(context, student, assignment, options) {
  const { accuracyPercent, answerCount = assignment.questions.length } = options;
  const random = createRandom(`${student.email} ${assignment.title}`);
  const attempts = assignment.questions.slice(0, answerCount).map((question) => {
    const isCorrect = random.drawInteger(1, 100) <= accuracyPercent;
    const hasDistractor = !isCorrect && question.options.length > 0;
    return createDemoAttempt(context, question, {
      isCorrect,
      source: 'assignment',
      assignmentId: assignment.id,
      ...(hasDistractor && { answer: { optionId: drawDistractor(question, random).id } }),
    });
  });

  const isExam = assignment.type === 'exam';
  const startedAt = addMinutes(context.clock.getNow(), -WORK_DURATION_MINUTES);
  if (isExam) await startAssignment(freezeClock(context, startedAt), student, assignment.id);
  await recordAttempts(context, student, { attempts });
  if (isExam) await submitExam(context, student, assignment.id);
}
