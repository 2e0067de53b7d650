import { listSamples } from '@secantly/domain/questions/curves.js';

import { createGraph, plotParametric } from '#authoring/figures.js';
import { math, tex } from '#authoring/format.js';
import { integrate, sumValues } from '#authoring/numerics.js';

const CHORD_COUNT = 300;

export const THETA = tex`\theta`;
export const COSINE = tex`\cos(\theta)`;
export const SINE = tex`\sin(\theta)`;

export const formatVector = (x, y) => tex`\left\langle ${x}, ${y}\right\rangle`;
export const formatVectorOption = (x, y) => math`${formatVector(x, y)}`;

/** Returns a function from t to the values of `formulas`. */
export const toVectorFunction = (formulas, variables) => (t) =>
  formulas.map((formula) => formula.evaluate({ ...variables, t }));

/** Returns the components of a vector in angle brackets as formulas, or [] for a scalar. */
export function readComponents(formula) {
  const components = formula.latex.match(/\\langle(.*)\\right\\rangle/)?.[1].split(',') ?? [];
  return components.map((latex) => new formula.constructor(latex));
}

export const readValues = (formula, variables) =>
  readComponents(formula).map((component) => component.evaluate(variables));

/** Integrates each component of the displayed vector `formula` with respect to t. */
export const integrateComponents = (formula, from, to, variables) =>
  readComponents(formula).map((item) => integrate(item.toFunction('t', variables), from, to));

/** Sums `measureChord` over the chords of a curve, with one Richardson extrapolation. */
function sumChords(getPoint, range, measureChord) {
  const sumOver = (points) =>
    sumValues(points.slice(1).map((point, index) => measureChord(points[index], point)));
  const points = listSamples(...range, CHORD_COUNT).map((t) => getPoint(t));
  return (4 * sumOver(points) - sumOver(points.filter((point, index) => index % 2 === 0))) / 3;
}

/** Measures a curve by an inscribed polyline, without derivatives. */
export const measureLength = (getPoint, range) =>
  sumChords(getPoint, range, ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1));

const toCartesian = (getRadius) => (theta) => [
  getRadius(theta) * Math.cos(theta),
  getRadius(theta) * Math.sin(theta),
];

/** Measures the area that a polar curve sweeps by a fan of triangles, without the polar formula. */
export const measureSweptArea = (getRadius, range) =>
  sumChords(toCartesian(getRadius), range, ([x1, y1], [x2, y2]) => (x1 * y2 - x2 * y1) / 2);

export const integrateHalfSquare = (getRadius, from, to) =>
  integrate((theta) => getRadius(theta) ** 2 / 2, from, to);

/** Returns unnumbered axes at equal scales, around the origin and every point of `elements`. */
export function createCurveGraph(description, elements) {
  const points = [[0, 0], ...elements.flatMap((element) => element.points)];
  const getRange = (index) => {
    const values = points.map((point) => point[index]);
    return [Math.floor(Math.min(...values) - 0.4), Math.ceil(Math.max(...values) + 0.4)];
  };
  return createGraph({
    description,
    xRange: getRange(0),
    yRange: getRange(1),
    hasEqualScale: true,
    height: 220,
    xAxis: { step: undefined },
    yAxis: { step: undefined },
    elements,
  });
}

export const plotPolar = (getRadius, range = [0, 2 * Math.PI], style = {}) =>
  plotParametric(toCartesian(getRadius), range, style);

/** Returns a filled polygon between two polar curves. The inner one defaults to the pole. */
export function shadePolar(getOuter, range, getInner) {
  const innerPoints = getInner ? plotPolar(getInner, range).points.toReversed() : [[0, 0]];
  return {
    type: 'polygon',
    points: [...plotPolar(getOuter, range).points, ...innerPoints],
    isFilled: true,
    hasOutline: false,
    tone: 'info',
  };
}
