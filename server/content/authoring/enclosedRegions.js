import { listSamples } from '@secantly/domain/questions/curves.js';

import { createGraph, padRange, plotFunction, shadeRegion } from './figures.js';
import { findRoots, integrate, sumValues } from './numerics.js';

const MARGIN_FRACTION = 0.15;

/**
 * Shades the region between two `curves`, or between one curve and the axis, over `range`.
 * With `isSideways` the curves give x as a function of y. `labels` are `[input, text]` pairs.
 * The curves extend past `range` unless a `domain` limits them.
 */
export function createRegionGraph({
  curves,
  range,
  domain,
  description,
  isSideways = false,
  labels = [],
  hasScale = true,
}) {
  const [first, second = () => 0] = curves;
  const inputRange = padRange(range, MARGIN_FRACTION);
  const outputRange = padRange(
    listSamples(...range, 40).flatMap((input) => [first(input), second(input)]),
    MARGIN_FRACTION,
  );
  const orientPair = (pair) => (isSideways ? pair.toReversed() : pair);
  const shapes = [
    shadeRegion(first, second, range),
    ...curves.flatMap((f, index) =>
      plotFunction(f, domain ?? inputRange, outputRange, {
        tone: index === 0 ? 'primary' : 'text',
      }),
    ),
  ];
  const [xRange, yRange] = orientPair([inputRange, outputRange]);
  return createGraph({
    description,
    xRange,
    yRange,
    ...(!hasScale && { xAxis: { step: undefined }, yAxis: { step: undefined } }),
    elements: [
      shapes.map((shape) => ({ ...shape, points: shape.points.map(orientPair) })),
      labels.map(([input, label]) => ({
        type: 'label',
        at: orientPair([input, (first(input) + second(input)) / 2]),
        label,
        position: 'center',
      })),
    ],
  });
}

/** Returns the integral of |f|, split at the sign changes of `f`. */
export function integrateMagnitude(f, from, to) {
  const bounds = [from, ...findRoots(f, from, to, 41), to];
  return sumValues(bounds.slice(1).map((end, index) => Math.abs(integrate(f, bounds[index], end))));
}

/** Returns the area between two formulas in `variable`, from their first to their last crossing. */
export function measureEnclosedArea([first, second], variable = 'x', constants = {}) {
  const getGap = (input) =>
    first.toFunction(variable, constants)(input) - second.toFunction(variable, constants)(input);
  const crossings = findRoots(getGap, -20.3, 20.1, 97);
  return integrateMagnitude(getGap, crossings[0], crossings.at(-1));
}
