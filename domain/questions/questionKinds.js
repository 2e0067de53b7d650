export const QUESTION_KINDS = ['mcq', 'unit_circle', 'secant', 'solid'];

/** A unit-circle answer is `{ angleDegrees }`. Every other kind is answered with `{ optionId }`. */
export function isAngleQuestion(question) {
  return question.kind === 'unit_circle';
}
