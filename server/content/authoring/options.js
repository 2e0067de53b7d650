import { formatInline, formatSignificant, math } from './format.js';

/** Returns a variant's `answer` and `distractors`, formatted. A null distractor stays null. */
export function createOptions(answer, distractors, formatOption = formatInline) {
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

/** Rounds every option to 3 significant figures. */
export function createRoundedOptions(answer, distractors) {
  return createOptions(answer, distractors, formatRoundedOption);
}

/** Rounds every option to the nearest integer. */
export function createIntegerOptions(answer, distractors) {
  return createOptions(answer, distractors, (value) => math`${Math.round(value)}`);
}

export const formatRoundedOption = (value) => formatInline(formatSignificant(value));

/** Like `createOptions`, for a `formatLatex` that returns LaTeX without `$` delimiters. */
export function createLatexOptions(answer, distractors, formatLatex) {
  return createOptions(answer, distractors, (value) => formatInline(formatLatex(value)));
}

/** Like `createOptions`, with the constant of integration appended. */
export function createAntiderivativeOptions(answer, distractors) {
  return createLatexOptions(answer, distractors, (latex) => `${latex} + C`);
}
