import { isClose, isSameFunction } from '#authoring/numerics.js';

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
