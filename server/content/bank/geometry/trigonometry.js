import { listIntegers, toDegrees, toRadians } from '#authoring/numerics.js';

// Angles are in degrees unless a name says otherwise.
export const normalizeDegrees = (degrees) => ((degrees % 360) + 360) % 360;

export const getSine = (degrees) => Math.sin(toRadians(degrees));
export const getCosine = (degrees) => Math.cos(toRadians(degrees));
export const getTangent = (degrees) => Math.tan(toRadians(degrees));
export const getArcsine = (ratio) => toDegrees(Math.asin(ratio));
export const getArccosine = (ratio) => toDegrees(Math.acos(ratio));
export const getArctangent = (ratio) => toDegrees(Math.atan(ratio));

export const RATIOS = { sin: getSine, cos: getCosine, tan: getTangent };
export const COFUNCTION_NAMES = { sin: 'cos', cos: 'sin' };

/** The angles of one turn that have exact ratios and do not lie on an axis. */
export const SPECIAL_ANGLES = [30, 45, 60, 120, 135, 150, 210, 225, 240, 300, 315, 330];

export const PYTHAGOREAN_TRIPLES = [
  [3, 4, 5],
  [4, 3, 5],
  [5, 12, 13],
  [12, 5, 13],
  [8, 15, 17],
  [15, 8, 17],
  [7, 24, 25],
  [24, 7, 25],
];

/** The signs of the coordinates in each quadrant, and the angle at which it starts. */
export const QUADRANTS = [
  { start: 0, xSign: 1, ySign: 1 },
  { start: 90, xSign: -1, ySign: 1 },
  { start: 180, xSign: -1, ySign: -1 },
  { start: 270, xSign: 1, ySign: -1 },
];

/** Returns the acute angle between the x-axis and the ray at `degrees`. */
export function getReferenceAngle(degrees) {
  const remainder = normalizeDegrees(degrees) % 180;
  return Math.min(remainder, 180 - remainder);
}

/** Returns the other angle of one turn at which the ratio `name` has the same value. */
export function getSecondSolution(name, degrees) {
  return normalizeDegrees({ sin: 180 - degrees, cos: -degrees, tan: degrees + 180 }[name]);
}

/** Returns the multiples of 15° from `from` to `to` at which the ratio `name` equals `value`. */
export function listExactSolutions(name, value, from = 0, to = 359) {
  return listIntegers(Math.ceil(from / 15), Math.floor(to / 15))
    .map((index) => 15 * index)
    .filter((degrees) => Math.abs(RATIOS[name](degrees) - value) < 1e-9);
}
