import { evaluateCurve } from '@secantly/domain/questions/curves.js';

import { formatIntegral } from '#authoring/apNotation.js';
import { tex } from '#authoring/format.js';
import { integrate, isClose } from '#authoring/numerics.js';

import { formatSquare } from './curveAlgebra.js';
import { formatBoundaries } from './regions.js';

export const SET_UP_PROMPT = 'Which expression gives the volume of the solid?';

const AXIS_PATTERN = /about the (?:\$([xy])\$-axis|line \$([xy]) = (-?\d+)\$)/;

export const getOtherVariable = (variable) => (variable === 'x' ? 'y' : 'x');

/** Returns the sentence that defines `solid`. `boundaries` are equations as LaTeX. */
export function describeSolid({ axis, axisOffset }, boundaries, regionName = 'The region') {
  const axisName =
    axisOffset === 0 ? `$${axis}$-axis` : `line $${getOtherVariable(axis)} = ${axisOffset}$`;
  return `${regionName} bounded by ${formatBoundaries(boundaries)} is revolved about the ${axisName}.`;
}

export function formatPiIntegral(integrand, range, variable = 'x') {
  return tex`\pi${formatIntegral(integrand, range, variable)}`;
}

export function formatDiscIntegral(radius, range, variable = 'x') {
  return formatPiIntegral(formatSquare(radius, variable), range, variable);
}

export function formatWasherIntegral(outerRadius, innerRadius, range, variable = 'x') {
  // The braces keep a line break from falling inside a radius.
  const squares = [outerRadius, innerRadius].map((radius) => `{${formatSquare(radius, variable)}}`);
  return formatPiIntegral(`[${squares.join(' - ')}]`, range, variable);
}

/** Returns the coordinates of the region's far and near edges. A disc's near edge is the axis. */
function getEdges({ outerCurve, innerCurve, axisOffset }, input) {
  return [
    evaluateCurve(outerCurve, input),
    innerCurve ? evaluateCurve(innerCurve, input) : axisOffset,
  ];
}

function isAxisDescribed({ text, solid }) {
  const [, axisVariable, lineVariable, offset = 0] = text.match(AXIS_PATTERN);
  const axis = axisVariable ?? getOtherVariable(lineVariable);
  return axis === solid.axis && Number(offset) === solid.axisOffset;
}

/** Throws unless the widget has the stem's axis, and each of its edges lies on a stem boundary. */
function assertSolidMatchesStem(stem) {
  const { solid } = stem;
  const boundaryCount = (stem.text.split('is revolved')[0].match(/\$/g) ?? []).length / 2;
  const isOnBoundary = ([input, output]) =>
    stem.formulas
      .slice(0, boundaryCount)
      .some((boundary) =>
        boundary.isSatisfiedBy({ [solid.axis]: input, [getOtherVariable(solid.axis)]: output }),
      );
  const interiorInput = 0.37 * solid.range[0] + 0.63 * solid.range[1];
  const points = [
    ...getEdges(solid, interiorInput).map((output) => [interiorInput, output]),
    ...solid.range.map((input) => {
      const [far, near] = getEdges(solid, input);
      return [input, 0.37 * far + 0.63 * near];
    }),
  ];
  if (!isAxisDescribed(stem) || !points.every(isOnBoundary)) {
    throw new Error('stem.solid does not match the axis and boundaries in stem.text');
  }
}

/** Returns the distances from the axis of the far and near edges at `input`. */
export function measureRadii(stem, input) {
  assertSolidMatchesStem(stem);
  return getEdges(stem.solid, input).map((edge) => Math.abs(edge - stem.solid.axisOffset));
}

/** Pappus's theorem: a segment sweeps its length times the distance that its midpoint travels. */
export function measureSweptArea([far, near], axisOffset) {
  return Math.abs(far - near) * 2 * Math.PI * Math.abs((far + near) / 2 - axisOffset);
}

/** The stem's last formula gives the position of the cross section. */
export function isCrossSectionArea(stem, option) {
  const radii = measureRadii(stem, stem.formulas.at(-1).value);
  return option.formula.isEqualTo(measureSweptArea(radii, 0));
}

export function isVolumeOfSolid(stem, option) {
  assertSolidMatchesStem(stem);
  const { solid } = stem;
  const getArea = (input) => measureSweptArea(getEdges(solid, input), solid.axisOffset);
  return isClose(option.formula.value, integrate(getArea, ...solid.range));
}
