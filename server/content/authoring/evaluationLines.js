// Lines of working that evaluate a definite integral, for `createFaultyStepVariant`.
import { formatIntegral } from './apNotation.js';
import { createFraction, formatPolynomial, formatSum, tex } from './format.js';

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
