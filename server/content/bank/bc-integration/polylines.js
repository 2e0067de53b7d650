// Graphs made of line segments. A polyline is a list of [x, y] vertices in ascending x.
import { createGraph } from '#authoring/figures.js';
import { integrate, sumValues } from '#authoring/numerics.js';

const MAX_WIDTH = 10;

/**
 * Draws triangular lobes that alternate above and below the axis, starting with `firstSign`.
 * Returns the vertices, the zeros (with both ends), the peaks and each lobe's signed area.
 */
export function drawLobes(random, lobeCount, firstSign = 1) {
  const zeros = [0];
  const peaks = [];
  for (let index = 0; index < lobeCount; index += 1) {
    const availableWidth = MAX_WIDTH - zeros[index] - 2 * (lobeCount - index - 1);
    const width = random.drawInteger(2, Math.min(4, availableWidth));
    const height = firstSign * (-1) ** index * random.drawInteger(2, 4);
    peaks.push([zeros[index] + random.drawInteger(1, width - 1), height]);
    zeros.push(zeros[index] + width);
  }
  return {
    zeros,
    peaks,
    end: zeros.at(-1),
    points: [[0, 0], ...peaks.flatMap((peak, index) => [peak, [zeros[index + 1], 0]])],
    areas: peaks.map(([, height], index) => (height * (zeros[index + 1] - zeros[index])) / 2),
  };
}

export const raisePolyline = (points, offset) => points.map(([x, y]) => [x, y + offset]);

export function createPolylineFigure(points, { xLabel = 'x', yLabel = 'y' } = {}) {
  const heights = points.map(([, y]) => y);
  const lowest = Math.min(...heights);
  return createGraph({
    description: `Line segments joining ${points.map((point) => `(${point.join(', ')})`).join(', ')}.`,
    xRange: [0, points.at(-1)[0]],
    yRange: [lowest < 0 ? lowest - 1 : 0, Math.max(...heights) + 1],
    height: 220,
    hasGrid: true,
    xAxis: { label: xLabel, step: 1, gridStep: 1 },
    yAxis: { label: yLabel, step: 1, gridStep: 1 },
    elements: [{ type: 'curve', points }],
  });
}

/** Returns the function that the figure's first curve shows, and its integral from 0. */
export function readPolyline({ figure }) {
  const { points } = figure.elements[0];
  const f = (x) => {
    const index = Math.max(
      1,
      points.findIndex(([vertexX]) => vertexX >= x - 1e-12),
    );
    const [[x1, y1], [x2, y2]] = [points[index - 1], points[index]];
    return y1 + ((y2 - y1) * (x - x1)) / (x2 - x1);
  };
  const accumulate = (x) =>
    sumValues(
      points
        .slice(1)
        .map(([right], index) =>
          integrate(f, Math.min(points[index][0], x), Math.min(right, x), 1),
        ),
    );
  return { f, accumulate, end: points.at(-1)[0] };
}
