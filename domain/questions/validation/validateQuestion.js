import { checkFigure } from './checkFigure.js';
import { checkLatex } from './checkLatex.js';
import { checkNotation } from './checkNotation.js';
import { checkOptions } from './checkOptions.js';
import { checkWidgetParams } from './checkWidgetParams.js';
import { isText } from './valueChecks.js';

/** @typedef {{ field: string, message: string }} Problem */

/**
 * Checks everything that grading and drawing rely on.
 * @returns {Problem[]}
 */
export function validateQuestionStructure(question) {
  return [
    ...['stem', 'solution']
      .filter((field) => !isText(question[field]))
      .map((field) => ({ field, message: 'must not be empty' })),
    ...checkOptions(question),
    ...checkFigure(question),
    ...checkWidgetParams(question),
  ];
}

/**
 * Checks the LaTeX and notation of each text. A solution may always show a fraction before it is
 * reduced; a stem or an option only with `allowsUnreducedFractions`.
 * @returns {Problem[]}
 */
export function validateQuestionText(question, { katex, allowsUnreducedFractions = false }) {
  const texts = [
    ['stem', question.stem, allowsUnreducedFractions],
    ['solution', question.solution, true],
    ...question.options.map(({ text }, index) => [
      `options.${index}.text`,
      text,
      allowsUnreducedFractions,
    ]),
  ];
  return texts.flatMap(([field, text, isUnreducedAllowed]) =>
    [
      ...checkLatex(text, katex),
      ...checkNotation(text, { allowsUnreducedFractions: isUnreducedAllowed }),
    ].map((message) => ({ field, message })),
  );
}
