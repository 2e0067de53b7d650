import { listSamples } from '@secantly/domain/questions/curves.js';

import { createGraph } from '#authoring/figures.js';

const FIELD_RANGE = [-3, 3];

/** Returns the slope field of dy/dx = getSlope(x, y), with an optional marked point. */
export function createSlopeField(getSlope, description, point) {
  const coordinates = listSamples(...FIELD_RANGE, 12);
  const samples = coordinates.flatMap((x) => coordinates.map((y) => [x, y, getSlope(x, y)]));
  return createGraph({
    description: `A slope field. ${description}`,
    xRange: [-3.3, 3.3],
    yRange: [-3.3, 3.3],
    hasEqualScale: true,
    height: 300,
    elements: [
      { type: 'slopes', samples, tone: 'info' },
      point ? [{ type: 'point', at: point, tone: 'danger' }] : [],
    ],
  });
}

export function describeSlopes(getSlope, points) {
  const slopes = points.map(([x, y]) => `${getSlope(x, y)} at (${x}, ${y})`);
  return `The slope is ${slopes.join(', ')}.`;
}
