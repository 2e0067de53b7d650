import { listSamples } from '@secantly/domain/questions/curves.js';

const CURVE_INTERVAL_COUNT = 60;

/** Returns the point where the segment from `inside` to `outside` leaves `yRange`. */
function clipSegment(inside, outside, [minimum, maximum]) {
  const y = outside[1] > maximum ? maximum : minimum;
  const fraction = (y - inside[1]) / (outside[1] - inside[1]);
  return [inside[0] + fraction * (outside[0] - inside[0]), y];
}

/** Returns curve elements for y = f(x), split where it leaves `yRange` or is undefined. */
export function plotFunction(f, xRange, yRange, style = {}) {
  const samples = listSamples(...xRange, CURVE_INTERVAL_COUNT).map((x) => [x, f(x)]);
  const isInside = (point) => point?.[1] >= yRange[0] && point?.[1] <= yRange[1];
  const isOutside = (point) => Number.isFinite(point?.[1]) && !isInside(point);
  const branches = [];
  samples.forEach((point, index) => {
    if (!isInside(point)) return;
    const [previous, next] = [samples[index - 1], samples[index + 1]];
    if (!isInside(previous)) branches.push([]);
    if (isOutside(previous)) branches.at(-1).push(clipSegment(point, previous, yRange));
    branches.at(-1).push(point);
    if (isOutside(next)) branches.at(-1).push(clipSegment(point, next, yRange));
  });
  return branches.map((points) => ({ type: 'curve', points, ...style }));
}

/** Returns a curve element through `getPoint(t)` for t in `range`. */
export function plotParametric(getPoint, range, style = {}) {
  const points = listSamples(...range, 1.5 * CURVE_INTERVAL_COUNT).map((t) => getPoint(t));
  return { type: 'curve', points, ...style };
}

/** Returns a filled polygon between y = upper(x) and y = lower(x). */
export function shadeRegion(upper, lower, xRange, style = {}) {
  const inputs = listSamples(...xRange, CURVE_INTERVAL_COUNT / 2);
  const points = [
    ...inputs.map((x) => [x, upper(x)]),
    ...inputs.toReversed().map((x) => [x, lower(x)]),
  ];
  return { type: 'polygon', points, isFilled: true, hasOutline: false, tone: 'info', ...style };
}

/** Returns a step of 1, 2 or 5 times a power of 10 that gives at most 8 intervals. */
function chooseTickStep([minimum, maximum]) {
  const roughStep = (maximum - minimum) / 8;
  const power = 10 ** Math.floor(Math.log10(roughStep));
  return [1, 2, 5, 10].find((multiple) => multiple * power >= roughStep) * power;
}

/** Returns a figure with numbered x- and y-axes. `elements` may contain nested lists. */
export function createGraph({ xRange, yRange, hasGrid = false, xAxis, yAxis, elements, ...rest }) {
  const createAxis = (label, range, overrides) => {
    const step = chooseTickStep(range);
    const gridStep = step === 2 ? 1 : step;
    return { label, step, ...(hasGrid && { gridStep }), ...overrides };
  };
  return {
    xRange,
    yRange,
    xAxis: createAxis('x', xRange, xAxis),
    yAxis: createAxis('y', yRange, yAxis),
    elements: elements.flat(),
    ...rest,
  };
}

/** Returns a figure without axes, drawn to scale and fitted around `points`. */
export function createDiagram({ points, elements, ...rest }) {
  const getRange = (index) => {
    const values = points.map((point) => point[index]);
    return [Math.min(...values), Math.max(...values)];
  };
  return {
    xRange: getRange(0),
    yRange: getRange(1),
    hasEqualScale: true,
    elements: elements.flat(),
    ...rest,
  };
}

/** Returns the range of `values` and 0, extended at each end by `share` of its length. */
export function padRange(values, share) {
  const [minimum, maximum] = [Math.min(0, ...values), Math.max(0, ...values)];
  const margin = (maximum - minimum) * share;
  return [minimum - margin, maximum + margin];
}
