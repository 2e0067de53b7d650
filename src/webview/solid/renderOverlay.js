import { listSamples } from '@secantly/domain/questions/curves.js';
import { escapeHtml } from '@secantly/domain/questions/rendering/escapeHtml.js';

const RING_INTERVAL_COUNT = 48;
const SECTIONS_PER_RING = 8;
const HALF_CHARACTER_WIDTH_PX = 4;
const HALF_LINE_HEIGHT_PX = 9;
const LABEL_OFFSETS_PX = { x: [9, 0], y: [11, 4] };

const clamp = (value, margin, size) => Math.min(Math.max(value, margin), size - margin);

const renderPolyline = (className, points, projectPoint) =>
  `<polyline class="${className}" points="${points.map((point) => projectPoint(...point))}"/>`;

const listCurvePoints = (sections, name, angle) =>
  sections.map((section) => [section.position, section[name], angle]);

/** Returns the SVG content drawn under the canvas: the region, at the angle that it has swept to. */
export function renderRegion({ sections }, { projectPoint }, sweepRatio) {
  const angle = 2 * Math.PI * sweepRatio;
  const points = [
    ...listCurvePoints(sections, 'outer', angle),
    ...listCurvePoints(sections, 'inner', angle).reverse(),
  ];
  return renderPolyline('region', points, projectPoint);
}

/** Returns the SVG content drawn over the canvas. Without WebGL it is a wireframe of the solid. */
export function renderOverlay(
  model,
  { projectPoint, size },
  sweepRatio,
  { axisLabel, sliceLabel },
) {
  const { axis, sections, slice, origin, positionRange, distanceRange } = model;
  const sweepAngle = 2 * Math.PI * sweepRatio;
  const curveNames = model.hasHole ? ['outer', 'inner'] : ['outer'];

  const renderLine = (className, points) => renderPolyline(className, points, projectPoint);
  const renderRings = (className, section) =>
    curveNames.map((name) =>
      renderLine(
        className,
        listSamples(0, sweepAngle, RING_INTERVAL_COUNT).map((angle) => [
          section.position,
          section[name],
          angle,
        ]),
      ),
    );
  const renderAxis = (className, distance) =>
    renderLine(
      className,
      positionRange.map((position) => [position, distance]),
    );

  function renderLabel(className, text, point, [offsetX, offsetY]) {
    if (!text) return '';
    const [x, y] = projectPoint(...point);
    const labelX = clamp(x + offsetX, (text.length + 2) * HALF_CHARACTER_WIDTH_PX, size.width);
    const labelY = clamp(y + offsetY, HALF_LINE_HEIGHT_PX, size.height);
    return `<text class="${className}" x="${labelX}" y="${labelY}">${escapeHtml(text)}</text>`;
  }

  const isHorizontal = axis === 'x';
  const otherAxis = isHorizontal ? 'y' : 'x';
  // The label of a shifted axis goes on the side away from the coordinate axis.
  const originSide = Math.sign(origin.distance);
  const sliceDistance = Math.abs(slice.outer) * (isHorizontal ? -1 : 1);

  return [
    renderAxis('axis', origin.distance),
    renderLine(
      'axis',
      distanceRange.map((distance) => [origin.position, distance]),
    ),
    axisLabel ? renderAxis('rotation-axis', 0) : '',
    sections
      .filter((_, index) => index % SECTIONS_PER_RING === 0)
      .flatMap((section) => renderRings('ring', section)),
    renderRings('slice', slice),
    curveNames.map((name) => renderLine('curve', listCurvePoints(sections, name, 0))),
    renderLabel('', axis, [positionRange[1], origin.distance], LABEL_OFFSETS_PX[axis]),
    renderLabel('', otherAxis, [origin.position, distanceRange[1]], LABEL_OFFSETS_PX[otherAxis]),
    renderLabel(
      'axis-label',
      axisLabel,
      [positionRange[1], 0],
      isHorizontal ? [10, 12 * originSide] : [-26 * originSide, 4],
    ),
    renderLabel(
      'slice-label',
      sliceLabel,
      [slice.position, sliceDistance],
      isHorizontal ? [0, 12] : [24, 0],
    ),
  ]
    .flat()
    .join('');
}
