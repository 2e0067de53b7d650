import { createDiagram, plotParametric } from '#authoring/figures.js';

import { drawLabel, drawSide } from '../triangleDiagrams.js';

const ELLIPSE_RATIO = 0.25;
const HIDDEN_EDGE = { isDashed: true, tone: 'muted' };
const CONSTRUCTION_LINE = { isDashed: true, tone: 'primary' };
const VERTEX_POSITIONS = {
  A: 'below-left',
  B: 'below-right',
  C: 'right',
  D: 'left',
  E: 'left',
  F: 'below-right',
  G: 'above-right',
  H: 'above-left',
  V: 'above',
};

// Each depth direction keeps the hidden edge AD clear of that solid's sloping lines.
const CUBOID_DEPTH_DIRECTION = [0.3, 0.45];
const PYRAMID_DEPTH_DIRECTION = [0.4, 0.3];

const getBaseVertices = (length, width) => ({
  A: [0, 0, 0],
  B: [length, 0, 0],
  C: [length, width, 0],
  D: [0, width, 0],
});

export const getCuboidVertices = (length, width, height) => ({
  ...getBaseVertices(length, width),
  E: [0, 0, height],
  F: [length, 0, height],
  G: [length, width, height],
  H: [0, width, height],
});

/** V is the apex, M the centre of the base and N the midpoint of BC. */
export const getPyramidVertices = (length, width, height) => ({
  ...getBaseVertices(length, width),
  V: [length / 2, width / 2, height],
  M: [length / 2, width / 2, 0],
  N: [length, width / 2, 0],
});

/** An edge is named by its two vertices, such as `AB`. `labels` maps edges to their text. */
function createWireframe({
  description,
  vertices,
  depthDirection,
  visibleEdges,
  hiddenEdges,
  constructionLines = [],
  labels = {},
  vertexPositions = VERTEX_POSITIONS,
}) {
  // Oblique projection: x runs to the right, y into the page and z upwards.
  const projectPoint = ([x, y, z]) => [x + depthDirection[0] * y, z + depthDirection[1] * y];
  const drawEdges = (edges, style) =>
    edges.map((edge) =>
      drawSide(
        projectPoint(vertices[edge[0]]),
        projectPoint(vertices[edge[1]]),
        labels[edge],
        style,
      ),
    );
  return createDiagram({
    description,
    height: 210,
    points: Object.values(vertices).map(projectPoint),
    elements: [
      drawEdges(hiddenEdges, HIDDEN_EDGE),
      drawEdges(visibleEdges),
      drawEdges(constructionLines, CONSTRUCTION_LINE),
      Object.entries(vertices)
        .filter(([name]) => name in vertexPositions)
        .map(([name, point]) => drawLabel(projectPoint(point), name, vertexPositions[name])),
    ],
  });
}

export function createCuboidDiagram([length, width, height], diagonal) {
  return createWireframe({
    description: `A cuboid with base ABCD. E, F, G and H are directly above A, B, C and D. The diagonal ${diagonal} is drawn.`,
    depthDirection: CUBOID_DEPTH_DIRECTION,
    vertices: getCuboidVertices(length, width, height),
    visibleEdges: ['AB', 'BC', 'CG', 'BF', 'AE', 'EF', 'FG', 'GH', 'HE'],
    hiddenEdges: ['AD', 'DC', 'DH'],
    constructionLines: [diagonal],
    labels: { AB: `${length}`, BC: `${width}`, CG: `${height}` },
  });
}

export function createPyramidDiagram(dimensions, labels, constructionLines = ['MV']) {
  return createWireframe({
    description: 'A pyramid with base ABCD. Its apex V is directly above the centre of the base.',
    depthDirection: PYRAMID_DEPTH_DIRECTION,
    vertexPositions: { ...VERTEX_POSITIONS, D: 'above-right' },
    vertices: getPyramidVertices(...dimensions),
    visibleEdges: ['AB', 'BC', 'VA', 'BV', 'CV'],
    hiddenEdges: ['AD', 'DC', 'DV'],
    constructionLines,
    labels,
  });
}

/** Draws the part of a horizontal circle at height `y` that lies in the parameter `range`. */
function drawRim(radius, y, range, style = {}) {
  const getPoint = (t) => [radius * Math.cos(t), y + ELLIPSE_RATIO * radius * Math.sin(t)];
  return plotParametric(getPoint, range, { tone: 'text', ...style });
}

export function createConeDiagram(radius, height, { hasHemisphere = false } = {}) {
  const getBowlPoint = (t) => [radius * Math.cos(t), -radius * Math.sin(t)];
  return createDiagram({
    description: hasHemisphere
      ? 'A cone stands on the flat face of a hemisphere with the same radius.'
      : 'A cone, with its vertical height and a radius of its base drawn.',
    points: [
      [-radius, hasHemisphere ? -radius : -ELLIPSE_RATIO * radius],
      [radius, height],
    ],
    elements: [
      drawRim(radius, 0, [0, Math.PI], HIDDEN_EDGE),
      drawRim(radius, 0, [Math.PI, 2 * Math.PI]),
      hasHemisphere ? plotParametric(getBowlPoint, [0, Math.PI], { tone: 'text' }) : [],
      [-radius, radius].map((x) => drawSide([x, 0], [0, height])),
      drawSide([0, 0], [0, height], undefined, CONSTRUCTION_LINE),
      drawSide([0, 0], [radius, 0], undefined, CONSTRUCTION_LINE),
    ],
  });
}

export function createVesselDiagram(radius, height, depth) {
  const surfaceRadius = (radius * depth) / height;
  const surface = drawRim(surfaceRadius, depth, [0, Math.PI]).points;
  return createDiagram({
    description: 'A cone with its point downwards, partly filled with water.',
    points: [
      [-radius, 0],
      [radius, height + ELLIPSE_RATIO * radius],
    ],
    elements: [
      { type: 'polygon', points: [[0, 0], ...surface], isFilled: true, tone: 'info' },
      drawRim(surfaceRadius, depth, [Math.PI, 2 * Math.PI], { tone: 'info' }),
      drawRim(radius, height, [0, 2 * Math.PI]),
      [-radius, radius].map((x) => drawSide([0, 0], [x, height])),
    ],
  });
}
