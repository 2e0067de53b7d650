// Coordinate measurements. `verify` uses these to check a trigonometric rule by construction.
import { sumValues } from '#authoring/numerics.js';

import { getArccosine, getCosine, getSine } from './trigonometry.js';
import { computeCosine, subtractVectors } from './vectors.js';

export const ORIGIN = [0, 0];

/** Returns the point at `distance` from `start`, `degrees` anticlockwise from the x-direction. */
export function getPolarPoint(distance, degrees, start = ORIGIN) {
  return [start[0] + distance * getCosine(degrees), start[1] + distance * getSine(degrees)];
}

export const measureDistance = (first, second) => Math.hypot(...subtractVectors(first, second));

/** Returns the angle at `vertex` in degrees, in two or three dimensions. */
export function measureAngle(first, vertex, second) {
  const [u, v] = [first, second].map((point) => subtractVectors(point, vertex));
  return getArccosine(computeCosine(u, v));
}

/** Returns the area of a polygon by the shoelace formula. */
export function measureArea(points) {
  const crossProducts = points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return x * nextY - nextX * y;
  });
  return Math.abs(sumValues(crossProducts)) / 2;
}
