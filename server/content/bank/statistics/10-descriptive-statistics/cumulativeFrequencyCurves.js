import { listSamples } from '@secantly/domain/questions/curves.js';

import { createGraph } from '#authoring/figures.js';

/** Cumulative percentages of the plotted points. Each lies on a grid line. */
const PERCENTAGES = [0, 10, 25, 50, 75, 90, 100];
const GRID_CELL_COUNT = 20;

/** Joins increasing points with a monotone cubic Hermite spline. */
function interpolateMonotone(points) {
  const gradients = points
    .slice(1)
    .map(([x, y], index) => (y - points[index][1]) / (x - points[index][0]));
  const tangents = points.map((point, index) => {
    const [before, after] = [gradients[index - 1], gradients[index]];
    return before && after ? (2 * before * after) / (before + after) : 0;
  });
  const samples = gradients.flatMap((gradient, index) => {
    const [[x, y], [nextX]] = points.slice(index);
    const [startExcess, endExcess] = [tangents[index] - gradient, tangents[index + 1] - gradient];
    const getRise = (t) => gradient * t + t * (1 - t) * ((1 - t) * startExcess - t * endExcess);
    return listSamples(0, 1, 8)
      .slice(1)
      .map((t) => [x + (nextX - x) * t, y + (nextX - x) * getRise(t)]);
  });
  return [points[0], ...samples];
}

/** Returns the other coordinate of the displayed curve where coordinate `axisIndex` is `value`. */
function readCurve({ elements: [{ points }] }, axisIndex, value) {
  const endIndex = points.findIndex((point, index) => index > 0 && point[axisIndex] >= value);
  const [start, end] = points.slice(endIndex - 1);
  const fraction = (value - start[axisIndex]) / (end[axisIndex] - start[axisIndex]);
  return start[1 - axisIndex] + fraction * (end[1 - axisIndex] - start[1 - axisIndex]);
}

export const readCountAtTime = (figure, time) => readCurve(figure, 0, time);
export const readTimeAtCount = (figure, count) => readCurve(figure, 1, count);

/** Draws a curve. `timeByPercentage` holds the exact percentiles of its plotted points. */
export function drawCumulativeCurve(random) {
  const [totalCount, gridStep] = [random.drawItem([40, 80, 200]), random.drawItem([2, 5])];
  const median = random.drawItem([7, 8, 9, 11, 12, 13]);
  const [lower, upper] = [median - random.drawInteger(2, 3), median + random.drawInteger(2, 3)];
  const cells = [0, lower - 2, lower, median, upper, upper + 2, GRID_CELL_COUNT];
  const points = cells.map((cell, index) => [
    cell * gridStep,
    (PERCENTAGES[index] * totalCount) / 100,
  ]);
  const maxTime = GRID_CELL_COUNT * gridStep;
  return {
    totalCount,
    gridStep,
    maxTime,
    timeByPercentage: Object.fromEntries(points.map(([time], index) => [PERCENTAGES[index], time])),
    figure: createGraph({
      description: `A cumulative frequency curve of time in minutes, through ${points.map((point) => `(${point.join(', ')})`).join(', ')}.`,
      xRange: [0, maxTime],
      yRange: [0, totalCount],
      height: 280,
      xAxis: { label: 'Time (min)', step: gridStep === 2 ? 10 : 20, gridStep },
      yAxis: {
        label: 'Cumulative frequency',
        step: totalCount / 4,
        gridStep: totalCount / GRID_CELL_COUNT,
      },
      elements: [{ type: 'curve', points: interpolateMonotone(points) }],
    }),
  };
}
