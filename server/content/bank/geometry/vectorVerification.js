import { isClose } from '#authoring/numerics.js';

import { addVectors, computeMagnitude, subtractVectors } from './vectors.js';
import { measureDistance } from './coordinates.js';

const COLUMN_OR_POINT_PATTERN = /\\begin\{pmatrix\}(.*?)\\end\{pmatrix\}|\(([^()]*,[^()]*)\)/g;

/** Returns `formula` with each bold vector name as a plain variable. */
export const removeBold = (formula) =>
  new formula.constructor(formula.latex.replace(/\\boldsymbol\{(\w)\}/g, ' $1 '));

/** Returns the components of every column vector, point and sum of i, j, k in a stem or an option. */
export function readVectors({ formulas }, variables) {
  return formulas.flatMap((formula) => {
    if (/\\boldsymbol\{[ijk]\}/.test(formula.latex)) {
      return [
        ['i', 'j', 'k'].map((name) =>
          removeBold(formula).evaluate({ i: 0, j: 0, k: 0, [name]: 1 }),
        ),
      ];
    }
    return [...formula.latex.matchAll(COLUMN_OR_POINT_PATTERN)].map(([, column, point]) =>
      (column ?? point)
        .split(/\\\\|,/)
        .map((latex) => new formula.constructor(latex).evaluate(variables)),
    );
  });
}

export const isSameVector = (u, v) => u?.length === v.length && measureDistance(u, v) < 1e-7;

/** Returns the angle between `u` and `v` in radians, by the cosine rule. */
export function measureAngle(u, v) {
  const [a, b, c] = [computeMagnitude(u), computeMagnitude(v), measureDistance(u, v)];
  return Math.acos(Math.max(-1, Math.min(1, (a * a + b * b - c * c) / (2 * a * b))));
}

export const measureAcuteAngle = (u, v) => Math.asin(Math.sin(measureAngle(u, v)));
export const areParallel = (u, v) => Math.sin(measureAngle(u, v)) < 1e-6;
export const arePerpendicular = (u, v) =>
  isClose(measureDistance(u, v), computeMagnitude(addVectors(u, v)));

export const measureParallelogram = (u, v) =>
  computeMagnitude(u) * computeMagnitude(v) * Math.sin(measureAngle(u, v));

export const isOnLine = (point, [start, direction]) =>
  isSameVector(point, start) || areParallel(subtractVectors(point, start), direction);

/** Whether `option` shows `radians` in degrees, to 3 significant figures. */
export const isRoundedAngle = (option, radians) =>
  isClose(option.numbers[0], Number(((radians * 180) / Math.PI).toPrecision(3)));

/** Returns two plane vectors with the given magnitudes, at `angle` radians to each other. */
export const createVectorPair = (firstMagnitude, secondMagnitude, angle) => [
  [firstMagnitude, 0],
  [secondMagnitude * Math.cos(angle), secondMagnitude * Math.sin(angle)],
];

/** Evaluates a linear combination of the bold vectors a and b, one component at a time. */
export const evaluateCombination = (formula, [a, b], variables) =>
  a.map((value, index) => removeBold(formula).evaluate({ ...variables, a: value, b: b[index] }));
