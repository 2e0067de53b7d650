import jStat from 'jstat';

import { plotFunction, shadeRegion } from '#authoring/figures.js';
import { formatValue } from '#authoring/format.js';
import { findRoots, integrate } from '#authoring/numerics.js';

const Z_RANGE = [-3.5, 3.5];
const DENSITY_RANGE = [0, 0.42];
const TAIL_LIMIT = 8;

const getStandardDensity = (z) => Math.exp(-(z ** 2) / 2) / Math.sqrt(2 * Math.PI);

export const getLowerTail = (z) => jStat.normal.cdf(z, 0, 1);
export const getUpperTail = (z) => getLowerTail(-z);
export const invertLowerTail = (probability) => jStat.normal.inv(probability, 0, 1);

/** For `verify`: integrates the normal density from `from` to `to`, which may be infinite. */
export function integrateNormal(mean, deviation, from, to) {
  const standardise = (x) => Math.max(-TAIL_LIMIT, Math.min(TAIL_LIMIT, (x - mean) / deviation));
  return integrate(getStandardDensity, standardise(from), standardise(to));
}

/** For `verify`: returns the input in `range` where the monotonic `getArea` equals `area`. */
export function solveForArea(getArea, area, range) {
  return findRoots((input) => getArea(input) - area, ...range, 3)[0];
}

/** Returns a normal curve. `shadedRanges` and `ticks`, as `[z, label]`, use standardised values. */
export function createNormalCurve(description, shadedRanges, ticks) {
  const clampZ = (z) => Math.max(Z_RANGE[0], Math.min(Z_RANGE[1], z));
  return {
    description: `A normal curve, shaded ${description}.`,
    xRange: Z_RANGE,
    yRange: DENSITY_RANGE,
    height: 140,
    xAxis: { ticks: ticks.map(([z, label]) => [z, formatValue(label)]) },
    elements: [
      ...shadedRanges.map((range) => shadeRegion(getStandardDensity, () => 0, range.map(clampZ))),
      ...plotFunction(getStandardDensity, Z_RANGE, DENSITY_RANGE),
    ],
  };
}
