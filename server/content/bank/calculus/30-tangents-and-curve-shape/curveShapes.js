import { createGraph, plotFunction } from '#authoring/figures.js';
import { formatPolynomial, math, tex } from '#authoring/format.js';
import { differentiate, listIntegers } from '#authoring/numerics.js';
import {
  createPolynomialTerms,
  createTermsFunction,
  differentiateTerms,
  formatTerms,
} from '#authoring/powerTerms.js';

// Offset from the integers, so that no sample is the end of an interval.
const INTERVAL_SAMPLES = listIntegers(-52, 52).map((index) => index / 4 + 0.11);

export const differentiateTwice = (f) => differentiate(differentiate(f, 0.01), 0.01);

export const formatRay = (isRightward, end) => math`x ${isRightward ? '>' : '<'} ${end}`;
export const formatInside = (from, to, variable = 'x') => math`${from} < ${variable} < ${to}`;
export const formatOutside = (from, to, variable = 'x') =>
  tex`$${variable} < ${from}$ or $${variable} > ${to}$`;
export const formatRootFactor = (root) => `(${formatPolynomial([1, -root])})`;
export const formatPoint = (x, y) => math`(${x}, ${y})`;

/** Whether the option's inequalities hold where `getValue` is positive. Skips NaN values. */
export function isPositiveSet(option, getValue, variable = 'x') {
  return INTERVAL_SAMPLES.every((sample) => {
    const value = getValue(sample);
    const isIncluded = option.formulas.some((formula) =>
      formula.isSatisfiedBy({ [variable]: sample }),
    );
    return Number.isNaN(value) || isIncluded === value > 0;
  });
}

/** Draws a cubic with integer coefficients and stationary points at the integers p < q. */
export function drawCubic(random, sign = 1) {
  const [middle, halfWidth] = [random.drawSigned(1, 3), random.drawInteger(1, 3)];
  const [p, q] = [middle - halfWidth, middle + halfWidth];
  const terms = createPolynomialTerms([
    sign,
    -3 * sign * middle,
    3 * sign * p * q,
    random.drawSigned(1, 9),
  ]);
  const derivative = differentiateTerms(terms);
  return {
    p,
    q,
    middle,
    f: createTermsFunction(terms),
    latex: formatTerms(terms),
    derivativeLatex: formatTerms(derivative),
    secondDerivativeLatex: formatTerms(differentiateTerms(derivative)),
  };
}

/** Draws a cubic that fits a small grid, with turning points 2 either side of its inflexion. */
export function drawPlottedCubic(random) {
  const [middle, height, sign] = [
    random.drawInteger(-2, 2),
    random.drawSigned(1, 3),
    random.drawItem([-1, 1]),
  ];
  const f = (x) => height + (sign * ((x - middle) ** 3 - 12 * (x - middle))) / 8;
  return { p: middle - 2, q: middle + 2, middle, height, sign, f };
}

export function createCurveGraph(f, description, markedInputs) {
  const range = [-6, 6];
  return createGraph({
    description,
    xRange: range,
    yRange: range,
    hasGrid: true,
    elements: [
      plotFunction(f, range, range),
      markedInputs.map((x) => ({ type: 'point', at: [x, f(x)] })),
    ],
  });
}
