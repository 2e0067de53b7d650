import { differentiate } from '#authoring/numerics.js';

/** Verifies a stem whose first formula is `f'(a)` and whose display formula is f. */
export function isGradientOfStem(stem, option) {
  const [x] = stem.formulas[0].numbers;
  return option.formula.isEqualTo(differentiate(stem.formula.toFunction())(x));
}

/** Verifies the constant k in a display formula that is followed by its gradient and then x. */
export function isConstantForGradient({ formulas: [curve, gradient, x] }, option) {
  const f = curve.toFunction('x', { k: option.formula.value });
  return gradient.isEqualTo(differentiate(f)(x.value));
}

/** Returns the tangent lines of f and g from a table with the columns f, f', g and g'. */
export function readTangentLines(stem) {
  const [f, fSlope, g, gSlope] = stem.rows[1].map((cell) => cell.formula.value);
  return [(step) => f + fSlope * step, (step) => g + gSlope * step];
}
