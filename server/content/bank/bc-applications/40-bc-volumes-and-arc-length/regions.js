import { createGraph, padRange, plotFunction, shadeRegion } from '#authoring/figures.js';

const X_MARGIN_SHARE = 0.15;
const Y_MARGIN_SHARE = 0.2;

/** Takes equations as LaTeX: `$y = x$, $y = 0$ and $x = 2$`. */
export function formatBoundaries(equations) {
  const formulas = equations.map((equation) => `$${equation}$`);
  return `${formulas.slice(0, -1).join(', ')} and ${formulas.at(-1)}`;
}

/**
 * Returns a sketch of the region between the functions `upper` and `lower` on `range`.
 * `slice` is a segment's `{ from, to }`, and `lineY` is the height of a dashed line y = k.
 */
export function createRegionFigure({ upper, lower, range, slice, lineY, description, ...rest }) {
  const region = shadeRegion(upper, lower, range);
  const xRange = padRange(range, X_MARGIN_SHARE);
  const yRange = padRange([...region.points.map(([, y]) => y), lineY ?? 0], Y_MARGIN_SHARE);
  const createLine = (y) => [
    { type: 'segment', from: [xRange[0], y], to: [xRange[1], y], isDashed: true },
    { type: 'label', at: [xRange[1], y], label: 'y = k', position: 'above-left' },
  ];
  return createGraph({
    description,
    xRange,
    yRange,
    xAxis: { step: undefined },
    yAxis: { step: undefined },
    elements: [
      region,
      plotFunction(upper, range, yRange),
      plotFunction(lower, range, yRange),
      slice ? { type: 'segment', ...slice } : [],
      lineY === undefined ? [] : createLine(lineY),
    ],
    ...rest,
  });
}
