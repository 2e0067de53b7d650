import { createGraph } from '#authoring/figures.js';
import { formatFixed, math, tex } from '#authoring/format.js';
import { integrate } from '#authoring/numerics.js';

import { formatPoints, readCurve } from '../../calculus/drawnCurves.js';

const DECIMAL_COUNT = 3;

export const formatDecimal = (value) => formatFixed(value, DECIMAL_COUNT);
export const formatDecimalOption = (value) => math`${formatDecimal(value)}`;

export const isDecimalOf = (option, expected) =>
  Math.abs(option.formula.value - expected) <= 0.5001 * 10 ** -DECIMAL_COUNT;

export const formatIntegral = (integrand, from, to, variable = 'x') =>
  tex`\int_{${from}}^{${to}} ${integrand}\,d${variable}`;

export function createSegmentGraph(points, yRange, [xLabel, yLabel]) {
  return createGraph({
    description: `Line segments joining ${formatPoints(points)}.`,
    xRange: [0, points.at(-1)[0]],
    yRange,
    hasGrid: true,
    xAxis: { label: xLabel },
    yAxis: { label: yLabel },
    elements: [{ type: 'curve', points }],
  });
}

/** Integrates the drawn segments between integer bounds, with one panel for each grid square. */
export function integrateSegmentGraph(figure, from, to) {
  return from === to ? 0 : integrate(readCurve(figure), from, to, 2 * (to - from));
}

/** Returns the first formula minus the second as a function of `variable`. */
export function createGapFunction([first, second], variable = 'x') {
  return (input) => first.toFunction(variable)(input) - second.toFunction(variable)(input);
}
