import { listSamples } from '@secantly/domain/questions/curves.js';
import { escapeHtml } from '@secantly/domain/questions/rendering/escapeHtml.js';

const RING_INTERVAL_COUNT = 48;
const SECTIONS_PER_RING = 8;
const HALF_CHARACTER_WIDTH_PX = 4;
const HALF_LINE_HEIGHT_PX = 9;

const clamp = (value, margin, size) => Math.min(Math.max(value, margin), size - margin);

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

  const renderLine = (className, points) =>
    `<polyline class="${className}" points="${points.map((point) => projectPoint(...point))}"/>`;
  const listCurvePoints = (name, angle) =>
    sections.map((section) => [section.position, section[name], angle]);
  const renderRegion = (angle) =>
    renderLine('region', [
      ...listCurvePoints('outer', angle),
      ...listCurvePoints('inner', angle).reverse(),
    ]);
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
  const [alongOffset, acrossOffset] = isHorizontal
    ? [
        [9, 0],
        [-11, 4],
      ]
    : [
        [-11, 4],
        [9, 0],
      ];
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
    renderRegion(0),
    sweepRatio < 1 ? renderRegion(sweepAngle) : '',
    renderRings('slice', slice),
    curveNames.map((name) => renderLine('curve', listCurvePoints(name, 0))),
    renderLabel('', axis, [positionRange[1], origin.distance], alongOffset),
    renderLabel('', isHorizontal ? 'y' : 'x', [origin.position, distanceRange[1]], acrossOffset),
    renderLabel('axis-label', axisLabel, [positionRange[1], 0], isHorizontal ? [26, 0] : [0, -9]),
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
