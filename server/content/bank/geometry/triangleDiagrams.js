import { createDiagram } from '#authoring/figures.js';
import { toDegrees } from '#authoring/numerics.js';

import { getPolarPoint, ORIGIN } from './coordinates.js';
import { normalizeDegrees } from './trigonometry.js';

const LABEL_POSITIONS = [
  'right',
  'above-right',
  'above',
  'above-left',
  'left',
  'below-left',
  'below',
  'below-right',
];

/** Returns the label position that is nearest to the direction `[x, y]`. */
function getLabelPosition([x, y]) {
  return LABEL_POSITIONS[Math.round(normalizeDegrees(toDegrees(Math.atan2(y, x))) / 45) % 8];
}

/** Returns a segment that is labelled on its right-hand side, seen from `from`. */
export function drawSide(from, to, label, style = {}) {
  const [x, y] = [to[1] - from[1], from[0] - to[0]];
  const isSloping = Math.min(Math.abs(x), Math.abs(y)) > 1e-9;
  // A corner position keeps a wide label clear of a sloping side.
  const position = getLabelPosition(isSloping ? [Math.sign(x), Math.sign(y)] : [x, y]);
  return { type: 'segment', from, to, label, position, ...style };
}

export const drawLabel = (at, label, position) => ({ type: 'label', at, label, position });

/** Marks the angle at `vertex` that turns anticlockwise from `from` to `to`. */
export function drawAngle(from, vertex, to, label) {
  const mark = label === '90°' ? { isRight: true } : { label, tone: 'primary' };
  return { type: 'angle', vertex, from, to, ...mark };
}

/**
 * Draws triangle ABC to scale from the sides `b` and `c` and the angle `A` between them.
 * `labels` has the text for any of the sides `AB`, `BC`, `AC` and the angles `A`, `B`, `C`.
 */
export function createTriangleDiagram({ b, c, A }, labels) {
  const [vertexA, vertexB, vertexC] = [ORIGIN, [c, 0], getPolarPoint(b, A)];
  const facts = Object.entries(labels).map(
    ([name, label]) => `${name.length === 1 ? 'angle' : 'side'} ${name} is ${label}`,
  );
  return createDiagram({
    description: `Triangle ABC: ${facts.join(', ')}.`,
    points: [vertexA, vertexB, vertexC],
    elements: [
      drawSide(vertexA, vertexB, labels.AB),
      drawSide(vertexB, vertexC, labels.BC),
      drawSide(vertexC, vertexA, labels.AC),
      drawLabel(vertexA, 'A', 'below-left'),
      drawLabel(vertexB, 'B', 'below-right'),
      drawLabel(vertexC, 'C', 'above'),
      labels.A ? drawAngle(vertexB, vertexA, vertexC, labels.A) : [],
      labels.B ? drawAngle(vertexC, vertexB, vertexA, labels.B) : [],
      labels.C ? drawAngle(vertexA, vertexC, vertexB, labels.C) : [],
    ],
  });
}
