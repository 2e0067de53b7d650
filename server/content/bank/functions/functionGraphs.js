import { createGraph, plotFunction } from '#authoring/figures.js';

const POLE_MARGIN = 1e-3;
const GRID_HEIGHT = 250;
const ASYMPTOTE_STYLE = { isDashed: true, tone: 'muted' };

export const describePoint = (point) => `(${point.join(', ').replaceAll('-', '−')})`;

export const describePoints = (points) => points.map(describePoint).join(', ');

export const markPoints = (points) => points.map((at) => ({ type: 'point', at }));

/** Returns a graph on a grid, by default from -6 to 6 on both axes. */
export function createGridGraph({ xRange = [-6, 6], yRange = [-6, 6], ...rest }) {
  return createGraph({ xRange, yRange, hasGrid: true, height: GRID_HEIGHT, ...rest });
}

/**
 * Returns the graph of `f`. `poles` are the x-values of its vertical asymptotes, and `asymptote`
 * is the function that it approaches for large x. Both are drawn dashed.
 */
export function createFunctionGraph(f, options) {
  const { xRange = [-6, 6], yRange = [-6, 6], ...settings } = options;
  const { poles = [], asymptote, points = [], elements = [], ...rest } = settings;
  const bounds = [xRange[0], ...poles, xRange[1]];
  const branches = bounds
    .slice(1)
    .flatMap((end, index) =>
      plotFunction(f, [bounds[index] + POLE_MARGIN, end - POLE_MARGIN], yRange),
    );
  const asymptotes = [
    ...poles.map((x) => ({ type: 'curve', points: yRange.map((y) => [x, y]), ...ASYMPTOTE_STYLE })),
    ...(asymptote ? plotFunction(asymptote, xRange, yRange, ASYMPTOTE_STYLE) : []),
  ];
  return createGridGraph({
    xRange,
    yRange,
    elements: [asymptotes, branches, markPoints(points), ...elements],
    ...rest,
  });
}

/** Returns the graph of the line segments that join `points`. */
export function createPolylineGraph(points, options = {}) {
  return createGridGraph({
    description: `The graph of f: line segments joining ${describePoints(points)}.`,
    elements: [{ type: 'curve', points }, markPoints(points)],
    ...options,
  });
}
