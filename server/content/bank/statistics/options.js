import { formatSignificant, math } from '#authoring/format.js';

/** Returns a variant's `answer` and `distractors`, each formatted by `formatOption`. */
export function createOptions(answer, distractors, formatOption) {
  return {
    answer: formatOption(answer),
    distractors: Object.fromEntries(
      Object.entries(distractors).map(([name, value]) => [
        name,
        value === null ? null : formatOption(value),
      ]),
    ),
  };
}

export function createExactOptions(answer, distractors) {
  return createOptions(answer, distractors, (value) => math`${value}`);
}

/** Rounds every option to 3 significant figures. */
export function createRoundedOptions(answer, distractors) {
  return createOptions(answer, distractors, (value) => math`${formatSignificant(value)}`);
}

/** Rounds every option to the nearest integer. */
export function createIntegerOptions(answer, distractors) {
  return createOptions(answer, distractors, (value) => math`${Math.round(value)}`);
}
