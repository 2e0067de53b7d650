import { formatTerm, math, tex } from '#authoring/format.js';
import { integrate } from '#authoring/numerics.js';

export const formatIntegral = (integrand) => tex`\int ${integrand}\,\mathrm{d}x`;

export const formatDefiniteIntegral = (integrand, from, to) =>
  tex`\int_{${from}}^{${to}} ${integrand}\,\mathrm{d}x`;

export const formatAntiderivative = (coefficient, factor) =>
  math`${formatTerm(coefficient, factor)} + C`;

/** Verifies a stem whose formulas are a known value, the value to find and then the derivative. */
export function isValueFromDerivative({ formulas: [known, unknown, derivative] }, option) {
  const change = integrate(derivative.toFunction(), known.numbers[0], unknown.numbers[0]);
  return option.formula.isEqualTo(known.value + change);
}

/** Verifies the constant k in the displayed equation. */
export const isSolutionOfStem = (stem, option) =>
  stem.formula.isSatisfiedBy({ k: option.formula.value });
