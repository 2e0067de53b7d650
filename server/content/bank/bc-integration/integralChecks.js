import { differentiate, isSameFunction } from '#authoring/numerics.js';

import { AP_DECIMAL_COUNT } from './apNotation.js';

const INTEGRAND_PATTERN = /\\int(?:_\{.*?\}\^\{.*?\})? (.*)\\,d[a-z]/;

/** Whether the option is `expected` rounded to 3 decimal places. */
export function isDecimalOf(option, expected) {
  return Math.abs(option.formula.value - expected) <= 0.501 * 10 ** -AP_DECIMAL_COUNT;
}

/** Returns the integrand of a formula that contains one integral, as a formula. */
export function readIntegrand(formula) {
  return new formula.constructor(formula.latex.match(INTEGRAND_PATTERN)[1]);
}

/** Compares the option's numeric derivative with the stem's integrand on `range`. */
export function isAntiderivativeOfStem(stem, option, range = [0.2, 0.6]) {
  return isSameFunction(
    differentiate(option.formula.toFunction('x', { C: 0 })),
    readIntegrand(stem.formula).toFunction(),
    range,
  );
}

export const isValueOfStem = (stem, option) => option.formula.isEqualTo(stem.formula.value);

/** Finds a line f(x) = u + vx that satisfies the stem's equations, and evaluates its last formula. */
export function isValueForFittedLine({ formulas }, option) {
  const integrals = formulas.map(
    (formula) =>
      new formula.constructor(formula.latex.replace(/f\((.*?)\)/, '(u + v \\cdot ($1))')),
  );
  const target = integrals.pop();
  const residuals = integrals.map((equation) => (u, v) => equation.toResidual('u', { v })(u));
  const [first, second = (u, v) => v - 1] = residuals;
  const [[a, b, p], [c, d, q]] = [first, second].map((getResidual) => {
    const constant = getResidual(0, 0);
    return [getResidual(1, 0) - constant, getResidual(0, 1) - constant, -constant];
  });
  const determinant = a * d - b * c;
  return option.formula.isEqualTo(
    target.evaluate({ u: (p * d - b * q) / determinant, v: (a * q - p * c) / determinant }),
  );
}

/** Returns the cubic with the values and slopes in a table of two inputs (Hermite interpolation). */
export function fitCubic(rows) {
  const [[a, b], [p, q], [m, n]] = rows.map((row) =>
    row.slice(1).map((cell) => cell.formula.value),
  );
  return (x) => {
    const t = (x - a) / (b - a);
    return p + (q - p) * t ** 2 * (3 - 2 * t) + (b - a) * t * (1 - t) * (m * (1 - t) - n * t);
  };
}
