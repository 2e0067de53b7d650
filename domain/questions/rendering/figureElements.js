import { escapeHtml } from './escapeHtml.js';

const LABEL_OFFSET = 9;
const ARROW_LENGTH = 9;
const ANGLE_RADIUS = 20;
const RIGHT_ANGLE_SIZE = 10;
const SLOPE_HALF_LENGTH = 7;

const roundPixel = (value) => Math.round(value * 10) / 10;
const formatPixel = ([x, y]) => `${roundPixel(x)},${roundPixel(y)}`;
const getDirection = ([x1, y1], [x2, y2]) => Math.atan2(y2 - y1, x2 - x1);
const movePixel = ([x, y], direction, distance) => [
  x + distance * Math.cos(direction),
  y + distance * Math.sin(direction),
];

export function renderPath(pixels, className, { isClosed = false } = {}) {
  const path = `M${pixels.map(formatPixel).join('L')}${isClosed ? 'Z' : ''}`;
  return `<path class="${className}" d="${path}"/>`;
}

export function renderLabel([x, y], label, position = 'above', className = '') {
  if (label === undefined) return '';
  const horizontal = position.endsWith('left') ? -1 : Number(position.endsWith('right'));
  const vertical = position.startsWith('above') ? -1 : Number(position.startsWith('below'));
  const anchor = ['end', 'middle', 'start'][horizontal + 1];
  const labelX = roundPixel(x + horizontal * LABEL_OFFSET * 0.7);
  const labelY = roundPixel(y + vertical * LABEL_OFFSET * 1.3);
  return `<text class="${className}" x="${labelX}" y="${labelY}" dy="0.35em" text-anchor="${anchor}">${escapeHtml(label)}</text>`;
}

export function renderArrowhead(from, tip) {
  const direction = getDirection(tip, from);
  const corners = [-0.4, 0.4].map((turn) => movePixel(tip, direction + turn, ARROW_LENGTH));
  return renderPath([tip, ...corners], 'solid', { isClosed: true });
}

function getShapeClass({ isDashed, isFilled, hasOutline = true }) {
  return [hasOutline && 'stroke', isDashed && 'dashed', isFilled && 'filled']
    .filter(Boolean)
    .join(' ');
}

function renderSegment(element, toPixel) {
  const [from, to] = [toPixel(element.from), toPixel(element.to)];
  const midpoint = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  return (
    renderPath([from, to], getShapeClass(element)) +
    (element.hasArrow ? renderArrowhead(from, to) : '') +
    renderLabel(midpoint, element.label, element.position)
  );
}

function renderPoint({ at, label, position = 'above-right', isOpen }, toPixel) {
  const [x, y] = toPixel(at).map(roundPixel);
  const dot = `<circle class="${isOpen ? 'stroke open' : 'solid'}" cx="${x}" cy="${y}" r="3.5"/>`;
  return dot + renderLabel([x, y], label, position);
}

function renderCircle(element, toPixel) {
  const { center, radius } = element;
  const [x, y] = toPixel(center);
  const [right, top] = toPixel([center[0] + radius, center[1] + radius]);
  return `<ellipse class="${getShapeClass(element)}" cx="${roundPixel(x)}" cy="${roundPixel(y)}" rx="${roundPixel(right - x)}" ry="${roundPixel(y - top)}"/>`;
}

/** Marks the angle that turns anticlockwise from the ray `from` to the ray `to`. */
function renderAngle(element, toPixel) {
  const vertex = toPixel(element.vertex);
  const start = getDirection(vertex, toPixel(element.from));
  const end = getDirection(vertex, toPixel(element.to));
  if (element.isRight) {
    const corner = movePixel(vertex, start, RIGHT_ANGLE_SIZE);
    const farCorner = movePixel(corner, end, RIGHT_ANGLE_SIZE);
    return renderPath([corner, farCorner, movePixel(vertex, end, RIGHT_ANGLE_SIZE)], 'stroke thin');
  }
  const sweep = (start - end + 2 * Math.PI) % (2 * Math.PI);
  const arc = Array.from({ length: 25 }, (_, index) =>
    movePixel(vertex, start - (sweep * index) / 24, ANGLE_RADIUS),
  );
  const labelDistance = ANGLE_RADIUS + (sweep < 0.7 ? 28 : 16);
  const labelPixel = movePixel(vertex, start - sweep / 2, labelDistance);
  return renderPath(arc, 'stroke thin') + renderLabel(labelPixel, element.label, 'center');
}

function renderSlopes({ samples }, toPixel) {
  return samples
    .map(([x, y, slope]) => {
      const center = toPixel([x, y]);
      const direction = getDirection(center, toPixel([x + 1, y + slope]));
      const ends = [-1, 1].map((side) => movePixel(center, direction, side * SLOPE_HALF_LENGTH));
      return renderPath(ends, 'stroke thin');
    })
    .join('');
}

export const ELEMENT_RENDERERS = {
  curve: (element, toPixel) => renderPath(element.points.map(toPixel), getShapeClass(element)),
  polygon: (element, toPixel) =>
    renderPath(element.points.map(toPixel), getShapeClass(element), { isClosed: true }),
  segment: renderSegment,
  point: renderPoint,
  label: ({ at, label, position = 'center' }, toPixel) => renderLabel(toPixel(at), label, position),
  circle: renderCircle,
  angle: renderAngle,
  slopes: renderSlopes,
};
