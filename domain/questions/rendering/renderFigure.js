import { escapeHtml } from './escapeHtml.js';
import { ELEMENT_RENDERERS, renderArrowhead, renderLabel, renderPath } from './figureElements.js';

const WIDTH = 300;
const DEFAULT_HEIGHT = 190;
const MARGIN = { left: 32, right: 24, top: 24, bottom: 24 };
const AXIS_OVERHANG = 10;
const AXIS_TITLE_HEIGHT = 16;

function createProjection({ xRange, yRange, height = DEFAULT_HEIGHT, hasEqualScale }) {
  const plotWidth = WIDTH - MARGIN.left - MARGIN.right;
  const [xSpan, ySpan] = [xRange[1] - xRange[0], yRange[1] - yRange[0]];
  let xScale = plotWidth / xSpan;
  let yScale = (height - MARGIN.top - MARGIN.bottom) / ySpan;
  if (hasEqualScale) xScale = yScale = Math.min(xScale, yScale);
  const left = MARGIN.left + (plotWidth - xScale * xSpan) / 2;
  return {
    height: Math.round(yScale * ySpan + MARGIN.top + MARGIN.bottom),
    toPixel: ([x, y]) => [left + (x - xRange[0]) * xScale, MARGIN.top + (yRange[1] - y) * yScale],
  };
}

function listMultiples([minimum, maximum], step) {
  if (!step) return [];
  const first = Math.ceil(minimum / step - 1e-9);
  const count = Math.floor(maximum / step + 1e-9) - first + 1;
  return Array.from({ length: count }, (_, index) =>
    Number(((first + index) * step).toPrecision(10)),
  );
}

function listTicks(axis, range) {
  const formatTick = (value) => [value, String(value).replace('-', '−')];
  return axis.ticks ?? listMultiples(range, axis.step).map(formatTick);
}

/** An axis passes through 0 when the other range contains it, and along the edge otherwise. */
const getAxisPosition = ([minimum, maximum]) => (minimum <= 0 && maximum >= 0 ? 0 : minimum);

/** A variable name sits at the arrow. A longer title, such as "Time (min)", needs its own line. */
const hasAxisTitle = (axis) => axis?.label?.length > 2;

function renderGrid({ xAxis, yAxis, xRange, yRange }, toPixel) {
  const lines = [
    ...listMultiples(xRange, xAxis?.gridStep).map((x) => yRange.map((y) => [x, y])),
    ...listMultiples(yRange, yAxis?.gridStep).map((y) => xRange.map((x) => [x, y])),
  ];
  return lines.map((line) => renderPath(line.map(toPixel), 'grid')).join('');
}

function renderXAxis({ xAxis, yAxis, xRange, yRange }, { toPixel, height }) {
  const y = getAxisPosition(yRange);
  const [start, end] = xRange.map((x) => toPixel([x, y]));
  const tip = [end[0] + AXIS_OVERHANG, end[1]];
  const ticks = listTicks(xAxis, xRange).map(([x, label]) => {
    const [left, top] = toPixel([x, y]);
    const position = yAxis && x === 0 && yRange[0] < 0 ? 'below-left' : 'below';
    const mark = [-3, 3].map((offset) => [left, top + offset]);
    return renderPath(mark, 'stroke thin') + renderLabel([left, top], label, position, 'tick');
  });
  const title = hasAxisTitle(xAxis)
    ? renderLabel([(start[0] + end[0]) / 2, height + 6], xAxis.label, 'center', 'tick')
    : renderLabel([tip[0] - 3, tip[1]], xAxis.label, 'right');
  return [renderPath([start, tip], 'stroke thin'), renderArrowhead(start, tip), ...ticks, title];
}

function renderYAxis({ yAxis, xRange, yRange }, { toPixel }) {
  const x = getAxisPosition(xRange);
  const [start, end] = yRange.map((y) => toPixel([x, y]));
  const tip = [end[0], end[1] - AXIS_OVERHANG];
  const ticks = listTicks(yAxis, yRange)
    .filter(([y]) => y !== 0)
    .map(([y, label]) => {
      const [left, top] = toPixel([x, y]);
      const mark = [-3, 3].map((offset) => [left + offset, top]);
      return renderPath(mark, 'stroke thin') + renderLabel([left, top], label, 'left', 'tick');
    });
  const title = renderLabel(tip, yAxis.label, 'right', hasAxisTitle(yAxis) ? 'tick' : '');
  return [renderPath([start, tip], 'stroke thin'), renderArrowhead(start, tip), ...ticks, title];
}

/** Returns the SVG for a `params.figure` that has passed `checkFigure`. */
export function renderFigure(figure) {
  const projection = createProjection(figure);
  const axes = [
    ...(figure.xAxis ? renderXAxis(figure, projection) : []),
    ...(figure.yAxis ? renderYAxis(figure, projection) : []),
  ];
  const elements = figure.elements.map((element) => {
    const tone = element.tone ?? (element.type === 'curve' ? 'primary' : 'text');
    const svg = ELEMENT_RENDERERS[element.type](element, projection.toPixel);
    return `<g class="tone-${escapeHtml(tone)}">${svg}</g>`;
  });
  const height = projection.height + (hasAxisTitle(figure.xAxis) ? AXIS_TITLE_HEIGHT : 0);
  return `<svg class="figure" viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="${escapeHtml(figure.description)}">${renderGrid(figure, projection.toPixel)}<g class="tone-muted">${axes.join('')}</g>${elements.join('')}</svg>`;
}
