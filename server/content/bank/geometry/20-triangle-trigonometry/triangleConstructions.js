// Each function returns the vertices [A, B, C], with A at the origin and B on the x-axis.
import { findRoots } from '#authoring/numerics.js';

import { getPolarPoint, measureAngle, measureDistance, ORIGIN } from '../coordinates.js';

export const constructFromIncludedAngle = ({ b, c, A }) => [ORIGIN, [c, 0], getPolarPoint(b, A)];

/** Slides C along the ray at angle `A` until the angle at B is `B`. */
export function constructFromAngles({ c, A, B }) {
  const getExcess = (b) => measureAngle(ORIGIN, [c, 0], getPolarPoint(b, A)) - B;
  return constructFromIncludedAngle({ b: findRoots(getExcess, c / 100, 20 * c)[0], c, A });
}

/** Opens the angle at A until BC has length `a`. */
export function constructFromSides({ a, b, c }) {
  const getExcess = (A) => measureDistance([c, 0], getPolarPoint(b, A)) - a;
  return constructFromIncludedAngle({ b, c, A: findRoots(getExcess, 1, 179)[0] });
}
