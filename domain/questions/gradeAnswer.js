import { isAngleQuestion } from './questionKinds.js';

/** Returns the shorter arc between two angles, so that 359 and 0 are 1 degree apart. */
export function getCircularDistance(firstDegrees, secondDegrees) {
  const difference = Math.abs(firstDegrees - secondDegrees) % 360;
  return Math.min(difference, 360 - difference);
}

/** An invalid answer is not a wrong answer: it is rejected and costs nothing. */
export function isValidAnswer(question, answer) {
  if (Object.keys(answer).length !== 1) return false;
  if (isAngleQuestion(question)) {
    const { angleDegrees } = answer;
    return Number.isInteger(angleDegrees) && angleDegrees >= 0 && angleDegrees < 360;
  }
  return question.options.some((option) => option.id === answer.optionId);
}

function gradeAngle(question, angleDegrees) {
  const isWithinTolerance = (target) =>
    getCircularDistance(target.angleDegrees, angleDegrees) <= question.tolerance;
  if (isWithinTolerance(question.correctAnswer)) return { correct: true, misconceptionId: null };
  const rule = question.params.rules.find(isWithinTolerance);
  return { correct: false, misconceptionId: rule?.misconceptionId ?? null };
}

/**
 * Grades an answer for which `isValidAnswer` is true.
 * @returns {{ correct: boolean, misconceptionId: string | null }}
 */
export function gradeAnswer(question, answer) {
  if (isAngleQuestion(question)) return gradeAngle(question, answer.angleDegrees);
  const option = question.options.find(({ id }) => id === answer.optionId);
  return { correct: option.isCorrect, misconceptionId: option.misconceptionId };
}

/** Returns the ids of the misconceptions that a wrong answer to `question` can expose. */
export function listMisconceptionIds(question) {
  const distractors = isAngleQuestion(question) ? question.params.rules : question.options;
  return distractors.map(({ misconceptionId }) => misconceptionId).filter(Boolean);
}
