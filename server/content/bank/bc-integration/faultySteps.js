// Questions that show a student's working, in which at most one line introduces an error.
import { formatIntegral } from '#authoring/apNotation.js';
import { createFraction, formatPolynomial, formatSum, tex } from '#authoring/format.js';

const NO_ERROR_TEXT = 'Every line is right';
const EVALUATION_BRACKET_PATTERN = /\\left\[(.*)\\right\]_\{(-?\d+)\}\^\{(-?\d+)\}/;

/** The misconceptions for the last two lines of `listEvaluationLines`, in line order. */
export const EVALUATION_MISCONCEPTIONS = {
  notDividedByExponent: {
    label: 'Not divided by the new exponent',
    explanation: tex`You chose an antiderivative whose exponents were raised with no division. Differentiating it would not give back the integrand, so divide each term by its new exponent.`,
  },
  lowerBoundIgnored: {
    label: 'Lower bound not subtracted',
    explanation: tex`You chose the value that uses the antiderivative at the upper bound only. The integral is $F(b) - F(a)$, and $F(a)$ is not $0$ here.`,
  },
};

/**
 * `listLines(errorFlags)` returns the LaTeX lines, with `misconceptions[index]` applied to each
 * flagged line and carried through the later ones. A distractor either rewrites a valid line with
 * its misconception or accepts the faulty line. Returns null when a flag does not change its line.
 */
export function createFaultyStepVariant(random, { task, misconceptions, listLines, reasons }) {
  // The index after the last line selects working with no error.
  const faultyIndex = random.drawInteger(0, misconceptions.length);
  const errorFlags = misconceptions.map((_, index) => index === faultyIndex);
  const lines = listLines(errorFlags);
  const rewrittenLines = errorFlags.map(
    (hasError, index) => listLines(errorFlags.with(index, !hasError))[index],
  );
  if (rewrittenLines.some((line, index) => line === lines[index])) return null;

  const corrections = rewrittenLines.map((line, index) => `Line ${index + 1} should be $${line}$`);
  const correctLines = listLines(errorFlags.map(() => false));
  return {
    stem: [
      task,
      ...lines.map((line, index) => `Line ${index + 1}: $${line}$`),
      'Correct the first error, if there is one.',
    ].join('\n\n'),
    answer: corrections[faultyIndex] ?? NO_ERROR_TEXT,
    distractors: Object.fromEntries(
      misconceptions.map((name, index) => [
        name,
        errorFlags[index] ? NO_ERROR_TEXT : corrections[index],
      ]),
    ),
    solution: [
      ...correctLines.map((line, index) => `${reasons[index]}: $${line}$.`),
      faultyIndex < lines.length
        ? `The first error is in line ${faultyIndex + 1}.`
        : 'The working has no error.',
    ],
  };
}

/** Whether `option` corrects the first line for which `isLineTrue(formula, index)` is false. */
export function isFirstErrorCorrected(stem, option, isLineTrue) {
  const lines = stem.formulas.slice(-stem.text.match(/^Line \d:/gm).length);
  const faultyIndex = lines.findIndex((line, index) => !isLineTrue(line, index));
  if (option.text === NO_ERROR_TEXT) return faultyIndex === -1;
  return option.numbers[0] === faultyIndex + 1 && isLineTrue(option.formula, faultyIndex);
}

/** Returns three lines for `offset` plus a polynomial's integral: set-up, antiderivative, value. */
export function listEvaluationLines(
  { name, offset = 0, coefficients, bounds: [from, to], variable = 'x' },
  [isDivisionOmitted, isLowerBoundIgnored],
) {
  const antiderivative = [
    ...coefficients.map((coefficient, index) =>
      createFraction(coefficient, isDivisionOmitted ? 1 : coefficients.length - index),
    ),
    0,
  ];
  const evaluateAt = (input) =>
    antiderivative.reduce((sum, coefficient) => sum.mul(input).add(coefficient), createFraction(0));
  const polynomial = formatPolynomial(coefficients, variable);
  const integrand = coefficients.filter(Boolean).length > 1 ? `(${polynomial})` : polynomial;
  return [
    formatSum(offset, formatIntegral(integrand, [from, to], variable)),
    formatSum(
      offset,
      tex`\left[${formatPolynomial(antiderivative, variable)}\right]_{${from}}^{${to}}`,
    ),
    evaluateAt(to)
      .sub(isLowerBoundIgnored ? 0 : evaluateAt(from))
      .add(offset),
  ].map((value) => tex`${name} = ${value}`);
}

/** Evaluates a line that may contain an antiderivative in `variable` between two bounds. */
export function evaluateLine(formula, variable = 'x') {
  const latex = formula.latex.replace(EVALUATION_BRACKET_PATTERN, (_, expression, from, to) => {
    const antiderivative = new formula.constructor(expression).toFunction(variable);
    return `(${antiderivative(Number(to)) - antiderivative(Number(from))})`;
  });
  return new formula.constructor(latex).value;
}
