import { formatTerm, math, tex } from '#authoring/format.js';
import { differentiate, integrate, isSameFunction } from '#authoring/numerics.js';

export const formatIntegral = (integrand) => tex`\int ${integrand}\,\mathrm{d}x`;

export const formatDefiniteIntegral = (integrand, from, to) =>
  tex`\int_{${from}}^{${to}} ${integrand}\,\mathrm{d}x`;

export const formatAntiderivative = (coefficient, factor) =>
  math`${formatTerm(coefficient, factor)} + C`;

/** Returns the integrand of a displayed indefinite integral as a function of x. */
export function readIntegrand(formula) {
  return new formula.constructor(
    formula.latex.replace(/^\\int|\\,\\mathrm\{d\}x$/g, ''),
  ).toFunction();
}

export function isAntiderivativeOfStem(stem, option) {
  return isSameFunction(
    differentiate(option.formula.toFunction('x', { C: 0 })),
    readIntegrand(stem.formula),
  );
}

export const isValueOfStem = (stem, option) => option.formula.isEqualTo(stem.formula.value);

/** Verifies a stem whose formulas are a known value, the value to find and then the derivative. */
export function isValueFromDerivative({ formulas: [known, unknown, derivative] }, option) {
  const change = integrate(derivative.toFunction(), known.numbers[0], unknown.numbers[0]);
  return option.formula.isEqualTo(known.value + change);
}

/** Verifies the constant k in the displayed equation. */
export const isSolutionOfStem = (stem, option) =>
  stem.formula.isSatisfiedBy({ k: option.formula.value });
