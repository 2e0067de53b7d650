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
