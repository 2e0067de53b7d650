import { createFraction, formatSum, math, tex } from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';

import { addVectors, computeDot, drawVector, formatColumn } from '../vectors.js';

const AXIS_NAMES = ['x', 'y', 'z'];

export const formatLine = (point, direction, parameter = tex`\lambda`) =>
  tex`\boldsymbol{r} = ${formatColumn(point)} + ${parameter}${formatColumn(direction)}`;

export const formatLineOption = (point, direction, parameter) =>
  math`${formatLine(point, direction, parameter)}`;

export const listCoordinates = (point, direction, parameter = tex`\lambda`) =>
  point.map((value, index) => formatSum(value, [direction[index], parameter]));

/** Formats a line in Cartesian form. A negative direction component reverses its numerator. */
export function formatCartesianLine(point, direction) {
  const formatSide = (name, index) => {
    const numerator =
      direction[index] > 0 ? formatSum(name, -point[index]) : formatSum(point[index], `-${name}`);
    const size = Math.abs(direction[index]);
    return size === 1 ? numerator : tex`\frac{${numerator}}{${size}}`;
  };
  return AXIS_NAMES.map(formatSide).join(' = ');
}

/** Returns [point, direction] of a line displayed in Cartesian form. */
export function readCartesianLine({ sides }) {
  const findPoint = (parameter) =>
    sides.map(
      (side, index) =>
        findRoots(
          (value) => side.evaluate({ [AXIS_NAMES[index]]: value }) - parameter,
          -50,
          50,
          1,
        )[0],
    );
  return [findPoint(0), addVectors(findPoint(1), findPoint(0), -1)];
}

export const formatLinearForm = (normal) =>
  formatSum(...normal.map((value, index) => [value, AXIS_NAMES[index]]));

export const drawNormal = (random) => drawVector(random, 3).with(0, random.drawInteger(1, 2));
export const formatEquation = (normal, constant) => tex`${formatLinearForm(normal)} = ${constant}`;

/** Formats a plane in lowest terms with a positive leading coefficient, so equal planes match. */
export function formatPlane(normal, constant) {
  const commonFactor = normal
    .reduce((factor, value) => factor.gcd(value), createFraction(constant))
    .valueOf();
  const divisor = commonFactor * Math.sign(normal.find((value) => value !== 0));
  return tex`${formatLinearForm(normal.map((value) => value / divisor))} = ${constant / divisor}`;
}

export const formatPlaneThrough = (point, normal) => formatPlane(normal, computeDot(point, normal));

export const isOnPlane = ([x, y, z], plane, variables) =>
  plane.isSatisfiedBy({ ...variables, x, y, z });

export const containsLine = (plane, [point, direction], variables) =>
  [0, 1].every((parameter) => isOnPlane(addVectors(point, direction, parameter), plane, variables));

/** Returns the gradient of the first side minus the last side of a displayed plane. */
export function readNormal(plane, variables) {
  return AXIS_NAMES.map((name) => {
    const getResidual = plane.toResidual(name, { ...variables, x: 0, y: 0, z: 0 });
    return getResidual(1) - getResidual(0);
  });
}
