// The bases of solids with known cross sections. A base is { upper, lower, range }.
import { findRoots, isClose } from '#authoring/numerics.js';

import { formatCurve, toFunction } from './curveAlgebra.js';
import { createRegionFigure, formatBoundaries } from './regions.js';

const SLICE_POSITION_SHARE = 0.6;

/** Names a vertical boundary only where the two curves do not meet. */
export function describeBase({ upper, lower, range }) {
  const sides = range.filter((x) => !isClose(toFunction(upper)(x), toFunction(lower)(x)));
  const boundaries = [
    ...[upper, lower].map((curve) => `y = ${formatCurve(curve)}`),
    ...sides.map((x) => `x = ${x}`),
  ];
  return `The base of a solid is the region bounded by ${formatBoundaries(boundaries)}.`;
}

export function createBaseFigure(base, sliceX = base.range[1] * SLICE_POSITION_SHARE) {
  const [upper, lower] = [base.upper, base.lower].map(toFunction);
  return createRegionFigure({
    description:
      'The base of the solid, with a vertical segment across it where one cross section stands.',
    upper,
    lower,
    range: base.range,
    slice: { from: [sliceX, lower(sliceX)], to: [sliceX, upper(sliceX)] },
  });
}

/** Draws the region between y = ax² and y = `top`. */
export function createParabolicBaseFigure(a, top) {
  const sliceY = top * SLICE_POSITION_SHARE;
  const [halfWidth, sliceX] = [top, sliceY].map((y) => Math.sqrt(y / a));
  return createRegionFigure({
    description:
      'The base of the solid, between a parabola and a horizontal line, with a horizontal segment across it where one cross section stands.',
    upper: () => top,
    lower: (x) => a * x ** 2,
    range: [-halfWidth, halfWidth],
    slice: { from: [-sliceX, sliceY], to: [sliceX, sliceY] },
  });
}

/** Reads a `describeBase` sentence. Ends without a vertical boundary are found numerically. */
export function readBase({ text, formulas }) {
  const [upper, lower] = formulas.slice(0, 2).map((formula) => formula.toFunction());
  const getWidth = (x) => upper(x) - lower(x);
  const sides = [...text.split('.')[0].matchAll(/\$x = (\d+)\$/g)].map(([, x]) => Number(x));
  const intersections = [...(isClose(getWidth(0), 0) ? [0] : []), ...findRoots(getWidth, 0.01, 20)];
  const ends = sides.length === 2 ? sides : [...intersections, ...sides];
  return { getWidth, range: [Math.min(...ends), Math.max(...ends)] };
}

/** Returns the width at height `y` of a displayed parabola whose vertex is the origin. */
export function measureParabolaWidth(parabola, y) {
  return 2 * Math.sqrt(y / parabola.evaluate({ x: 1 }));
}
