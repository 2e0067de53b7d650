import { isClose, isSameFunction, listIntegers, sumValues } from '#authoring/numerics.js';

/** Whether the option equals the stem's formula. The ratio keeps the tolerance relative. */
export function hasStemValue(stem, option) {
  return isClose(option.formula.value / stem.formula.value, 1);
}

/** Returns a `verify` that compares the option with the stem's formula as functions of `name`. */
export function createExpressionVerifier(name = 'x', range) {
  return (stem, option) =>
    isSameFunction(option.formula.toFunction(name), stem.formula.toFunction(name), range);
}

/** Returns a `verify` that substitutes the option for `name` in the stem's equation. */
export function createSolutionVerifier(name = 'x') {
  return (stem, option) => {
    const [left, right] = stem.formula.sides.map((side) =>
      side.evaluate({ [name]: option.formula.value }),
    );
    return right === 0 ? isClose(left, 0) : isClose(left / right, 1);
  };
}

const CIRCLE_SAMPLE_COUNT = 32;

/**
 * Returns the coefficient of x^`power` in `formula`, by Cauchy's integral formula on a circle.
 * `radius` must be well inside the radius of convergence.
 */
export function extractCoefficient(formula, power, { radius = 1, variables } = {}) {
  const samples = listIntegers(1, CIRCLE_SAMPLE_COUNT).map((index) => {
    const angle = (2 * Math.PI * (index - 0.5)) / CIRCLE_SAMPLE_COUNT;
    const { re, im } = formula.evaluateComplex({ ...variables, x: { abs: radius, arg: angle } });
    return re * Math.cos(power * angle) + im * Math.sin(power * angle);
  });
  return sumValues(samples) / (CIRCLE_SAMPLE_COUNT * radius ** power);
}

/** Whether the option has the same coefficients of 1, x and x² as the stem's formula. */
export function hasFirstThreeTerms(stem, option) {
  return [0, 1, 2].every((power) => {
    const [expected, actual] = [stem, option].map(({ formula }) =>
      extractCoefficient(formula, power, { radius: 0.02 }),
    );
    return isClose(expected, actual);
  });
}
