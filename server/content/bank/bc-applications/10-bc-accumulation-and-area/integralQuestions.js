import { AP_DECIMAL_COUNT } from '#authoring/apNotation.js';
import { formatPoints, readCurve } from '#authoring/drawnCurves.js';
import { createGraph } from '#authoring/figures.js';
import { formatFixed } from '#authoring/format.js';
import { integrate } from '#authoring/numerics.js';

/** Formats `value` to AP precision, for use inside a formula. */
export const formatDecimalDigits = (value) => formatFixed(value, AP_DECIMAL_COUNT);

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
